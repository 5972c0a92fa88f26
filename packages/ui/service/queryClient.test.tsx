import { Deferred } from '@core/ports/deferred';
import { MutationObserver } from '@tanstack/react-query';
import { createQueryClient } from './queryClient';

/** Starts a mutation with a password, and closes its screen while it runs. */
function leaveRunning() {
  const client = createQueryClient();
  const work = new Deferred();
  const screen = new MutationObserver(client, { mutationFn: (_password: string) => work.promise });
  const close = screen.subscribe(() => {});
  const ended = screen.mutate('secret');
  close();
  return { client, work, ended };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps no timer going for work whose screen has closed', async () => {
  leaveRunning();

  await jest.advanceTimersByTimeAsync(10);

  expect(jest.getTimerCount()).toBe(0);
});

it('forgets what such work was given once it ends', async () => {
  const { client, work, ended } = leaveRunning();

  work.resolve();
  await ended;

  expect(client.getMutationCache().getAll()).toEqual([]);
});
