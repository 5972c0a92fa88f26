import type { Files, PickedFile } from '@core/ports/files';

/** The browser's file dialog stands in for the picker, and a download for the share sheet. */
export const browserFiles: Files = {
  pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    return new Promise((resolve) => {
      input.onchange = () => resolve(Array.from(input.files ?? [], toPickedFile)[0]);
      input.oncancel = () => resolve(undefined);
      input.click();
    });
  },

  create(name, mimeType) {
    let pieces: Blob[] = [];
    return {
      write(bytes) {
        pieces.push(new Blob([bytes.slice()]));
      },
      async share() {
        const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        URL.revokeObjectURL(href);
      },
      discard() {
        pieces = [];
      },
    };
  },
};

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    discard: () => undefined, // A browser makes no copy.
  };
}
