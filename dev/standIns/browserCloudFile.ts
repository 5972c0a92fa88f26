import { type CloudFile, SYNC_FILE_NAME } from '@core/ports/cloudFile';

/** Keeps the sync file in the browser's storage, where its developer tools can show and change it. */
export const browserCloudFile: CloudFile = {
  kind: 'iCloud',
  locate: async () => `preview-cloud/${SYNC_FILE_NAME}`,
  read: async (address) => localStorage.getItem(address),
  write: async (address, text) => localStorage.setItem(address, text),
};
