import type { AiClient, AiEndpoint } from '@core/ports/aiClient';

export const SUGGESTED_SQL = 'SELECT COUNT(*) AS Orders FROM dbo.Orders;';

/** Answers with fixed SQL, and remembers what it was asked. Hand `create` in as the port. */
export class FakeAiClient implements AiClient {
  readonly requests: { endpoint?: AiEndpoint; prompt: string; schemaNames: string[] }[] = [];
  private endpoint?: AiEndpoint;

  constructor(private readonly answer: (signal?: AbortSignal) => Promise<string> = async () => SUGGESTED_SQL) {}

  readonly create = (endpoint: AiEndpoint): AiClient => {
    this.endpoint = endpoint;
    return this;
  };

  suggest(prompt: string, schemaNames: string[], signal?: AbortSignal) {
    this.requests.push({ endpoint: this.endpoint, prompt, schemaNames });
    return this.answer(signal);
  }
}
