import type { Services } from '@core/services/createServices';
import { type NavigationContainerRef, StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useServices } from '@ui/service/useServices';
import { useEffect, useState } from 'react';
import type { Routes } from './routes';

type Navigation = NavigationContainerRef<Routes>;

/** Any app can open a link, so a link gives a screen nothing but an id, and never counts as the user's tap. */
const LINKS: { pattern: RegExp; open(navigation: Navigation, id: string, services: Services): void }[] = [
  {
    pattern: /^culvert:\/\/charts$/,
    open: (navigation) => navigation.navigate('Tabs', { screen: 'Charts' }, { pop: true }),
  },
  {
    pattern: /^culvert:\/\/chart\/([\w-]+)$/,
    open(navigation, chartId) {
      // Back then leads to the other charts, unless the user was in the middle of something.
      if (navigation.getRootState()?.routes.length === 1) navigation.navigate('Tabs', { screen: 'Charts' });
      navigation.navigate('Chart', { chartId, refresh: true });
    },
  },
  {
    pattern: /^culvert:\/\/connection\/([\w-]+)$/,
    open(navigation, connectionId) {
      if (paramsOnTop(navigation, 'Browser')?.connectionId !== connectionId)
        push(navigation, 'Browser', { connectionId });
    },
  },
  {
    pattern: /^culvert:\/\/query\/([\w-]+)$/,
    open(navigation, queryId) {
      if (paramsOnTop(navigation, 'QueryEditor')?.queryId !== queryId) push(navigation, 'QueryEditor', { queryId });
    },
  },
  {
    pattern: /^culvert:\/\/new-query$/,
    async open(navigation, _id, { editor }) {
      const top = paramsOnTop(navigation, 'QueryEditor');
      const wasOpenedAsNew = top && !top.queryId && !top.connectionId;
      const isStillUnsaved = wasOpenedAsNew && (await editor.openDraft({})).text !== '';
      if (!isStillUnsaved) push(navigation, 'QueryEditor', {});
    },
  },
];

/** Undefined unless that screen is the one in front. */
function paramsOnTop(navigation: Navigation, name: 'Browser' | 'QueryEditor'): Routes['QueryEditor'] | undefined {
  const route = navigation.getCurrentRoute();
  return route?.name === name ? route.params : undefined;
}

/** `navigate` would reuse an editor that is in front, and end its session and any open transaction. */
function push<Name extends keyof Routes>(navigation: Navigation, name: Name, params: Routes[Name]): void {
  navigation.dispatch(StackActions.push(name, params));
}

function follow(navigation: Navigation, url: string | null, services: Services): void {
  for (const { pattern, open } of LINKS) {
    const match = url?.match(pattern);
    if (match) open(navigation, match[1], services);
  }
}

/** Props for the navigation container, which then follows the link that started the app and each later one. */
export function useLinking() {
  const services = useServices();
  const ref = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    services.appLinks.initial().then((url) => follow(ref, url, services));
    return services.appLinks.subscribe((url) => follow(ref, url, services));
  }, [isReady, services, ref]);

  return { ref, onReady: () => setIsReady(true) };
}
