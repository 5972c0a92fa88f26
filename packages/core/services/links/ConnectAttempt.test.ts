import { createTestPorts } from '@test/support/testPorts';
import { ConnectAttempt } from './ConnectAttempt';
import { stateOfAttempt } from './linkStatus';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const take = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Runs `work` under a timeout of five seconds, expecting the stages of a direct connection. */
async function runAttempt(work) {
  const onProgress = jest.fn();
  const attempt = new ConnectAttempt(createTestPorts(), { requester: 'user', onProgress });
  attempt.startClock(5);
  attempt.steps.expect([{ stage: 'reach' }, { stage: 'tls' }, { stage: 'login' }]);
  const outcome = attempt
    .run(() => work(attempt))
    .then(
      () => 'connected',
      (error) => error.code,
    );
  await jest.runAllTimersAsync();
  return { outcome: await outcome, steps: onProgress.mock.lastCall[0] };
}

const goThrough =
  (...stages) =>
  async ({ steps }) => {
    for (const [stage, ms] of stages) {
      steps.begin(stage);
      await take(ms);
    }
  };

it('times each step', async () => {
  const { steps } = await runAttempt(goThrough(['reach', 30], ['tls', 120], ['login', 45]));

  expect(steps).toEqual([
    { stage: 'reach', state: 'done', elapsedMs: 30 },
    { stage: 'tls', state: 'done', elapsedMs: 120 },
    { stage: 'login', state: 'done', elapsedMs: 45 },
  ]);
});

it('marks the step that failed, and ignores progress that comes later', async () => {
  const { steps } = await runAttempt(goThrough(['reach', 30], ['tls', 9000], ['login', 45]));

  expect(steps.map(({ state }) => state)).toEqual(['done', 'failed', 'waiting']);
});

it.each([
  ['leaves out a stage that the server skips', ['reach', 'login']],
  ['adds the stages that a redirect repeats', ['reach', 'tls', 'login', 'reach', 'tls', 'login']],
])('%s', async (_, stages) => {
  const { steps } = await runAttempt(goThrough(...stages.map((stage) => [stage, 1])));

  expect(steps.map(({ stage }) => stage)).toEqual(stages);
});

it.each([
  [1999, 'connected'],
  [2001, 'timeout'],
])('does not count the user’s answer between 3,000 and %i ms of connecting', async (lastMs, expected) => {
  const { outcome } = await runAttempt(async (attempt) => {
    await take(3000);
    await attempt.offTheClock(() => take(60_000));
    await take(lastMs);
  });

  expect(outcome).toBe(expected);
});

it.each([
  ['waiting', 'tunnelling'],
  ['running', 'tunnelling'],
  ['done', 'connecting'],
])('with its forward step %s, is %s', (state, expected) => {
  expect(stateOfAttempt([{ stage: 'forward', state }])).toBe(expected);
});
