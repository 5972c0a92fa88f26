import { CulvertError } from '@core/ports/errors';
import type { PickedFile } from '@core/ports/files';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export async function pickFile(): Promise<PickedFile | undefined> {
  // iOS always hands over a copy. Asking for another would leave that first one behind.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' }).catch(explain);
  if (!assets) return undefined;

  const copy = new File(assets[0].uri);
  return {
    name: assets[0].name,
    size: copy.size,
    read: () => copy.bytes().catch(explain),
    discard() {
      if (copy.exists) copy.delete();
    },
  };
}

function explain(cause: unknown): never {
  throw new CulvertError('storage', 'The file could not be opened.', {
    hint: 'If it is in a cloud drive, download it to this phone first.',
    cause,
  });
}
