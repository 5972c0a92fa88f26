import type { AppLinks, QuickAction } from '@core/ports/appLinks';
import * as QuickActions from 'expo-quick-actions';
import { Linking } from 'react-native';

/** Android has no such symbols, and shows its default icon. */
const ICONS: Record<QuickAction['kind'], string> = { newQuery: 'compose', connection: 'symbol:cylinder.split.1x2' };

/** Links from other apps, and quick actions, each of which has its link as its id. */
export function createDeviceAppLinks(): AppLinks {
  const listeners = new Set<(url: string) => void>();
  // Android can keep this code running with no screen, and mount the screens anew. An action is followed only once.
  let waiting = QuickActions.initial?.id;

  QuickActions.addListener(({ id }) => {
    if (listeners.size === 0) waiting = id;
    for (const listener of listeners) listener(id);
  });

  return {
    async initial() {
      const link = waiting;
      waiting = undefined;
      return link ?? Linking.getInitialURL();
    },

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      listeners.add(listener);
      return () => {
        subscription.remove();
        listeners.delete(listener);
      };
    },

    offer: (actions) =>
      QuickActions.setItems(actions.map(({ kind, title, link }) => ({ id: link, title, icon: ICONS[kind] }))),
  };
}
