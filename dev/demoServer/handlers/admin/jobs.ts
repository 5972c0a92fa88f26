import { parameterValue, type Request, sendRows } from '../../request';
import type { Cell } from '../../values/convert';
import type { Handler } from '../handler';
import { answers } from './answers';

const FAILED = 0;
const SUCCEEDED = 1;
const UNKNOWN = 5;
const DAY_SECONDS = 86_400;
const STEP_SECONDS = 222;
const AS_AGENT = 'Executed as user: NT SERVICE\\SQLSERVERAGENT.';

/** Each runs once a day. */
interface Job {
  name: string;
  steps: string[];
  /** When its latest run began, in hours before the server started. A job without one is disabled and never ran. */
  hoursAgo?: number;
  /** Why the last step of its latest run failed. */
  failure?: string;
  /** Its latest run is still at its last step. */
  isRunning?: boolean;
}

const JOBS: Job[] = [
  { name: 'Back up shop', steps: ['Check integrity', 'Full backup'], hoursAgo: 7 },
  {
    name: 'Import supplier prices',
    steps: ['Fetch the price list', 'Merge into Products'],
    hoursAgo: 2,
    failure:
      "Violation of UNIQUE KEY constraint 'UQ_Products_Sku'. Cannot insert duplicate key in object 'dbo.Products'. " +
      '[SQLSTATE 23000] (Error 2627).',
  },
  { name: 'Rebuild indexes', steps: ['Update statistics', 'Rebuild OrderLines'], hoursAgo: 1, isRunning: true },
  { name: 'Archive old orders', steps: ['Move orders'] },
];

const idOf = (job: Job) => `5A1E0000-0000-4000-8000-00000000000${JOBS.indexOf(job)}`;
const later = (moment: Date, seconds: number) => new Date(moment.getTime() + seconds * 1000);

/** As msdb writes them: YYYYMMDD and HHMMSS. */
function dateAndTime(moment: Date): number[] {
  return moment
    .toISOString()
    .replace(/[-:]|\..*/g, '')
    .split('T')
    .map(Number);
}

/** The last three, newest first. */
function runsOf(job: Job, { session }: Request) {
  if (job.hoursAgo === undefined) return [];
  const latest = later(session.server.startedAt, -job.hoursAgo * 3600);
  latest.setUTCMinutes(0, 0, 0);
  return [0, 1, 2].map((daysAgo) => {
    const start = later(latest, -daysAgo * DAY_SECONDS);
    const stop = daysAgo === 0 && job.isRunning ? undefined : later(start, job.steps.length * STEP_SECONDS);
    return { start, stop, failure: daysAgo === 0 ? job.failure : undefined };
  });
}

async function sendJobs(request: Request): Promise<void> {
  await sendRows(request, 'sees_all int', [[1]]);
  await sendRows(
    request,
    'job_id uniqueidentifier, name sysname, enabled tinyint, last_run_outcome int, last_run_date int, last_run_time int',
    JOBS.map((job) => {
      const last = runsOf(job, request).find((run) => run.stop);
      if (!last) return [idOf(job), job.name, false, UNKNOWN, 0, 0];
      return [idOf(job), job.name, true, last.failure ? FAILED : SUCCEEDED, ...dateAndTime(last.start)];
    }),
  );
  await sendRows(
    request,
    'job_id uniqueidentifier, start_execution_date datetime, stop_execution_date datetime, next_scheduled_run_date datetime',
    JOBS.map((job) => {
      const latest = runsOf(job, request).at(0);
      return [idOf(job), latest?.start, latest?.stop, latest && later(latest.start, DAY_SECONDS)];
    }),
  );
}

/** Oldest first. */
function linesOf({ steps }: Job, { start, stop, failure }: ReturnType<typeof runsOf>[number]): Cell[][] {
  const durationOf = (seconds: number) => dateAndTime(new Date(seconds * 1000))[1];
  const lines = steps.map((name, index) => {
    const hasFailed = failure && index === steps.length - 1;
    const message = `${AS_AGENT} ${hasFailed ? `${failure} The step failed.` : 'The step succeeded.'}`;
    const times = [...dateAndTime(later(start, index * STEP_SECONDS)), durationOf(STEP_SECONDS)];
    return [index + 1, name, message, hasFailed ? FAILED : SUCCEEDED, ...times];
  });
  if (!stop) return lines.slice(0, -1);
  const message = `The job ${failure ? 'failed' : 'succeeded'}. The last step to run was step ${steps.length}.`;
  const times = [...dateAndTime(start), durationOf(steps.length * STEP_SECONDS)];
  return [...lines, [0, '(Job outcome)', message, failure ? FAILED : SUCCEEDED, ...times]];
}

function sendHistory(request: Request, job: Job): Promise<void> {
  const lines = runsOf(job, request).flatMap((run) => linesOf(job, run).reverse());
  return sendRows(
    request,
    `instance_id int, step_id int, step_name sysname, message nvarchar(4000),
     run_status int, run_date int, run_time int, run_duration int`,
    lines.map((line, index) => [lines.length - index, ...line]),
  );
}

export const jobsHandler: Handler = answers('batch', /SELECT @source AS source;/, async (request) => {
  const job = JOBS.find((job) => idOf(job) === parameterValue(request, '@job'));
  await sendRows(request, 'source varchar(10)', [['tables']]);
  await (job ? sendHistory(request, job) : sendJobs(request));
});
