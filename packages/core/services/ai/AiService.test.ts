import { RegionRefusal } from '@core/ports/aiClient';
import { testAiKey } from '@dev/aiKey';
import { FakeAiClient } from '@test/fakes/FakeAiClient';
import { createTestPorts } from '@test/support/testPorts';
import { createServices } from '../createServices';
import { type AiForm, addressOf } from './aiSettings';

const HOSTED: AiForm = { provider: 'hosted', serverUrl: '', model: 'small', key: '' };
const OWN: AiForm = { ...HOSTED, provider: 'selfHosted', serverUrl: 'https://models.test' };

async function setUp(form: AiForm, client = new FakeAiClient()) {
  const ports = createTestPorts({ createAiClient: client.create });
  const { ai } = createServices(ports);
  await ai.save({ ...form, key: ` ${testAiKey}\n` });
  const keySent = async () => {
    await ai.suggest('count');
    return client.requests.at(-1).endpoint.key;
  };
  return { ai, ports, keySent };
}

it('keeps the key out of the stored settings', async () => {
  const { storage } = (await setUp(HOSTED)).ports;
  expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain(testAiKey);
});

it('keeps the key when only the model changes', async () => {
  const { ai, keySent } = await setUp(HOSTED);
  await ai.save({ ...HOSTED, model: 'large' });
  expect(await keySent()).toBe(testAiKey);
});

it.each([
  [HOSTED, 'https://models.test'],
  [OWN, 'https://other.test'],
  [OWN, 'http://models.test'],
  [OWN, 'https://models.test:8443'],
  [OWN, 'https://models.test/other/v1'],
])('sends no key to a changed address (%#)', async (first, serverUrl) => {
  const { ai, keySent } = await setUp(first);
  await ai.save({ ...OWN, serverUrl });
  expect(await keySent()).toBeUndefined();
});

it('deletes the key of an address that is replaced', async () => {
  const { ai, ports } = await setUp(HOSTED);
  const { keyRef } = await ai.settings();
  await ai.save(OWN);
  expect(await ports.secrets.get({ ownerId: keyRef, kind: 'aiKey', scope: 'local' })).toBeNull();
});

it('asks for a key once the hosted provider’s is removed', async () => {
  const { ai } = await setUp(HOSTED);
  await ai.removeKey();
  await expect(ai.suggest('count')).rejects.toThrow('needs an API key');
});

it('turns off after a regional refusal', async () => {
  const { ai } = await setUp(HOSTED, new FakeAiClient(() => Promise.reject(new RegionRefusal())));
  await expect(ai.suggest('count')).rejects.toThrow('Not available in your region');
  expect(await ai.settings()).toMatchObject({ provider: 'none' });
});

it.each([
  ['http://models.test:11434', 'http://models.test:11434/v1/chat/completions'],
  ['https://Models.test/api/v1/', 'https://models.test/api/v1/chat/completions'],
  ['http://models/v1/chat/completions', 'http://models/v1/chat/completions'],
])('completes the address %s', (serverUrl, address) => {
  expect(addressOf({ ...OWN, serverUrl })).toBe(address);
});

it.each(['', 'models.test:11434', 'ftp://models.test', 'http://me:secret@models.test', 'http://models.test?key=1'])(
  'refuses the address “%s”',
  async (serverUrl) => {
    const { ai } = await setUp(OWN);
    await expect(ai.save({ ...OWN, serverUrl })).rejects.toThrow('Enter an address');
  },
);
