import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { shareFile } from '@core/files/shareFile';
import { WatchedValue } from '@core/ports/watched';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createDeviceFiles } from './createDeviceFiles';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {} }));

const MINUTE = 60_000;
const inForeground = new WatchedValue(true);
const files = createDeviceFiles(inForeground);

const shareOrders = () => shareFile(files, 'Orders.csv', 'text/csv', Buffer.from('id'));
const filesOnDisk = () => readdirSync(Paths.cache, { recursive: true }).filter((name) => name.endsWith('.csv'));

beforeEach(() => {
  jest.useFakeTimers();
  Platform.OS = 'ios';
  Paths.cache = mkdtempSync(path.join(tmpdir(), 'culvert-cache-'));
  shareAsync.mockReset().mockImplementation(async (uri) => readFileSync(uri, 'utf8'));
});

afterEach(() => rmSync(Paths.cache, { recursive: true }));

it('shares the pieces in the order that they were written', async () => {
  const file = files.create('Orders.csv', 'text/csv');
  file.write(Buffer.from('id\n'));
  file.write(Buffer.from('7\n'));
  await file.share();
  expect(await shareAsync.mock.results[0].value).toBe('id\n7\n');
});

it('removes a file on iOS when the share sheet closes', async () => {
  await shareOrders();
  expect(filesOnDisk()).toEqual([]);
});

it.each([
  ['keeps', 5, 1],
  ['removes', 61, 0],
])('%s a shared file on Android when the user returns after %i minutes', async (_, minutes, count) => {
  Platform.OS = 'android';
  await shareOrders();
  inForeground.set(false);
  jest.advanceTimersByTime(minutes * MINUTE);
  inForeground.set(true);
  expect(filesOnDisk()).toHaveLength(count);
});

it('removes a file that could not be shared', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));
  await expect(shareOrders()).rejects.toThrow('The file could not be shared.');
  expect(filesOnDisk()).toEqual([]);
});

it('keeps a file that is still being written after an hour', () => {
  files.create('Orders.csv', 'text/csv');
  inForeground.set(false);
  jest.advanceTimersByTime(61 * MINUTE);
  inForeground.set(true);
  expect(filesOnDisk()).toHaveLength(1);
});
