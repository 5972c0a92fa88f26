import { fakeAdmin, resultSets } from '@test/support/admin/fakeAdmin';
import { decodeMoment, decodeSeconds } from './msdbValues';
import { MAX_HISTORY_LINES } from './statements';

const NIGHT = '2026-03-08 02:30:00.000';

it.each([
  [20260308, 23000, '2026-03-08 02:30:00'],
  [20260308, 0, '2026-03-08 00:00:00'],
  [20261231, 235959, '2026-12-31 23:59:59'],
])('reads the date %i and the time %i as %s', (date, time, text) => {
  expect(decodeMoment(date, time)).toBe(text);
});

it.each([
  [0, 0],
  [105, 65],
  [260305, 93_785],
  [1230000, 442_800],
  [-954439187, undefined],
])('reads the duration %i as %p seconds', (duration, seconds) => {
  expect(decodeSeconds(duration)).toBe(seconds);
});

describe('the list', () => {
  const JOB = {
    job_id: 'A',
    name: 'Backup',
    enabled: 1,
    last_run_outcome: 0,
    last_run_date: 20260307,
    last_run_time: 5,
  };
  const IDLE = { job_id: 'A', start_execution_date: null, stop_execution_date: null, next_scheduled_run_date: NIGHT };

  function list({ job = {}, activities = [IDLE], sees_all = 1 }) {
    const reply = resultSets([{ source: 'procedures' }], [{ sees_all }], [{ ...JOB, ...job }], activities);
    return fakeAdmin(reply).admin.listJobs('shop');
  }

  it('gives a job’s last outcome and next run', async () => {
    const { jobs } = await list({});
    expect(jobs).toMatchObject([
      { lastRun: { outcome: 'failed', startedAt: '2026-03-07 00:00:05' }, nextRunAt: NIGHT },
    ]);
  });

  it.each([0, null])('does not call a job failed whose last date is %p', async (last_run_date) => {
    expect((await list({ job: { last_run_date } })).jobs).toMatchObject([{ lastRun: undefined }]);
  });

  it('gives a disabled job no next run', async () => {
    expect((await list({ job: { enabled: 0 } })).jobs).toMatchObject([{ isEnabled: false, nextRunAt: undefined }]);
  });

  it.each([
    ['has started', [{ ...IDLE, start_execution_date: NIGHT }], NIGHT],
    ['has stopped', [{ ...IDLE, start_execution_date: NIGHT, stop_execution_date: NIGHT }], undefined],
    ['is unknown to the Agent’s session', [], undefined],
  ])('knows whether a job that %s is running', async (_, activities, runningSince) => {
    expect((await list({ activities })).jobs).toMatchObject([{ runningSince }]);
  });

  it('says when the login sees only its own jobs', async () => {
    expect(await list({ sees_all: 0 })).toMatchObject({ gap: 'onlyOwnJobs', jobs: [{ name: 'Backup' }] });
  });

  it.each([
    ['azure', 'noAgentOnAzure'],
    ['express', 'noAgentOnExpress'],
    ['denied', 'noMsdbAccess'],
  ])('explains the source %s as %s', async (source, gap) => {
    expect(await fakeAdmin(resultSets([{ source }])).admin.listJobs('shop')).toEqual({ jobs: [], gap });
  });
});

describe('the history', () => {
  const LINE = {
    instance_id: 1,
    step_name: 'Load',
    message: 'Done.',
    run_status: 1,
    run_date: 20260308,
    run_duration: 5,
  };
  const line = (step_id, hour) => ({ ...LINE, step_id, run_time: hour * 10_000 });
  const history = (lines) => fakeAdmin(resultSets([{ source: 'tables' }], lines)).admin.jobHistory('shop', 'A');

  async function runsOf(...newestFirst) {
    const { runs } = await history(newestFirst);
    return runs.map(({ summary, steps }) => `${summary ? 'ended' : 'unfinished'} ${steps.map(({ step }) => step)}`);
  }

  it('gives each run its steps in order', async () => {
    expect(await runsOf(line(0, 5), line(2, 6), line(1, 5), line(0, 1), line(1, 1))).toEqual(['ended 1,2', 'ended 1']);
  });

  it('shows the finished steps of a run that goes on', async () => {
    expect(await runsOf(line(2, 6), line(1, 5), line(0, 1), line(1, 1))).toEqual(['unfinished 1,2', 'ended 1']);
  });

  it('keeps the steps of a run that was cut off out of the next one', async () => {
    expect(await runsOf(line(0, 5), line(1, 5), line(1, 1))).toEqual(['ended 1', 'unfinished 1']);
  });

  it('says when there are older lines than it shows', async () => {
    const { runs, isCut } = await history(Array(MAX_HISTORY_LINES + 1).fill(line(0, 1)));
    expect([runs.length, isCut]).toEqual([MAX_HISTORY_LINES, true]);
  });
});
