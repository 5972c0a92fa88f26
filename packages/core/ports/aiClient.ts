import { CulvertError } from './errors';

export interface AiEndpoint {
  /** The whole address of an OpenAI-compatible `chat/completions`. */
  url: string;
  model: string;
  /** Goes to `url` and nowhere else. */
  key?: string;
}

export interface AiClient {
  /** The SQL that the model wrote. A schema name reads like `dbo.Orders (OrderId, Total)`. */
  suggest(prompt: string, schemaNames: string[], signal?: AbortSignal): Promise<string>;
}

export class RegionRefusal extends CulvertError {
  constructor() {
    super('forbidden', 'Not available in your region', {
      hint: 'The assistant is now off. You can set it up with a model on a server of your own.',
    });
  }
}
