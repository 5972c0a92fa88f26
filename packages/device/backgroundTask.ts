import type { BackgroundTask } from '@core/ports/backgroundTask';
import { CulvertError } from '@core/ports/errors';
import {
  addExpirationListener,
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The system stores this name, so it must not change. */
const TASK_NAME = 'refresh-charts';
const SHORTEST_INTERVAL_MINUTES = 15;

export const deviceBackgroundTask: BackgroundTask = {
  async start() {
    if ((await getStatusAsync()) === BackgroundTaskStatus.Restricted) {
      throw new CulvertError('permissionDenied', 'This phone does not let Culvert work in the background.', {
        hint: 'Turn on Background App Refresh for Culvert in the phone’s Settings.',
      });
    }
    await registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
  },
  stop: () => unregisterTaskAsync(TASK_NAME),
};

/** Call it as the bundle loads, since a wake-up mounts no screen. The signal aborts when iOS takes its time back. */
export function defineBackgroundTask(work: (signal: AbortSignal) => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    const expiry = new AbortController();
    const subscription = addExpirationListener(() => expiry.abort());
    try {
      await work(expiry.signal);
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    } finally {
      subscription.remove();
    }
  });
}
