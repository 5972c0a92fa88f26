import type { BackgroundTask } from '@core/ports/backgroundTask';

const WAKE_UP_MS = 60_000;

let work: ((signal: AbortSignal) => Promise<void>) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

/** Wakes once a minute for as long as the page is open. */
export const previewBackgroundTask: BackgroundTask = {
  async start() {
    timer ??= setInterval(() => work?.(new AbortController().signal), WAKE_UP_MS);
  },
  async stop() {
    clearInterval(timer);
    timer = undefined;
  },
};

export function definePreviewBackgroundTask(task: typeof work): void {
  work = task;
}
