import { untilAborted } from '@core/ports/abort';
import { RegionRefusal } from '@core/ports/aiClient';
import { Deferred } from '@core/ports/deferred';
import { testAiKey } from '@dev/aiKey';
import { FakeAiClient, SUGGESTED_SQL } from '@test/fakes/FakeAiClient';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { fill, press } from '@test/support/user';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

const demo = setUpDemoServer();

async function openEditor({ key = testAiKey, assistant = new FakeAiClient() } = {}) {
  const { services } = await renderApp({ ports: { ...demo.createPorts(), createAiClient: assistant.create } });
  await services.ai.save({ provider: 'hosted', serverUrl: '', model: 'small', key });
  await demo.saveConnection(services);
  await press(/^Shop/);
  await press('Query editor');
  return assistant;
}

async function ask(prompt: string) {
  await press('AI assistant');
  await fill('What should the query do?', prompt);
  await press('Write SQL');
}

it('check 7: shows the row and then the plan of SELECT 1 AS n', async () => {
  await openEditor();
  await fill('SQL', 'SELECT 1 AS n');
  await press('Run');
  await screen.findByLabelText('n: 1');
  await press('Plan');
  expect(await screen.findByRole('listitem')).toHaveTextContent(/^SELECT/);
  await press('Close');
  expect(await screen.findByLabelText('n: 1')).toBeOnTheScreen();
});

it('check 11: asks for a key when the hosted provider has none', async () => {
  await openEditor({ key: '' });
  await press('AI assistant');
  expect(await screen.findByText('Enter your OpenAI API key')).toBeOnTheScreen();
});

it('uses the key that it asked for', async () => {
  const assistant = await openEditor({ key: '' });
  await press('AI assistant');
  await press('Enter key');
  await fill('API key', testAiKey);
  await press('Save');
  await ask('count the orders');
  await screen.findByDisplayValue(SUGGESTED_SQL);
  expect(assistant.requests).toMatchObject([{ endpoint: { key: testAiKey }, prompt: 'count the orders' }]);
});

it('adds the assistant’s SQL below the draft, and does not run it', async () => {
  await openEditor();
  await fill('SQL', 'SELECT 1 AS n');
  await press('Run');
  await ask('count the orders');
  await screen.findByDisplayValue(`SELECT 1 AS n\n\n${SUGGESTED_SQL}`);
  expect(await screen.findByLabelText('n: 1')).toBeOnTheScreen();
});

it('gives the assistant neither the draft nor the rows on screen', async () => {
  const assistant = await openEditor();
  await fill('SQL', "SELECT 'confidential' AS note");
  await press('Run');
  await screen.findByLabelText('note: confidential');
  await ask('count the orders');
  await screen.findByDisplayValue(/COUNT/);
  expect(JSON.stringify(assistant.requests)).not.toContain('confidential');
});

it('says so when the provider refuses the region', async () => {
  await openEditor({ assistant: new FakeAiClient(() => Promise.reject(new RegionRefusal())) });
  await ask('count the orders');
  await screen.findByRole('button', { name: 'Set up' });
  expect(await screen.findByText('Not available in your region')).toBeOnTheScreen();
});

it('stops a slow model on Cancel', async () => {
  const onAbort = jest.fn(() => new Error('Cancelled.'));
  const assistant = new FakeAiClient((signal) => untilAborted(new Deferred().promise, signal, onAbort));
  await openEditor({ assistant });
  await ask('count the orders');
  await waitFor(() => expect(assistant.requests).toHaveLength(1));
  await press('Cancel');
  await screen.findByRole('button', { name: 'Write SQL' });
  expect(onAbort).toHaveBeenCalled();
});

it('completes a column of an alias at the cursor', async () => {
  await openEditor();
  await fill('SQL', 'SELECT o.to FROM Orders o');
  const input = screen.getByLabelText('SQL');
  await fireEventAsync(input, 'focus');
  await fireEventAsync(input, 'selectionChange', { nativeEvent: { selection: { start: 11, end: 11 } } });
  await press('Insert Total');
  expect(input).toHaveDisplayValue('SELECT o.Total FROM Orders o');
});
