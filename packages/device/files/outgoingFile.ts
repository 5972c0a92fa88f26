import { CulvertError } from '@core/ports/errors';
import type { OutgoingFile } from '@core/ports/files';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { safeFileName } from './safeFileName';

/** On Android the receiving app may read the file well after the share sheet has closed. */
const KEPT_FOR_MS = 60 * 60 * 1000;

let lastNumber = 0;

/** When each folder of this run was last needed. A long export is still in use well after its folder was made. */
const neededUntil = new Map<string, number>();

const outbox = () => new Directory(Paths.cache, 'outgoing');

/** Each file has a folder of its own, whose name starts with the time, so two may share a name. */
export function createOutgoingFile(name: string, mimeType: string): OutgoingFile & { uri: string } {
  const folder = new Directory(outbox(), `${Date.now()}-${++lastNumber}`);
  const file = new File(folder, safeFileName(name));
  let isShared = false;
  writing(() => file.create({ intermediates: true }));
  neededUntil.set(folder.name, Number.POSITIVE_INFINITY);

  return {
    uri: file.uri,
    write: (bytes) => writing(() => append(file, bytes)),

    async share() {
      await shareAsync(file.uri, { mimeType }).catch((cause) => {
        throw new CulvertError('storage', 'The file could not be shared.', { hint: 'Try again.', cause });
      });
      isShared = true;
      neededUntil.set(folder.name, Date.now());
      if (Platform.OS === 'ios') folder.delete();
    },

    discard() {
      if (!isShared && folder.exists) folder.delete();
    },
  };
}

/** Removes what Android's receivers have had time to read, and what a crash left behind. */
export function removeOldOutgoingFiles(): void {
  if (!outbox().exists) return;
  for (const folder of outbox().list()) {
    const lastNeeded = neededUntil.get(folder.name) ?? Number.parseInt(folder.name, 10);
    if (Date.now() - lastNeeded > KEPT_FOR_MS) folder.delete();
  }
}

/** On iOS a handle reports a full disk, where `File.write` appends through a call that would crash. */
function append(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function writing(write: () => void): void {
  try {
    write();
  } catch (cause) {
    throw new CulvertError('storage', 'The phone could not write the file.', {
      hint: 'Free some storage and try again.',
      cause,
    });
  }
}
