import { fetchReply } from '@core/results/fetchReply';
import { readJobs } from '@core/services/admin/jobs/readJobs';
import { LIST_JOBS } from '@core/services/admin/jobs/statements';
import { setUpScratchSchema } from './support/scratchSchema';

// No test can restart the Agent, so the list's query runs here on look-alikes of msdb's tables.

const scratch = setUpScratchSchema('jobs');
const inScratch = (sql) => sql.replaceAll('msdb.dbo', scratch.quoted);

beforeAll(async () => {
  await scratch.run(
    inScratch(`
      CREATE TABLE msdb.dbo.sysjobs (job_id int, name sysname, enabled tinyint);
      CREATE TABLE msdb.dbo.sysjobservers (job_id int, last_run_outcome tinyint, last_run_date int, last_run_time int);
      CREATE TABLE msdb.dbo.syssessions (session_id int);
      CREATE TABLE msdb.dbo.sysjobactivity (
        session_id int, job_id int,
        start_execution_date datetime, stop_execution_date datetime NULL, next_scheduled_run_date datetime NULL
      );
      INSERT msdb.dbo.sysjobs VALUES (1, 'cut off', 1), (2, 'running', 1), (3, 'on two servers', 1);
      INSERT msdb.dbo.sysjobservers VALUES (3, 1, 20260307, 230000), (3, 0, 20260308, 10000);
      INSERT msdb.dbo.syssessions VALUES (7), (8);
      INSERT msdb.dbo.sysjobactivity VALUES (7, 1, '20260301', NULL, NULL), (8, 2, '20260308', NULL, NULL);`),
  );
});

async function listJobs() {
  const { value } = LIST_JOBS.parameters.find(({ name }) => name === '@sql');
  return readJobs(await fetchReply(await scratch.connect(), `SELECT 'tables' AS source; ${inScratch(value)}`)).jobs;
}

it('counts a job as running only in the Agent’s latest session', async () => {
  expect((await listJobs()).filter((job) => job.runningSince)).toMatchObject([{ name: 'running' }]);
});

it('lists a job of several servers once, with its latest run', async () => {
  expect((await listJobs()).filter((job) => job.lastRun)).toMatchObject([{ lastRun: { outcome: 'failed' } }]);
});
