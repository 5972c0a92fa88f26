import { MemoryStorage } from '@test/fakes/MemoryStorage';
import { z } from 'zod';
import { RecordStore } from './RecordStore';

function setUp() {
  const storage = new MemoryStorage();
  const schema = z.object({ id: z.string(), text: z.string() });
  return { storage, notes: new RecordStore(storage, { name: 'note', version: 1, schema }) };
}

const unreadableTexts = [
  ['cut short', '{"version":1,"rec'],
  ['of another shape', '{"version":1,"record":{"id":"a"}}'],
  ['from a newer release', '{"version":2,"record":{"id":"a","text":"x"}}'],
];

it('says what to do when storage cannot be read', async () => {
  const { notes, storage } = setUp();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(notes.list()).rejects.toMatchObject({ code: 'storage', hint: expect.stringContaining('try again') });
});

it('reads back what it stored', async () => {
  const { notes } = setUp();
  await notes.put({ id: 'a', text: 'first' });
  expect(await notes.get('a')).toEqual({ id: 'a', text: 'first' });
});

it('stores no field that the format does not name', async () => {
  const { notes, storage } = setUp();
  await notes.put({ id: 'a', text: 'first', password: 'typed into a form' });
  expect(await storage.getItem('note:a')).toBe('{"version":1,"record":{"id":"a","text":"first"}}');
});

it.each(unreadableTexts)('lists the other records and counts one that is %s', async (_, text) => {
  const { notes, storage } = setUp();
  await storage.setItem('note:a', text);
  await notes.put({ id: 'b', text: 'fine' });
  expect(await notes.list()).toEqual({ records: [{ id: 'b', text: 'fine' }], unreadable: 1 });
});

it.each(unreadableTexts)('keeps a record that is %s when its id is written again', async (_, text) => {
  const { notes, storage } = setUp();
  await storage.setItem('note:a', text);
  await notes.put({ id: 'a', text: 'new' });
  expect([...storage.items.values()]).toContain(text);
});

it.each(unreadableTexts)('keeps and counts a record that is %s when its id is removed', async (_, text) => {
  const { notes, storage } = setUp();
  await storage.setItem('note:a', text);
  await notes.remove('a');
  expect([[...storage.items.values()], await notes.countUnreadable()]).toEqual([[text], 1]);
});

it('applies both of two updates that start together', async () => {
  const { notes } = setUp();
  await notes.put({ id: 'a', text: '' });
  await Promise.all(['x', 'y'].map((letter) => notes.update('a', (note) => ({ ...note, text: note.text + letter }))));
  expect((await notes.get('a')).text).toBe('xy');
});

it('does not bring a removed record back through an update', async () => {
  const { notes } = setUp();
  await expect(notes.update('gone', (note) => note)).rejects.toMatchObject({ code: 'notFound' });
});

it('refuses a record that Android could not read back', async () => {
  const { notes } = setUp();
  await expect(notes.put({ id: 'a', text: '東'.repeat(600_000) })).rejects.toMatchObject({ code: 'tooLarge' });
});

it('says so when the storage is full', async () => {
  const { notes, storage } = setUp();
  storage.isFull = true;
  await expect(notes.put({ id: 'a', text: 'x' })).rejects.toMatchObject({ code: 'storage' });
});
