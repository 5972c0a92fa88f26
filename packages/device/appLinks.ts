import type { AppLinks } from '@core/ports/appLinks';
import { Linking } from 'react-native';

export const deviceAppLinks: AppLinks = {
  initial: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
