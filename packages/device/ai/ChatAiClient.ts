import { onAbort, untilAborted } from '@core/ports/abort';
import type { AiClient, AiEndpoint } from '@core/ports/aiClient';
import { CulvertError } from '@core/ports/errors';
import ky from 'ky';
import { readAnswer } from './readAnswer';
import { readRefusal } from './readRefusal';

const PATIENCE_MS = 120_000;

const INSTRUCTIONS = `You write T-SQL for Microsoft SQL Server. Answer with one fenced block of SQL and nothing else. \
Put any remark in an SQL comment. These are tables and views of the database, with their columns:`;

/** Asks a model in the OpenAI-compatible chat format. */
export class ChatAiClient implements AiClient {
  constructor(private readonly endpoint: AiEndpoint) {}

  async suggest(prompt: string, schemaNames: string[], signal?: AbortSignal): Promise<string> {
    // ky's own timeout ends with the headers, and a server may stall after them.
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), PATIENCE_MS);
    const stopListening = onAbort(signal, () => stop.abort());
    const whyStopped = () => (signal?.aborted ? new CulvertError('cancelled', 'Cancelled.') : tooSlow());
    try {
      const reply = await untilAborted(this.post(prompt, schemaNames, stop.signal), stop.signal, whyStopped);
      if (!reply.ok) throw readRefusal(reply.status, reply.body, this.endpoint.key);
      return readAnswer(reply.body);
    } finally {
      clearTimeout(timer);
      stopListening();
    }
  }

  private async post(prompt: string, schemaNames: string[], signal: AbortSignal) {
    const { url, model, key } = this.endpoint;
    const messages = [
      { role: 'system', content: [INSTRUCTIONS, ...schemaNames].join('\n') },
      { role: 'user', content: prompt },
    ];
    try {
      const response = await ky.post(url, {
        json: { model, messages },
        headers: key ? { authorization: `Bearer ${key}` } : {},
        retry: 0,
        timeout: false,
        throwHttpErrors: false,
        // ky would put `redirect` on a Request, and React Native's Request drops it. Expo's fetch honours it here.
        fetch: (request) => fetch(request, { redirect: 'manual', credentials: 'omit', signal }),
      });
      return { ok: response.ok, status: response.status, body: jsonOrNothing(await response.text()) };
    } catch (cause) {
      throw new CulvertError('unreachable', `Culvert could not reach ${new URL(url).host}.`, {
        hint: 'Check the network and the address. An HTTPS server needs a certificate that this phone trusts.',
        cause,
      });
    }
  }
}

function jsonOrNothing(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function tooSlow(): CulvertError {
  return new CulvertError('timeout', 'The model did not answer within two minutes.', {
    hint: 'Try again, or choose a faster model.',
  });
}
