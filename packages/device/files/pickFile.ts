import { CulvertError } from '@core/ports/errors';
import type { PickedFile } from '@core/ports/files';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export async function pickFile(): Promise<PickedFile | undefined> {
  // iOS always hands over a copy. Asking for another would leave that first one behind.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' }).catch(explainPickFailure);
  if (!assets) return undefined;
  return pickedCopy(assets[0].uri, assets[0].name);
}

/** The app's own copy of what the user picked. */
export function pickedCopy(uri: string, name?: string | null): PickedFile {
  const copy = new File(uri);
  return {
    name: name ?? copy.name,
    size: copy.size,
    read: () => copy.bytes().catch(explainPickFailure),
    discard() {
      if (copy.exists) copy.delete();
    },
  };
}

export function explainPickFailure(cause: unknown): never {
  throw new CulvertError('storage', 'The file could not be opened.', {
    hint: 'If it is in a cloud drive, download it to this phone first.',
    cause,
  });
}
