import { Deferred } from '@core/ports/deferred';
import { testAiKey } from '@dev/aiKey';
import { completion, json, setUpChatServers } from '@test/support/chatServer';
import { ChatAiClient } from './ChatAiClient';

const startServer = setUpChatServers();

const ask = (url: string, signal?: AbortSignal) =>
  new ChatAiClient({ url, model: 'small', key: testAiKey }).suggest('count them', ['dbo.Orders (Total)'], signal);
const askServerThat = async (respond, signal?: AbortSignal) => ask((await startServer(respond)).url, signal);
const refusal = (status: number, code: string | null, message = 'No.') =>
  json(status, { error: { message, code, param: null } });

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('posts the model, the names and the prompt, with the key', async () => {
  const { url, requests } = await startServer(completion('SELECT 1'));
  await ask(url);
  expect(requests).toMatchObject([{ authorization: `Bearer ${testAiKey}` }]);
  expect(JSON.parse(requests[0].body)).toEqual({
    model: 'small',
    messages: [
      { role: 'system', content: expect.stringContaining('\ndbo.Orders (Total)') },
      { role: 'user', content: 'count them' },
    ],
  });
});

it('sends no Authorization header without a key', async () => {
  const { url, requests } = await startServer(completion('SELECT 1'));
  await new ChatAiClient({ url, model: 'small' }).suggest('one', []);
  expect(requests[0].authorization).toBeUndefined();
});

it.each([
  ['SELECT 1\n', 'SELECT 1'],
  ['Here it is:\n```sql\nSELECT 1\n```\nEnjoy.', 'SELECT 1'],
  ['```\r\nSELECT\r\n1\r\n```', 'SELECT\r\n1'],
  ['```sql SELECT 1```', 'SELECT 1'],
  ['```T-SQL\nSELECT 1\n```\ngives\n```text\n1\n```\nthen\n```sql\nSELECT 2\n```', 'SELECT 1\n\nSELECT 2'],
  ['<think>```sql\nDROP TABLE t\n```</think>\nSELECT 1', 'SELECT 1'],
  ['Maybe ```DROP TABLE t```?</think>SELECT 1', 'SELECT 1'],
])('takes the SQL out of %j', async (content, sql) => {
  expect(await askServerThat(completion(content))).toBe(sql);
});

it.each([
  ['Not available in your region', refusal(403, 'unsupported_country_region_territory')],
  ['answered with error 403', refusal(403, null)],
  ['key was refused', refusal(401, 'invalid_api_key')],
  ['rate limit', refusal(429, 'rate_limit_exceeded')],
  ['no credit left', refusal(429, 'insufficient_quota')],
  ['no such model', json(404, { error: 'model "small" not found' })],
  ['answered with error 503', (response) => response.writeHead(503).end('<html>')],
  ['not a chat answer', (response) => response.end('<html>')],
  ['could not reach 127.0.0.1', (response) => response.destroy()],
  ['gave no SQL', completion(null)],
  ['gave no SQL', completion('```sql\n```')],
  ['cut off', completion('DELETE FROM t', 'length')],
  ['cut off', completion('```sql\nDELETE FROM t')],
])('says “%s”, and does not ask again', async (message, respond) => {
  const { url, requests } = await startServer(respond);
  await expect(ask(url)).rejects.toThrow(message);
  expect(requests).toHaveLength(1);
});

it('hides a key that the server repeats', async () => {
  await expect(askServerThat(refusal(400, null, `Bad ${testAiKey}`))).rejects.toMatchObject({ hint: 'Bad …' });
});

it('follows no redirect, even where a Request forgets its redirect mode as React Native’s does', async () => {
  const NodeRequest = Request;
  jest
    .spyOn(globalThis, 'Request')
    .mockImplementation((url, init) => new NodeRequest(url, { ...init, redirect: 'follow' }));
  const elsewhere = await startServer(completion('SELECT 1'));
  const redirect = (response) => response.writeHead(307, { location: elsewhere.url }).end();
  await expect(askServerThat(redirect)).rejects.toThrow('redirects');
  expect(elsewhere.requests).toEqual([]);
});

it('hangs up when it is cancelled', async () => {
  const cancel = new AbortController();
  const hungUp = new Deferred();
  const asking = askServerThat((response) => {
    response.on('close', () => hungUp.resolve());
    cancel.abort();
  }, cancel.signal);
  await expect(asking).rejects.toMatchObject({ code: 'cancelled' });
  await hungUp.promise;
});

describe('a slow model', () => {
  const answerAfter = (ms: number) => (response) => {
    jest.advanceTimersByTime(ms);
    completion('SELECT 1')(response);
  };

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });

  it('is waited for', async () => {
    expect(await askServerThat(answerAfter(119_000))).toBe('SELECT 1');
  });

  it('is given up after two minutes', async () => {
    await expect(askServerThat(answerAfter(120_000))).rejects.toThrow('within two minutes');
  });
});
