import { CulvertError } from '@core/ports/errors';
import { MemoryCloudFile } from '@test/fakes/MemoryCloudFile';
import { setUpSyncPhone } from '@test/support/syncPhones';
import { createTestPorts } from '@test/support/testPorts';
import { createServices } from '../createServices';
import { SECOND_LOOK_MS } from './onChanceToSync';

async function setUp() {
  const cloudFile = new MemoryCloudFile();
  return { cloudFile, ...(await setUpSyncPhone({ cloudFile })) };
}

it('sends nothing until it is turned on', async () => {
  const ports = createTestPorts();
  const { queries, querySync } = createServices(ports);
  await queries.save({ title: 'Q1', sql: 'SELECT 1' });
  await querySync.sync();
  expect(ports.cloudFile.text).toBeNull();
});

it('sends nothing once it is turned off', async () => {
  const { cloudFile, querySync, save, sync } = await setUp();
  await querySync.turnOff();
  await save('Q1');
  await sync();
  expect(cloudFile.text).toBeNull();
});

it('sends a change that was made offline after a restart', async () => {
  const { cloudFile, ports, save, sync } = await setUp();
  ports.networkId.set(null);
  await save('Q1');
  await sync();
  expect(cloudFile.text).toBeNull();

  ports.networkId.set('wifi');
  await createServices(ports).querySync.sync();

  expect(cloudFile.text).toContain('Q1');
});

describe('a file that cannot be used', () => {
  it.each([
    ['nothing', '', 'damaged'],
    ['half of its text', '{"format":"culvert-queries","version":1,"queries":[{"id"', 'damaged'],
    ['other JSON', '{"name":"budget"}', 'damaged'],
    ['a damaged query', '{"format":"culvert-queries","version":1,"queries":[{"id":"Q2"}]}', 'damaged'],
    ['a newer version', '{"format":"culvert-queries","version":2,"queries":[]}', 'unsupported'],
  ])('is reported and left alone when it holds %s', async (_, text, code) => {
    const { cloudFile, querySync, save, sync } = await setUp();
    cloudFile.text = text;
    await save('Q1');
    await sync();
    expect([querySync.problem.current().code, cloudFile.text]).toEqual([code, text]);
  });

  it('is not written while it is out of reach', async () => {
    const { cloudFile, save, sync } = await setUp();
    jest.spyOn(cloudFile, 'read').mockRejectedValue(new CulvertError('unreachable', 'Not downloaded.'));
    await save('Q1');
    await sync();
    expect(cloudFile.text).toBeNull();
  });

  it('is no problem any more once it reads, even with a byte-order mark', async () => {
    const { cloudFile, querySync, sync } = await setUp();
    cloudFile.text = '';
    await sync();
    cloudFile.text = '\uFEFF{"format":"culvert-queries","version":1,"queries":[]}\r\n  ';
    await sync();
    expect(querySync.problem.current()).toBeUndefined();
  });
});

describe('with a file that the user picks', () => {
  function setUpAndroid() {
    const ports = createTestPorts();
    ports.cloudFile.kind = 'picked';
    return { ...ports, querySync: createServices(ports).querySync };
  }

  it('turns on with the file that it offered to save', async () => {
    const { cloudFile, files, querySync } = setUpAndroid();
    await querySync.shareNewFile();
    cloudFile.text = Buffer.from(files.shared[0].bytes).toString();
    await querySync.turnOn();
    expect(await querySync.setup()).toHaveProperty('syncedAt');
  });

  it('stays off when it is another file', async () => {
    const { cloudFile, querySync } = setUpAndroid();
    cloudFile.text = 'Dear diary';
    await expect(querySync.turnOn()).rejects.toMatchObject({ code: 'damaged' });
    expect(await querySync.setup()).toBeNull();
  });

  it('stays off when the picker is closed', async () => {
    const { cloudFile, querySync } = setUpAndroid();
    jest.spyOn(cloudFile, 'locate').mockResolvedValue(undefined);
    await querySync.turnOn();
    expect(await querySync.setup()).toBeNull();
  });
});

describe('while the app is open', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function switchOffAndOn(watched, off, on) {
    watched.set(off);
    watched.set(on);
  }

  it.each([
    ['a save', ({ save }) => save('Q1')],
    ['a return to the app', ({ ports }) => switchOffAndOn(ports.inForeground, false, true)],
    ['the network’s return', ({ ports }) => switchOffAndOn(ports.networkId, null, 'cellular')],
    ['the time that a download takes', () => jest.advanceTimersByTime(SECOND_LOOK_MS)],
  ])('syncs once after %s', async (_, happen) => {
    const phone = await setUp();
    phone.querySync.keepSynced();
    await jest.advanceTimersByTimeAsync(0);
    const read = jest.spyOn(phone.cloudFile, 'read');

    await happen(phone);
    await jest.advanceTimersByTimeAsync(0);

    expect(read).toHaveBeenCalledTimes(1);
  });
});
