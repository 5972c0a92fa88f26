import './processVersion';

import { install } from 'react-native-quick-crypto';

// Hermes has no `crypto` and no `Buffer`, and some libraries look for them as they load.
install();
