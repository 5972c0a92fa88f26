import { CulvertError } from '@core/ports/errors';
import { Pacer } from '@core/ports/pacer';

const SLICE_SIZE = 1000;
const PAGE_GROWTH = 0.02;

/** Gives the screen its turn, and throws once the work has been cancelled. */
export type Pause = () => Promise<void>;

export function pauseFor(signal?: AbortSignal): Pause {
  const pacer = new Pacer();
  return async () => {
    await pacer.pause();
    if (signal?.aborted) throw new CulvertError('cancelled', 'The import was cancelled.');
  };
}

/** Like `every`, for a list that is too long to go through between two frames. */
export async function everyInSlices<Item>(
  items: Item[],
  pause: Pause,
  test: (item: Item) => boolean,
): Promise<boolean> {
  for (let start = 0; start < items.length; start += SLICE_SIZE) {
    await pause();
    if (!items.slice(start, start + SLICE_SIZE).every(test)) return false;
  }
  return true;
}

export async function forEachInSlices<Item>(items: Item[], pause: Pause, visit: (item: Item) => void): Promise<void> {
  await everyInSlices(items, pause, (item) => {
    visit(item);
    return true;
  });
}

/** For a reader that walks past the earlier rows to reach a page. Pages grow, which keeps the whole read linear. */
export async function readInPages<Row>(pause: Pause, read: (offset: number, limit: number) => Row[]): Promise<Row[]> {
  const rows: Row[] = [];
  while (true) {
    await pause();
    const limit = Math.max(SLICE_SIZE, Math.round(rows.length * PAGE_GROWTH));
    const page = read(rows.length, limit);
    for (const row of page) rows.push(row);
    if (page.length < limit) return rows;
  }
}
