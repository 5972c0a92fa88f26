import type { Services } from '../createServices';

/** What a wake-up does. The widgets are written before it ends, because the system then suspends the app. */
export async function refreshInBackground({ charts, widgets }: Services, signal: AbortSignal): Promise<void> {
  try {
    await charts.refreshDue(signal);
  } finally {
    await widgets.publish();
  }
}
