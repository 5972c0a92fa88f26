import { readFile } from 'node:fs/promises';
import { CulvertError } from '@core/ports/errors';
import { z } from 'zod';

export async function readJsonFile<Content>(path: string, schema: z.ZodType<Content>): Promise<Content> {
  // TextDecoder drops the byte-order mark that Windows editors write.
  const text = new TextDecoder().decode(await readFile(path));
  const result = schema.safeParse(parseJson(text, path));
  if (!result.success) throw new CulvertError('invalid', `${path} is not valid. ${z.prettifyError(result.error)}`);
  return result.data;
}

function parseJson(text: string, path: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the text, which may hold a password.
    throw new CulvertError('invalid', `${path} is not valid JSON in UTF-8.`);
  }
}
