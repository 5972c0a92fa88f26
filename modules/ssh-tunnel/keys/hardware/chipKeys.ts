import { CulvertError } from '@core/ports/errors';
import type { ChipKeys, SecureChip } from '@core/ports/secureChip';
import { encodePublicKey } from '../../crypto/publicKey';
import { SshWriter } from '../../wire/sshWriter';
import { describePublicKey } from '../privateKey';
import { fromDer } from './derSignature';

const KEY_TYPE = 'ecdsa-sha2-nistp256';

export function createChipKeys(chip: SecureChip): ChipKeys {
  return {
    async create(alias) {
      const point = await chip.create(alias).catch(explain);
      if (!point) throw noChip();
      return describePublicKey({ type: KEY_TYPE, point });
    },
    async signer(alias) {
      const point = await chip.publicPoint(alias).catch(explain);
      if (!point) throw keyLost();
      return {
        publicKey: encodePublicKey({ type: KEY_TYPE, point }),
        algorithms: [KEY_TYPE],
        async sign(data) {
          const signature = await chip.sign(alias, data).then(fromDer).catch(explain);
          return new SshWriter().text(KEY_TYPE).string(signature).finish();
        },
      };
    },
    remove: (alias) => chip.remove(alias).catch(explain),
  };
}

function noChip(): CulvertError {
  return new CulvertError('unsupported', 'This phone has no secure chip that can hold a key.', {
    hint: 'Use a private key or an NFC security key instead.',
  });
}

function keyLost(): CulvertError {
  return new CulvertError('notFound', 'The key is no longer in this phone’s secure chip.', {
    hint: 'Make a new secure-chip key, and put its line on the bastion.',
  });
}

function explain(cause: unknown): never {
  const isLocked = cause instanceof Error && 'code' in cause && cause.code === 'deviceLocked';
  const hint = isLocked ? 'Unlock the phone and try again.' : 'Try again, or restart the phone.';
  throw new CulvertError(isLocked ? 'deviceLocked' : 'storage', 'The secure chip refused.', { hint, cause });
}
