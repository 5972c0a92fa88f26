import { File } from 'expo-file-system';
import { pickedCloudFile } from './pickedCloudFile';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { Truncate: 'wt' } }));

/** A drive whose mode "w" writes over the start of the file and leaves the rest. */
function setUpDrive(text: string, overrides = {}) {
  let content = Buffer.from(text);
  const write = (written) => {
    content = Buffer.concat([Buffer.from(written), content.subarray(Buffer.byteLength(written))]);
  };
  const open = (mode) => {
    if (mode === 'wt') content = Buffer.alloc(0);
    return { writeBytes: write, close: () => undefined };
  };
  const reading = { size: content.length, text: async () => content.toString(), bytes: async () => content };
  jest.mocked(File).mockImplementation(() => ({ ...reading, write, open, ...overrides }));
}

function refuse() {
  throw new Error('java.io.FileNotFoundException');
}

it.each(['[1]', '["a longer text"]'])('leaves only %s after a rewrite', async (text) => {
  setUpDrive('["Zoë"]');
  await pickedCloudFile.write('content://drive/1', text);
  expect(await pickedCloudFile.read('content://drive/1')).toBe(text);
});

it('blanks the old end on a drive that cannot truncate', async () => {
  setUpDrive('["Zoë"]', { open: refuse });
  await pickedCloudFile.write('content://drive/1', '[1]');
  expect(await pickedCloudFile.read('content://drive/1')).toBe('[1]     ');
});

it.each([
  ['has gone', { text: refuse }, 'storage'],
  ['is too large to read', { size: 2e9, text: refuse }, 'tooLarge'],
])('reports a file that %s', async (_, overrides, code) => {
  setUpDrive('', overrides);
  await expect(pickedCloudFile.read('content://drive/1')).rejects.toMatchObject({ code });
});
