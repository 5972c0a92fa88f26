import type { CloudFile } from '@core/ports/cloudFile';
import { CulvertError } from '@core/ports/errors';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { File, FileMode } from 'expo-file-system';

const MAX_FILE_BYTES = 20_000_000;

/** A file that the user picked in a cloud drive on Android. The picker's grant outlasts a restart. */
export const pickedCloudFile: CloudFile = {
  kind: 'picked',
  // Drives do not agree on a JSON file's type, so the picker shows every file.
  locate: async () => (await File.pickFileAsync({ mimeTypes: ['*/*'] })).result?.uri,

  async read(uri) {
    if ((await withFile(uri, async (file) => file.size)) > MAX_FILE_BYTES) {
      throw new CulvertError('tooLarge', 'This is too large to be a sync file.', {
        hint: 'The limit is 20 MB. Check that it is the right file.',
      });
    }
    return withFile(uri, (file) => file.text());
  },

  write: (uri, text) => withFile(uri, (file) => replaceText(file, text)),
};

/**
 * `write` opens in mode "w", which leaves the end of a longer file in place. A handle can truncate, but the library
 * never closes its descriptor, and a drive uploads on closing. So a file that shrinks needs both.
 */
async function replaceText(file: File, text: string): Promise<void> {
  const bytes = utf8ToBytes(text);
  const excess = (await file.bytes()).length - bytes.length;
  const fits = excess <= 0 || truncateTo(file, bytes);
  file.write(fits ? text : text + ' '.repeat(excess));
}

/** False when the drive does not offer that mode. */
function truncateTo(file: File, bytes: Uint8Array): boolean {
  try {
    const handle = file.open(FileMode.Truncate);
    handle.writeBytes(bytes);
    handle.close();
    return true;
  } catch {
    return false;
  }
}

async function withFile<Result>(uri: string, work: (file: File) => Promise<Result>): Promise<Result> {
  try {
    return await work(new File(uri));
  } catch (cause) {
    throw new CulvertError('storage', 'The sync file could not be reached.', {
      hint: 'Check that your drive’s app is signed in. If the file has moved, turn sync off and on, and choose it again.',
      cause,
    });
  }
}
