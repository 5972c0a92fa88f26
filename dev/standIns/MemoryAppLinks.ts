import type { AppLinks, QuickAction } from '@core/ports/appLinks';
import { WatchedValue } from '@core/ports/watched';

/** Links that the preview or a test opens itself. One opened before the app mounts is the link that started it. */
export class MemoryAppLinks implements AppLinks {
  readonly quickActions = new WatchedValue<QuickAction[]>([]);
  private readonly latest = new WatchedValue<{ url: string } | undefined>(undefined);

  async initial() {
    return this.latest.current()?.url ?? null;
  }

  subscribe(listener: (url: string) => void) {
    return this.latest.subscribe((link) => link && listener(link.url));
  }

  async offer(actions: QuickAction[]) {
    this.quickActions.set(actions);
  }

  open(url: string): void {
    this.latest.set({ url });
  }
}
