import '../../packages/setup/processVersion';

import { Buffer } from 'buffer';
import { Appearance } from 'react-native';

// On a phone, packages/setup takes it from quick-crypto.
Object.assign(globalThis, { Buffer });

// react-native-web lacks it.
Appearance.setColorScheme = (scheme) =>
  document.documentElement.style.setProperty('color-scheme', scheme === 'unspecified' ? 'light dark' : scheme);
