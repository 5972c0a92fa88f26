import type { Reply } from '@core/results/fetchReply';
import { type Fields, readRecords } from '@core/services/catalog/readRecords';
import { sort } from 'd3-array';
import type { Gap } from '../gap';
import { decodeMoment, decodeOutcome, type Outcome, readSourceGap } from './msdbValues';

/** Its times are the server's. */
export interface Job {
  id: string;
  name: string;
  isEnabled: boolean;
  lastRun?: { outcome: Outcome; startedAt: string };
  nextRunAt?: string;
  runningSince?: string;
}

export interface JobList {
  /** By name. */
  jobs: Job[];
  gap?: Gap;
}

export function readJobs({ resultSets: [source, rights, jobRows, activityRows] }: Reply): JobList {
  const gap = readSourceGap(source);
  if (gap) return { jobs: [], gap };

  const [seesAll] = readRecords(rights, (fields) => fields.flag('sees_all'));
  const activities = new Map(readRecords(activityRows, (fields) => [fields.text('job_id'), fields]));
  const jobs = readRecords(jobRows, (fields) => readJob(fields, activities.get(fields.text('job_id'))));
  return { jobs: sort(jobs, (job) => job.name.toLowerCase()), gap: seesAll ? undefined : 'onlyOwnJobs' };
}

function readJob(job: Fields, activity?: Fields): Job {
  const isEnabled = job.flag('enabled');
  const hasStopped = activity?.optionalText('stop_execution_date') !== undefined;
  return {
    id: job.text('job_id'),
    name: job.text('name'),
    isEnabled,
    lastRun: readLastRun(job),
    nextRunAt: isEnabled ? activity?.optionalText('next_scheduled_run_date') : undefined,
    runningSince: hasStopped ? undefined : activity?.optionalText('start_execution_date'),
  };
}

/** A job that never ran has the date 0, whatever its outcome says. */
function readLastRun(job: Fields): Job['lastRun'] {
  const date = job.optionalNumber('last_run_date');
  if (!date) return undefined;
  return {
    outcome: decodeOutcome(job.number('last_run_outcome')),
    startedAt: decodeMoment(date, job.number('last_run_time')),
  };
}
