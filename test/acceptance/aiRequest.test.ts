import { createServices } from '@core/services/createServices';
import { ChatAiClient } from '@device/ai/ChatAiClient';
import { completion, setUpChatServers } from '@test/support/chatServer';
import { setUpDemoServer } from '@test/support/demoServer';

const demo = setUpDemoServer();
const startChatServer = setUpChatServers();

async function openEditor() {
  const chat = await startChatServer(completion('SELECT 1'));
  const services = createServices({ ...demo.createPorts(), createAiClient: (endpoint) => new ChatAiClient(endpoint) });
  const { id } = await demo.saveConnection(services);
  await services.ai.save({ provider: 'selfHosted', serverUrl: chat.url, model: 'small', key: '' });
  const bodyFor = async (prompt: string) => {
    await services.ai.suggest(prompt, id);
    return chat.requests[0].body;
  };
  return { editor: services.editor.openSession(id), bodyFor };
}

it('sends names, and no value of the rows that the editor holds', async () => {
  const { editor, bodyFor } = await openEditor();
  const run = await editor.run('SELECT Name, City, Email FROM dbo.Customers');
  const values = run.resultSets[0].rows.flat().filter(Boolean);
  const body = await bodyFor('best customers');
  expect(values.length).toBeGreaterThan(100);
  expect(body).toContain('dbo.Customers (CustomerId, Name, City,');
  expect(values.filter((value) => body.includes(value))).toEqual([]);
});

it('sends 100 tables of a larger database, first the one that the prompt speaks of', async () => {
  const { editor, bodyFor } = await openEditor();
  await editor.run(Array.from({ length: 110 }, (_, at) => `CREATE TABLE dbo.Archive${at} (n int);`).join('\n'));
  const [, ...names] = JSON.parse(await bodyFor('the largest floor zone')).messages[0].content.split('\n');
  expect(names).toHaveLength(100);
  expect(names[0]).toBe('retail.FloorZones (ZoneId, StoreId, Name, Shape)');
});
