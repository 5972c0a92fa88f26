import { createTestPorts } from '@test/support/testPorts';
import { createServices } from '../createServices';

async function editSavedQuery() {
  const ports = createTestPorts();
  const { editor, queries } = createServices(ports);
  const query = await queries.save({ title: 'Sales', sql: 'SELECT 1' });
  const reopen = () => createServices(ports).editor.openDraft({ queryId: query.id });
  const draft = await editor.openDraft({ queryId: query.id });
  await draft.setText('SELECT 2');
  return { ports, queries, query, draft, reopen };
}

async function typeNewQuery() {
  const { editor, queries } = createServices(createTestPorts());
  const draft = await editor.openDraft({});
  await draft.setText('SELECT 1');
  return { editor, queries, draft };
}

it('keeps changes across a restart, and leaves the saved query as it was', async () => {
  const { draft, reopen } = await editSavedQuery();
  await draft.setConnection('shop');
  const reopened = await reopen();
  expect(reopened.text).toBe('SELECT 2');
  expect(reopened.state.current()).toMatchObject({ connectionId: 'shop', isSaved: false, query: { sql: 'SELECT 1' } });
});

it('opens a later version of a query whose changes were saved', async () => {
  const { draft, queries, query, reopen } = await editSavedQuery();
  await draft.saveAs('Sales');
  await queries.receive({ ...query, sql: 'SELECT 3' });
  expect((await reopen()).text).toBe('SELECT 3');
});

it('knows when saving would replace a version that arrived during the edit', async () => {
  const { queries, query, reopen } = await editSavedQuery();
  expect(await (await reopen()).isOvertaken()).toBe(false);
  await queries.receive({ ...query, sql: 'SELECT 3' });
  expect(await (await reopen()).isOvertaken()).toBe(true);
});

it('follows a connection that was chosen for the query after the typing', async () => {
  const { queries, query, reopen } = await editSavedQuery();
  await queries.setConnection(query.id, 'staging');
  expect((await reopen()).state.current().connectionId).toBe('staging');
});

it('keeps the typing when the save fails', async () => {
  const { ports, draft, reopen } = await editSavedQuery();
  ports.storage.isFull = true;
  await expect(draft.saveAs('Sales')).rejects.toMatchObject({ code: 'storage' });
  expect((await reopen()).text).toBe('SELECT 2');
});

it('is deleted with its query', async () => {
  const { ports, queries, query } = await editSavedQuery();
  await queries.remove(query.id);
  expect([...ports.storage.items.values()].join()).not.toContain('SELECT');
});

it('starts the next new query empty once this one is saved', async () => {
  const { editor, draft } = await typeNewQuery();
  await draft.saveAs('Sales');
  expect((await editor.openDraft({})).text).toBe('');
});

it('keeps what is typed during a save', async () => {
  const { editor, draft } = await typeNewQuery();
  await Promise.all([draft.saveAs('Sales'), draft.setText('SELECT 12')]);
  expect((await editor.openDraft({ queryId: draft.state.current().query.id })).text).toBe('SELECT 12');
});
