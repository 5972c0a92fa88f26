import type { Reply } from '@core/results/fetchReply';
import { type Fields, readRecords } from '@core/services/catalog/readRecords';
import type { Gap } from '../gap';
import { decodeMoment, decodeOutcome, decodeSeconds, type Outcome, readSourceGap } from './msdbValues';
import { MAX_HISTORY_LINES } from './statements';

/** The step number of the line that the Agent writes when a whole run ends. */
export const WHOLE_JOB = 0;

export interface HistoryLine {
  id: number;
  step: number;
  stepName?: string;
  outcome: Outcome;
  startedAt: string;
  seconds?: number;
  message?: string;
}

export interface JobRun {
  startedAt: string;
  /** Missing while the run goes on, and if it was cut off. */
  summary?: HistoryLine;
  /** In the order that they ran. */
  steps: HistoryLine[];
}

export interface JobHistory {
  /** Newest first. */
  runs: JobRun[];
  /** The server has older lines. */
  isCut: boolean;
  gap?: Gap;
}

export function readHistory({ resultSets: [source, lineRows] }: Reply): JobHistory {
  const gap = readSourceGap(source);
  const lines = gap ? [] : readRecords(lineRows, readLine);
  return { runs: groupIntoRuns(lines.slice(0, MAX_HISTORY_LINES)), isCut: lines.length > MAX_HISTORY_LINES, gap };
}

function readLine(fields: Fields): HistoryLine {
  return {
    id: fields.number('instance_id'),
    step: fields.number('step_id'),
    stepName: fields.optionalText('step_name'),
    outcome: decodeOutcome(fields.number('run_status')),
    startedAt: decodeMoment(fields.number('run_date'), fields.number('run_time')),
    seconds: decodeSeconds(fields.number('run_duration')),
    message: fields.optionalText('message'),
  };
}

/** msdb has no id for a run. Its steps are the lines that were written before its summary, and since it began. */
function groupIntoRuns(newestFirst: HistoryLine[]): JobRun[] {
  const runs: JobRun[] = [];
  for (const line of newestFirst) {
    const { startedAt } = line;
    const run = runs.at(-1);
    if (line.step === WHOLE_JOB) {
      runs.push({ startedAt, summary: line, steps: [] });
    } else if (!run || (run.summary && startedAt < run.startedAt)) {
      runs.push({ startedAt, steps: [line] });
    } else {
      run.steps.unshift(line);
      run.startedAt = run.summary?.startedAt ?? startedAt;
    }
  }
  return runs;
}
