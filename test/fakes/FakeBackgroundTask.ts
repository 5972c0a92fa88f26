import type { BackgroundTask } from '@core/ports/backgroundTask';
import { CulvertError } from '@core/ports/errors';

export class FakeBackgroundTask implements BackgroundTask {
  isStarted = false;
  isAllowed = true;

  async start() {
    if (!this.isAllowed) throw new CulvertError('permissionDenied', 'Background work is not allowed.');
    this.isStarted = true;
  }

  async stop() {
    this.isStarted = false;
  }
}
