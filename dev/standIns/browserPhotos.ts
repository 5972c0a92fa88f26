import { shareFile } from '@core/files/shareFile';
import type { Photos } from '@core/ports/photos';
import { browserFiles } from './browserFiles';

/** The browser's file dialog and its downloads stand in for the photo library. */
export const browserPhotos: Photos = {
  pick: browserFiles.pick,
  save: (name, bytes) => shareFile(browserFiles, name, 'application/octet-stream', bytes),

  makeViewable(_name, bytes) {
    const uri = URL.createObjectURL(new Blob([bytes.slice()]));
    return { uri, discard: () => URL.revokeObjectURL(uri) };
  },
};
