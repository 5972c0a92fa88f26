import { saveConnection } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { createServices } from '../createServices';

async function openDraft() {
  const ports = createTestPorts();
  const services = createServices(ports);
  const connection = await saveConnection(services);
  const afterRestart = () => createServices(ports).editor.openDraft({ connectionId: connection.id });
  return {
    ports,
    services,
    connection,
    afterRestart,
    draft: await services.editor.openDraft({ connectionId: connection.id }),
  };
}

const backgroundWork = () => new Promise(setImmediate);

it('opens with the last of many quick changes after a restart', async () => {
  const { draft, afterRestart } = await openDraft();
  await Promise.all(['S', 'SE', 'SEL'].map((text) => draft.setText(text)));
  expect((await afterRestart()).text).toBe('SEL');
});

it('tells when the phone cannot save the draft', async () => {
  const { draft, ports } = await openDraft();
  ports.storage.isFull = true;
  await draft.setText('SELECT 1');
  expect(draft.problem.current()).toMatchObject({ code: 'storage' });
});

it('opens empty and says why when the draft cannot be read', async () => {
  const { ports, connection, afterRestart } = await openDraft();
  ports.storage.items.set(`draft:${connection.id}`, '{"version":1,"rec');
  const draft = await afterRestart();
  expect([draft.text, draft.problem.current()]).toMatchObject(['', { code: 'damaged' }]);
});

it('keeps the draft when its connection is changed', async () => {
  const { draft, services, connection, afterRestart } = await openDraft();
  await draft.setText('SELECT 1');
  await services.connections.save({ id: connection.id, settings: { ...connection, user: 'other' }, passwords: {} });
  await backgroundWork();
  expect((await afterRestart()).text).toBe('SELECT 1');
});

it('deletes the draft with its connection', async () => {
  const { draft, services, connection, afterRestart } = await openDraft();
  await draft.setText('SELECT 1');
  await services.connections.remove(connection.id);
  await backgroundWork();
  expect((await afterRestart()).text).toBe('');
});

it('keeps the scratch text when a ready script is edited', async () => {
  const { services, connection, draft, afterRestart } = await openDraft();
  await draft.setText('SELECT 1');
  const script = await services.editor.openDraft({ connectionId: connection.id, sql: 'EXEC report' });
  await script.setText(`${script.text} 2`);
  expect([script.text, (await afterRestart()).text]).toEqual(['EXEC report 2', 'SELECT 1']);
});
