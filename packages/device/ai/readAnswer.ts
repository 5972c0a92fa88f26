import { CulvertError } from '@core/ports/errors';
import { z } from 'zod';

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const answerSchema = z.object({ choices: z.array(choiceSchema) });

const STOPPED_EARLY = ['length', 'content_filter'];
/** Open reasoning models think aloud before they answer, with drafts of the SQL. Some leave the opening tag out. */
const THOUGHTS = /^[\s\S]*?<\/think>|^\s*<think>[\s\S]*/;
const FENCED = /(`{3,})(?:[ \t]*([\w-]*)[ \t]*\r?\n|sql\s)?([\s\S]*?)(\1|$)/g;

/** The SQL in a chat completion. Part of a statement is refused: a DELETE that lost its WHERE is still valid. */
export function readAnswer(body: unknown): string {
  const answer = answerSchema.safeParse(body);
  if (!answer.success) {
    throw new CulvertError('protocol', 'The server’s reply is not a chat answer.', {
      hint: 'Check that the address is that of an OpenAI-compatible API.',
    });
  }
  const choice = answer.data.choices.at(0);
  if (STOPPED_EARLY.includes(choice?.finish_reason ?? '')) throw cutOff();
  const sql = unfence((choice?.message.content ?? '').replace(THOUGHTS, '')).trim();
  if (sql) return sql;
  throw new CulvertError('server', 'The model gave no SQL.', {
    hint: choice?.message.refusal ?? 'Try again in other words.',
  });
}

function unfence(text: string): string {
  const blocks = Array.from(text.matchAll(FENCED), ([, , language, code, closer]) => ({ language, code, closer }));
  if (blocks.length === 0) return text;
  if (blocks.some(({ closer }) => !closer)) throw cutOff();
  return blocks
    .filter(({ language }) => !language || /sql/i.test(language))
    .map(({ code }) => code.trim())
    .join('\n\n');
}

function cutOff(): CulvertError {
  return new CulvertError('server', 'The model’s answer was cut off.', {
    hint: 'Nothing was put in the editor. Ask for less at a time.',
  });
}
