import { hasCode } from '@core/ports/errors';
import type { SqlClient, SqlEvent } from '@core/ports/sqlClient';
import type { RunRecorder } from '@core/results/RunRecorder';
import { isPlainSelect } from '@core/tsql/isPlainSelect';
import type { Batch } from '@core/tsql/splitBatches';

/**
 * Sends a batch as typed, and reads its whole reply: rows past the limit are read and dropped, so that later
 * statements still run. Only a plain SELECT is stopped at the limit, and not in a transaction, which a cancel would
 * roll back under XACT_ABORT.
 */
export async function runBatch(client: SqlClient, batch: Batch, recorder: RunRecorder, signal: AbortSignal) {
  const onlyReads = isPlainSelect(batch);
  const placeInScript = linePlacer(batch);

  const onEvent = (event: SqlEvent) => {
    recorder.record(placeInScript(event));
    if (event.kind === 'rows' && recorder.isDroppingRows && onlyReads && !client.inTransaction) client.cancel();
  };

  for (let time = 0; time < batch.times; time++) {
    try {
      await client.query(batch.sql, { onEvent, signal });
      recorder.endReply('whole');
    } catch (error) {
      const stoppedAtLimit = recorder.isDroppingRows && hasCode(error, 'cancelled') && !signal.aborted;
      recorder.endReply(stoppedAtLimit ? 'skipped' : 'brokenOff');
      if (!stoppedAtLimit) throw error;
    }
  }
}

/**
 * The server counts lines from the top of the batch, or of the procedure that a message names. A procedure that is
 * being created is named too, though its lines are the batch's.
 */
function linePlacer(batch: Batch): (event: SqlEvent) => SqlEvent {
  const opening = batch.terms.slice(0, 4).join(' ');
  const definesModule = /^(CREATE|ALTER|CREATE OR ALTER) (PROC|PROCEDURE|FUNCTION|TRIGGER|VIEW)\b/.test(opening);
  return (event) => {
    if (event.kind !== 'message') return event;
    const { message } = event;
    if (message.line < 1 || (message.procedure !== '' && !definesModule)) return event;
    return { kind: 'message', message: { ...message, procedure: '', line: batch.line + message.line - 1 } };
  };
}
