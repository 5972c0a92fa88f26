import { MemoryCloudFile } from '@test/fakes/MemoryCloudFile';
import { setUpSyncPhone, syncInTurn } from '@test/support/syncPhones';
import fc from 'fast-check';

const HOUR = 3_600_000;

const anyStep = fc.record({
  phone: fc.nat(2),
  id: fc.constantFrom('Q1', 'Q2'),
  action: fc.constantFrom('save', 'save', 'editAny', 'delete', 'sync', 'sync', 'syncOverOldFile', 'toggleNetwork'),
  pick: fc.nat(50),
});
const anyHistory = fc.record({
  skews: fc.array(fc.constantFrom(-HOUR, -HOUR, 0, 500, HOUR), { minLength: 3, maxLength: 3 }),
  steps: fc.array(anyStep, { maxLength: 60, size: 'max' }),
});

/** Plays the steps and lets every phone catch up. `standing` is the SQL that no user replaced or deleted. */
async function play({ skews, steps }) {
  const cloudFile = new MemoryCloudFile();
  const phones = await Promise.all(skews.map(() => setUpSyncPhone({ cloudFile })));
  const standing = new Set<string>();
  const oldFiles = [];
  for (const [index, skew] of skews.entries()) phones[index].clock.time += skew;

  for (const [number, { phone, id, action, pick }] of steps.entries()) {
    const { queries, ports, save, sync } = phones[phone];
    const { records } = await queries.list();
    const picked = action === 'save' ? await queries.find(id) : records[pick % records.length];
    for (const { clock } of phones) clock.time += 1000;
    oldFiles.push(cloudFile.text);

    if (action === 'save' || action === 'editAny') {
      standing.delete(picked?.sql);
      standing.add((await save(picked?.id ?? id, `SELECT ${number}`)).sql);
    }
    if (action === 'delete' && picked) {
      standing.delete(picked.sql);
      await queries.remove(picked.id);
    }
    if (action === 'syncOverOldFile') cloudFile.text = oldFiles[pick % oldFiles.length];
    if (action.startsWith('sync')) await sync();
    if (action === 'toggleNetwork') ports.networkId.set(ports.networkId.current() ? null : 'wifi');
  }

  for (const { ports } of phones) ports.networkId.set('wifi');
  await syncInTurn(...phones, ...phones);
  return { phones, standing };
}

const forAnyHistory = (check) =>
  fc.assert(
    fc.asyncProperty(anyHistory, async (history) => check(await play(history))),
    { seed: 20_260_302, numRuns: 300 },
  );

it(
  'ends with the same queries on every phone',
  () =>
    forAnyHistory(async ({ phones }) => {
      const [first, ...others] = await Promise.all(phones.map(async ({ listed }) => (await listed()).sort()));
      expect(others).toEqual([first, first]);
    }),
  60_000,
);

it(
  'loses no edit but those that a user replaced or deleted',
  () =>
    forAnyHistory(async ({ phones, standing }) => {
      const kept = (await phones[0].queries.list()).records.map(({ sql }) => sql);
      expect([...standing].filter((sql) => !kept.includes(sql))).toEqual([]);
    }),
  60_000,
);
