import { CloudStorage } from 'react-native-cloud-storage';
import { iCloudFile } from './iCloudFile';

jest.mock('react-native-cloud-storage', () => ({ CloudStorage: {}, CloudStorageScope: { Documents: 'documents' } }));

function setUpContainer({ onDisk = {}, isInCloud = false, isSignedIn = true }) {
  Object.assign(CloudStorage, {
    isCloudAvailable: async () => isSignedIn,
    triggerSync: () => (isInCloud ? Promise.resolve() : Promise.reject(new Error('File is not downloadable'))),
    exists: async (name) => name in onDisk,
    readFile: async (name) => onDisk[name] ?? Promise.reject(new Error('Error reading file')),
  });
}

it.each([
  ['a downloaded file', { onDisk: { 'q.json': '{}' }, isInCloud: true }, '{}'],
  ['a container with no file', {}, null],
])('reads %s', async (_, container, text) => {
  setUpContainer(container);
  expect(await iCloudFile.read('q.json')).toBe(text);
});

it.each([
  ['only its placeholder is there', { onDisk: { '.q.json.icloud': '' } }, 'unreachable'],
  ['only iCloud has it', { isInCloud: true }, 'unreachable'],
  ['it cannot be read', { onDisk: { 'q.json': undefined } }, 'storage'],
  ['the user is signed out', { isSignedIn: false }, 'permissionDenied'],
])('does not take the file as absent when %s', async (_, container, code) => {
  setUpContainer(container);
  await expect(iCloudFile.read('q.json')).rejects.toMatchObject({ code });
});
