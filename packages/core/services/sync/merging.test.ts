import { MemoryCloudFile } from '@test/fakes/MemoryCloudFile';
import { setUpSyncPhone, syncInTurn } from '@test/support/syncPhones';

const MINUTE = 60_000;

/** Two phones that both have Q1. */
async function setUp() {
  const cloudFile = new MemoryCloudFile();
  const a = await setUpSyncPhone({ cloudFile });
  const b = await setUpSyncPhone({ cloudFile });
  await a.save('Q1');
  await syncInTurn(a, b);

  async function expectBothToEndWith(listed: string[]) {
    await syncInTurn(a, b, a);
    expect([await a.listed(), await b.listed()]).toEqual([listed, listed]);
  }
  return { cloudFile, a, b, expectBothToEndWith };
}

it('does not bring a deleted query back when a phone uploads its old file', async () => {
  const { cloudFile, a, b, expectBothToEndWith } = await setUp();
  const oldFile = cloudFile.text;
  await a.queries.remove('Q1');
  await a.save('Q2');
  await a.sync();

  await b.save('Q3');
  cloudFile.text = oldFile;
  await b.sync();

  await expectBothToEndWith(['Q2: SELECT 1', 'Q3: SELECT 1']);
});

it('lets an edit win, with no copy, on a phone whose clock is behind', async () => {
  const { b, expectBothToEndWith } = await setUp();
  b.clock.time -= 55 * MINUTE;
  await b.save('Q1', 'SELECT 2');
  await expectBothToEndWith(['Q1: SELECT 2']);
});

it('keeps the earlier of two concurrent edits as a copy', async () => {
  const { a, b, expectBothToEndWith } = await setUp();
  b.clock.time += MINUTE;
  await a.save('Q1', 'SELECT 2');
  await b.save('Q1', 'SELECT 3');
  await expectBothToEndWith(['Q1: SELECT 3', 'Q1 (conflict copy): SELECT 2']);
});

it('makes no copy when both phones made the same edit', async () => {
  const { a, b, expectBothToEndWith } = await setUp();
  b.clock.time += MINUTE;
  await a.save('Q1', 'SELECT 2');
  await b.save('Q1', 'SELECT 2');
  await expectBothToEndWith(['Q1: SELECT 2']);
});

it('keeps an edit that a later deletion did not know of', async () => {
  const { a, b, expectBothToEndWith } = await setUp();
  b.clock.time += MINUTE;
  await a.save('Q1', 'SELECT 2');
  await b.queries.remove('Q1');
  await expectBothToEndWith(['Q1 (conflict copy): SELECT 2']);
});

it('loses neither edit when both phones write the file at once', async () => {
  const { a, b, expectBothToEndWith } = await setUp();
  b.clock.time += MINUTE;
  await a.save('Q1', 'SELECT 2');
  await b.save('Q1', 'SELECT 3');
  await Promise.all([a.sync(), b.sync()]);
  await expectBothToEndWith(['Q1: SELECT 3', 'Q1 (conflict copy): SELECT 2']);
});

it('keeps an edit that is saved while the file is being written', async () => {
  const { cloudFile, a, expectBothToEndWith } = await setUp();
  await a.save('Q1', 'SELECT 2');
  jest.spyOn(cloudFile, 'write').mockImplementationOnce(async (_address, text) => {
    await a.save('Q1', 'SELECT 3');
    cloudFile.text = text;
  });
  await a.sync();
  await expectBothToEndWith(['Q1: SELECT 3']);
});

it('counts SQL as seen only on the phone where it was written', async () => {
  const { a, b } = await setUp();
  await b.save('Q1', 'SELECT 2');
  await syncInTurn(b, a);
  expect([(await a.queries.get('Q1')).isSeen, (await b.queries.get('Q1')).isSeen]).toEqual([false, true]);
});

it('syncs past a record that the phone cannot read, and leaves it as it is', async () => {
  const { a, b } = await setUp();
  b.ports.storage.items.set('query:Q1', '{');
  await a.save('Q2');
  await syncInTurn(a, b);
  expect([await b.listed(), b.ports.storage.items.get('query:Q1')]).toEqual([['Q2: SELECT 1'], '{']);
});

it('writes the documented format', async () => {
  const { cloudFile } = await setUp();
  expect(JSON.parse(cloudFile.text)).toEqual({
    format: 'culvert-queries',
    version: 1,
    queries: [
      { id: 'Q1', title: 'Q1', sql: 'SELECT 1', updatedAt: '2026-03-02T10:00:00.000Z', deleted: false, replaces: [] },
    ],
  });
});

it('does not write a file that already has everything', async () => {
  const { cloudFile, a, b } = await setUp();
  const write = jest.spyOn(cloudFile, 'write');
  await syncInTurn(a, b);
  expect(write).not.toHaveBeenCalled();
});

it('tells the screens once, however many queries arrive', async () => {
  const { a, b } = await setUp();
  await a.save('Q2');
  await a.save('Q3');
  const listener = jest.fn();
  b.queries.revision.subscribe(listener);
  await syncInTurn(a, b);
  expect(listener).toHaveBeenCalledTimes(1);
});
