import type { SqlEvent } from '@core/ports/sqlClient';
import type { Done } from '../tokens/done';
import type { Token } from '../tokens/token';

const BROKEN_OFF: SqlEvent = { kind: 'uncountedEnd', whole: false };

/**
 * Tells how each statement of a reply ended. An error that CATCH takes leaves no message and no error bit. Its traces
 * are a count of 0, and the start of the CATCH straight after it.
 */
export class StatementEndings {
  private openSet?: { hasRows: boolean };
  /** The end of a set with a count of 0, held until it is known whether a CATCH follows. */
  private inDoubt?: SqlEvent;

  /** Takes every token, and gives the held ending that it settles. */
  before(token: Token): SqlEvent[] {
    if (token.kind === 'columns' || token.kind === 'rows') this.openSet = { hasRows: token.kind === 'rows' };
    const ending = this.inDoubt;
    if (!ending || mayLeadToCatch(token)) return [];
    this.inDoubt = undefined;
    return [token.kind === 'done' && token.command === 'catch' ? BROKEN_OFF : ending];
  }

  finish({ failed, command, isCounted, rowCount, endsReply }: Done): SqlEvent[] {
    const { openSet } = this;
    this.openSet = undefined;
    const count: SqlEvent = { kind: 'rowCount', count: rowCount };
    // The server counts the assignment of a variable as a SELECT of one row, which changes none.
    if (!openSet) return isCounted && command !== 'select' ? [count] : [];
    if (failed || (command === 'select' && openSet.hasRows && rowCount === 0)) return [BROKEN_OFF];

    const ending: SqlEvent = isCounted ? count : { kind: 'uncountedEnd', whole: true };
    if (rowCount > 0 || endsReply) return [ending];
    this.inDoubt = ending;
    return [];
  }
}

/** An error ends each procedure that lies between it and its CATCH. */
function mayLeadToCatch(token: Token): boolean {
  return token.kind === 'done' && token.command === 'execute' && !token.failed && !token.endsReply;
}
