import type { Files } from '@core/ports/files';

/** Shares a file that is already whole in memory. */
export async function shareFile(
  files: Pick<Files, 'create'>,
  name: string,
  mimeType: string,
  bytes: Uint8Array,
): Promise<void> {
  const file = files.create(name, mimeType);
  try {
    file.write(bytes);
    await file.share();
  } finally {
    file.discard();
  }
}
