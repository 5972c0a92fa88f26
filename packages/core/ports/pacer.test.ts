import { setImmediate as settle } from 'node:timers/promises';
import { Pacer } from './pacer';

/** Does four steps of `stepMs` each, and gives the turn of the event loop in which each ran. */
async function turnsOfSteps(stepMs: number) {
  const pacer = new Pacer();
  const turns: number[] = [];
  let turn = 0;
  async function work() {
    while (turns.length < 4) {
      await pacer.pause();
      turns.push(turn);
      jest.setSystemTime(Date.now() + stepMs);
    }
  }
  work();
  for (await settle(); turns.length < 4; await settle()) {
    turn++;
    jest.runOnlyPendingTimers();
  }
  return turns;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('does not wait within a frame', async () => {
  expect(await turnsOfSteps(1)).toEqual([0, 0, 0, 0]);
});

it('gives way after every step that is longer than a frame', async () => {
  expect(await turnsOfSteps(100)).toEqual([0, 1, 2, 3]);
});
