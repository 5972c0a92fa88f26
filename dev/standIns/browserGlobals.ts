import '../../packages/setup/processVersion';

import { Buffer } from 'buffer';

// On a phone, packages/setup takes it from quick-crypto.
Object.assign(globalThis, { Buffer });
