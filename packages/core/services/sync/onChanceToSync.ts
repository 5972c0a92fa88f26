import type { Ports } from '@core/ports/ports';
import type { Unsubscribe } from '@core/ports/watched';

/** A cloud often begins to download only when asked, and tells nobody when it has finished. */
export const SECOND_LOOK_MS = 15_000;

/** Calls `sync` now, on each return to the app and when the network changes, and each time again a little later. */
export function onChanceToSync(
  { inForeground, networkId }: Pick<Ports, 'inForeground' | 'networkId'>,
  sync: () => void,
): Unsubscribe {
  let secondLook: ReturnType<typeof setTimeout> | undefined;

  function look() {
    clearTimeout(secondLook);
    if (!inForeground.current()) return;
    sync();
    secondLook = setTimeout(sync, SECOND_LOOK_MS);
  }

  const subscriptions = [inForeground.subscribe(look), networkId.subscribe(look)];
  look();
  return () => {
    clearTimeout(secondLook);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
