import { type NavigationContainerRef, useNavigationContainerRef } from '@react-navigation/native';
import { useServices } from '@ui/service/useServices';
import { useEffect, useState } from 'react';
import type { Routes } from './routes';

type Navigation = NavigationContainerRef<Routes>;

/** Any app can open a link, so a link gives a screen nothing but an id, and never counts as the user's tap. */
const LINKS: { pattern: RegExp; open(navigation: Navigation, id: string): void }[] = [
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
];

function follow(navigation: Navigation, url: string | null): void {
  for (const { pattern, open } of LINKS) {
    const match = url?.match(pattern);
    if (match) open(navigation, match[1]);
  }
}

/** Props for the navigation container, which then follows the link that started the app and each later one. */
export function useLinking() {
  const { appLinks } = useServices();
  const ref = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    appLinks.initial().then((url) => follow(ref, url));
    return appLinks.subscribe((url) => follow(ref, url));
  }, [isReady, appLinks, ref]);

  return { ref, onReady: () => setIsReady(true) };
}
