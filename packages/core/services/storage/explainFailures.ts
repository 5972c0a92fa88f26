import { CulvertError } from '@core/ports/errors';
import type { KeyValueStore } from '@core/ports/keyValueStore';

function failedRead(cause: unknown): never {
  throw new CulvertError('storage', 'The phone could not read what Culvert saved.', {
    hint: 'Check that it has free storage, and try again.',
    cause,
  });
}

function failedWrite(cause: unknown): never {
  throw new CulvertError('storage', 'The phone could not save this.', {
    hint: 'Free some storage and try again.',
    cause,
  });
}

/** The same storage, failing in our words instead of the platform's. */
export function explainFailures(storage: KeyValueStore): KeyValueStore {
  return {
    getAllKeys: () => storage.getAllKeys().catch(failedRead),
    getItem: (key) => storage.getItem(key).catch(failedRead),
    multiGet: (keys) => storage.multiGet(keys).catch(failedRead),
    setItem: (key, value) => storage.setItem(key, value).catch(failedWrite),
    removeItem: (key) => storage.removeItem(key).catch(failedWrite),
  };
}
