import type { AppLinks } from '@core/ports/appLinks';
import { WatchedValue } from '@core/ports/watched';

/** Links that the preview or a test opens itself. One opened before the app mounts is the link that started it. */
export class MemoryAppLinks implements AppLinks {
  private readonly latest = new WatchedValue<{ url: string } | undefined>(undefined);

  async initial() {
    return this.latest.current()?.url ?? null;
  }

  subscribe(listener: (url: string) => void) {
    return this.latest.subscribe((link) => link && listener(link.url));
  }

  open(url: string): void {
    this.latest.set({ url });
  }
}
