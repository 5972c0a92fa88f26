import { CulvertError } from '@core/ports/errors';
import type { PickedFile } from '@core/ports/files';
import { type Photos, savingDenied, type ViewableImage } from '@core/ports/photos';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { createOutgoingFile } from '../files/outgoingFile';
import { explainPickFailure, pickedCopy } from '../files/pickFile';

export const devicePhotos: Photos = { pick, save, makeViewable };

/** The system's picker needs no permission. With any other quality or mode, the library encodes the image again. */
async function pick(): Promise<PickedFile | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  }).catch(explainPickFailure);
  return assets ? pickedCopy(assets[0].uri, assets[0].fileName) : undefined;
}

async function save(name: string, bytes: Uint8Array): Promise<void> {
  const writeOnly = true;
  const { granted } = await requestPermissionsAsync(writeOnly).catch(explainSaveFailure);
  if (!granted) throw savingDenied();

  const image = makeViewable(name, bytes);
  await Asset.create(image.uri).catch(explainSaveFailure).finally(image.discard);
}

function makeViewable(name: string, bytes: Uint8Array): ViewableImage {
  const file = createOutgoingFile(name, 'image/*');
  try {
    file.write(bytes);
  } catch (error) {
    file.discard();
    throw error;
  }
  return file;
}

function explainSaveFailure(cause: unknown): never {
  throw new CulvertError('storage', 'The photo library did not take the image.', {
    hint: 'Export it to Files instead.',
    cause,
  });
}
