import { hasCode, StagedError } from '@core/ports/errors';
import type { SqlCall } from '@core/ports/sqlClient';
import type { ObjectName } from '../catalog/databaseObject';
import { fetchUnlessLocked } from '../catalog/lockTimeout';
import type { LinkService } from '../links/LinkService';
import { NotSentError } from '../links/linkErrors';
import { checkNewName } from './checkNewName';
import { dropColumn, dropTable, renameColumn, renameTable } from './statements';

/** Renames and drops tables and columns. Each change is one round trip, and happens whole or not at all. */
export class StructureService {
  constructor(private readonly needs: { links: LinkService }) {}

  async renameTable(connectionId: string, table: ObjectName, newName: string): Promise<void> {
    refuseIf(checkNewName('table', newName));
    await this.run(connectionId, renameTable(table, newName));
  }

  async renameColumn(connectionId: string, table: ObjectName, column: string, newName: string): Promise<void> {
    refuseIf(checkNewName('column', newName));
    await this.run(connectionId, renameColumn(table, column, newName));
  }

  dropColumn(connectionId: string, table: ObjectName, column: string): Promise<void> {
    return this.run(connectionId, dropColumn(table, column));
  }

  dropTable(connectionId: string, table: ObjectName): Promise<void> {
    return this.run(connectionId, dropTable(table));
  }

  private async run(connectionId: string, call: SqlCall): Promise<void> {
    const session = await this.needs.links.client(connectionId, 'browse');
    try {
      await fetchUnlessLocked(session, [call]);
    } catch (error) {
      throw explained(error);
    }
  }
}

function refuseIf(problem: string | undefined): void {
  if (problem) throw new StagedError('validate', 'invalid', problem);
}

function explained(error: unknown): unknown {
  if (hasCode(error, 'linkLost') && !(error instanceof NotSentError)) {
    const message = 'The connection was lost, so the change may or may not have been made.';
    return new StagedError('query', 'linkLost', message, { hint: 'Check before you try again.', cause: error });
  }
  return error;
}
