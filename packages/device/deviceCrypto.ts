import { createOpenSslCrypto } from '@modules/ssh-tunnel/crypto/openSslCrypto';
import QuickCrypto from 'react-native-quick-crypto';

export const deviceCrypto = createOpenSslCrypto(QuickCrypto);
