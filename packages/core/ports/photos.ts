import { CulvertError } from './errors';
import type { PickedFile } from './files';

/** An image where an image view can load it, until `discard`. */
export interface ViewableImage {
  uri: string;
  discard(): void;
}

/** The photo library, which the app never asks to read, and images to show. Every failure is a `CulvertError`. */
export interface Photos {
  /** The image's own file, neither resized nor compressed again. Undefined when the user closes the picker. */
  pick(): Promise<PickedFile | undefined>;
  /** Adds an image to the library. `name` has its extension. Fails with `permissionDenied`. */
  save(name: string, bytes: Uint8Array): Promise<void>;
  makeViewable(name: string, bytes: Uint8Array): ViewableImage;
}

export function savingDenied(): CulvertError {
  return new CulvertError('permissionDenied', 'Culvert is not allowed to add to your photos.', {
    hint: 'Allow it in the phone’s Settings, then try again.',
  });
}
