import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { devicePhotos } from './devicePhotos';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native', () => ({}));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

let library: string[];
const saveLogo = () => devicePhotos.save('Logo.png', Buffer.from('pixels'));
const imagesOnDisk = () => readdirSync(Paths.cache, { recursive: true }).filter((name) => name.endsWith('.png'));

beforeEach(() => {
  library = [];
  Paths.cache = mkdtempSync(path.join(tmpdir(), 'culvert-cache-'));
  requestPermissionsAsync.mockImplementation(async (writeOnly) => ({ granted: writeOnly }));
  Asset.create.mockImplementation(async (uri) => library.push(readFileSync(uri, 'utf8')));
});

afterEach(() => rmSync(Paths.cache, { recursive: true }));

it('saves an image with leave to write alone', async () => {
  await saveLogo();

  expect(library).toEqual(['pixels']);
});

it('points to Settings when saving is not allowed', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(saveLogo()).rejects.toMatchObject({
    code: 'permissionDenied',
    hint: expect.stringContaining('Settings'),
  });
});

it('leaves no copy behind when the library refuses the image', async () => {
  Asset.create.mockRejectedValue(new Error('Invalid resource'));

  await expect(saveLogo()).rejects.toThrow('did not take the image');
  expect(imagesOnDisk()).toEqual([]);
});

it('asks the picker for the photo’s own file', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: null });

  await devicePhotos.pick();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
  );
});

it('takes the name and size from the file when the picker gives none', async () => {
  const uri = path.join(Paths.cache, '7F3A.png');
  writeFileSync(uri, 'pixels');
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: null }] });

  expect(await devicePhotos.pick()).toMatchObject({ name: '7F3A.png', size: 6 });
});
