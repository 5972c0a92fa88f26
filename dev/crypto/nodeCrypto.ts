import crypto from 'node:crypto';
import { createOpenSslCrypto } from '@modules/ssh-tunnel/crypto/openSslCrypto';

export const nodeCrypto = createOpenSslCrypto(crypto);
