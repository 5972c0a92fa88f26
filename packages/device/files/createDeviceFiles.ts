import type { Files } from '@core/ports/files';
import type { Watched } from '@core/ports/watched';
import { createOutgoingFile, removeOldOutgoingFiles } from './outgoingFile';
import { pickFile } from './pickFile';

export function createDeviceFiles(inForeground: Watched<boolean>): Files {
  inForeground.subscribe(removeOldOutgoingFiles);
  return { pick: pickFile, create: createOutgoingFile };
}
