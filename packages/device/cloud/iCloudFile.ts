import { type CloudFile, SYNC_FILE_NAME } from '@core/ports/cloudFile';
import { CulvertError } from '@core/ports/errors';
import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';

const SCOPE = CloudStorageScope.Documents;

function explain(cause: unknown): never {
  throw new CulvertError('storage', 'The sync file in iCloud Drive could not be used.', {
    hint: 'Check that iCloud Drive is on for Culvert and has room, then sync again.',
    cause,
  });
}

/** The file in the app's iCloud Documents container. The system uploads and downloads it in its own time. */
export const iCloudFile: CloudFile = {
  kind: 'iCloud',
  locate: async () => SYNC_FILE_NAME,

  async read(name) {
    if (!(await CloudStorage.isCloudAvailable())) {
      throw new CulvertError('permissionDenied', 'iCloud Drive is off.', {
        hint: 'Sign in to iCloud and turn on iCloud Drive for Culvert in the phone’s Settings.',
      });
    }
    // This asks for the latest version, and fails for a file that iCloud does not have.
    const isInCloud = await CloudStorage.triggerSync(name, SCOPE).then(
      () => true,
      () => false,
    );
    // Until a file is downloaded, a hidden placeholder may stand in for it.
    const hasPlaceholder = await CloudStorage.exists(`.${name}.icloud`, SCOPE).catch(explain);
    if (await CloudStorage.exists(name, SCOPE).catch(explain)) return CloudStorage.readFile(name, SCOPE).catch(explain);
    if (!isInCloud && !hasPlaceholder) return null;
    throw new CulvertError('unreachable', 'The sync file has not come down from iCloud yet.', {
      hint: 'Sync again in a moment.',
    });
  },

  async write(name, text) {
    // A new container may have no Documents folder.
    await CloudStorage.mkdir('/', SCOPE).catch(explain);
    await CloudStorage.writeFile(name, text, SCOPE).catch(explain);
  },
};
