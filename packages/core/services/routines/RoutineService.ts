import { atStage, CulvertError, hasCode, type StagedError } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import type { SqlCall, SqlClient, SqlColumn, SqlEvent, SqlValue } from '@core/ports/sqlClient';
import { RunRecorder } from '@core/results/RunRecorder';
import type { Run, RunMessage } from '@core/results/run';
import { quoteName } from '@core/tsql/quoteName';
import type { ObjectName } from '../catalog/databaseObject';
import { fetchUnlessLocked } from '../catalog/lockTimeout';
import { textParameter } from '../catalog/parameters';
import type { LinkService } from '../links/LinkService';
import { NotSentError } from '../links/linkErrors';
import { ALTERED_ERROR } from '../rows/statements/unaltered';
import type { SettingsService } from '../settings/SettingsService';
import { type Argument, callOf } from './callOf';
import { DESCRIBE_ROUTINE, readRoutine } from './describeRoutine';
import { type Routine, statusVariable } from './routine';

const UNBALANCED_TRANSACTION = 266;

export interface CallResult {
  /** A function's value is its one result set. */
  run: Run;
  outputs: (SqlColumn & { value: SqlValue })[];
  returnValue?: number;
  /** `rolledBack`: the procedure left a transaction open. `unknown`: the link was lost while it ran. */
  changes?: 'rolledBack' | 'unknown';
}

/** Describes and calls procedures and functions. */
export class RoutineService {
  constructor(private readonly needs: Pick<Ports, 'now'> & { links: LinkService; settings: SettingsService }) {}

  async describe(connectionId: string, object: ObjectName, signal?: AbortSignal): Promise<Routine> {
    const session = await this.needs.links.client(connectionId, 'browse', signal);
    const parameters = [textParameter('@quotedName', quoteName(object.schema, object.name))];
    const { resultSets } = await fetchUnlessLocked(session, [{ sql: DESCRIBE_ROUTINE, parameters }], signal);
    return readRoutine(object, resultSets);
  }

  /**
   * Each call has a session of its own, so a transaction or SET that it leaves reaches nothing else.
   * It rejects only when the routine did not run: with `conflict` if it was altered after it was described.
   */
  async call(connectionId: string, routine: Routine, values: Argument[], signal?: AbortSignal): Promise<CallResult> {
    const call = callOf(routine, values);
    const session = await this.needs.links.open(connectionId, { signal });
    try {
      const result = await this.record(session, routine, call, signal);
      if (result.run.messages.some((each) => each.kind === 'error' && each.number === ALTERED_ERROR))
        throw altered(routine);
      return result;
    } finally {
      session.close();
    }
  }

  private async record(session: SqlClient, routine: Routine, call: SqlCall, signal?: AbortSignal): Promise<CallResult> {
    const { now, settings } = this.needs;
    const recorder = new RunRecorder((await settings.get()).rowLimit);
    const isProcedure = routine.kind === 'procedure';
    const outputs: CallResult['outputs'] = [];
    const startedAt = now().getTime();
    let failure: StagedError | undefined;

    const onEvent = (event: SqlEvent) => {
      recorder.record(event);
      if (event.kind === 'output') outputs.push({ name: event.name, type: event.type, value: event.value });
      // A function only reads, so it can stop at the row limit. A procedure has to run to its end.
      if (recorder.isDroppingRows && !isProcedure) session.cancel();
    };

    try {
      await session.query([call], { onEvent, signal });
      recorder.endReply('whole');
    } catch (error) {
      if (error instanceof NotSentError || hasCode(error, 'offline', 'invalid')) throw error;
      const stoppedAtLimit = hasCode(error, 'cancelled') && !signal?.aborted;
      recorder.endReply(stoppedAtLimit ? 'skipped' : 'brokenOff');
      if (!stoppedAtLimit) failure = atStage('query', error);
    }
    const result: Omit<CallResult, 'run'> = readOutputs(routine, outputs);
    if (session.inTransaction) result.changes = 'rolledBack';
    if (isProcedure && failure && !session.isOpen) result.changes = 'unknown';
    const run = recorder.toRun({ durationMs: now().getTime() - startedAt, failure });
    return { ...result, run: { ...run, messages: withoutEcho(run.messages) } };
  }
}

/** A transaction that a procedure leaves open is reported for it, and again for the batch that called it. */
function withoutEcho(messages: RunMessage[]): RunMessage[] {
  const reports = messages.filter((each) => each.kind === 'error' && each.number === UNBALANCED_TRANSACTION);
  return reports.length > 1 ? messages.filter((each) => each !== reports.at(-1)) : messages;
}

/** A procedure that never returned has set no output, and the server sends back the values that went in. */
function readOutputs(routine: Routine, outputs: CallResult['outputs']): Pick<CallResult, 'outputs' | 'returnValue'> {
  const status = outputs.find(({ name }) => name === statusVariable(routine));
  if (!status || status.value === null) return { outputs: [] };
  return { outputs: outputs.filter((output) => output !== status), returnValue: Number(status.value) };
}

function altered({ name }: Routine): CulvertError {
  return new CulvertError('conflict', `${name} was altered after it was opened, so it was not run.`, {
    hint: 'Check its parameters, then run it again.',
  });
}
