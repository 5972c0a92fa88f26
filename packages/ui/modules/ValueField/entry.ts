import type { SqlValue } from '@core/ports/sqlClient';
import { familyOf, type SqlType } from '@core/ports/sqlType';
import { exactText } from '@core/values/exactText';

/** What a field can hold in place of typed text. */
export type Choice = 'empty' | 'null' | 'default';

/** What a field holds. The text is kept under every choice, so that a slip loses no typing. */
export interface Entry {
  choice: Choice | 'text' | 'missing';
  text: string;
}

/** For a field that has to be filled. It is not yet empty text, which only the user can choose. */
export const MISSING_ENTRY: Entry = { choice: 'missing', text: '' };

export function entryOf(type: SqlType, value: SqlValue): Entry {
  return value === null ? { choice: 'null', text: '' } : { choice: 'text', text: exactText(type, value) };
}

export function shownText({ choice, text }: Entry): string {
  return choice === 'text' ? text : '';
}

/** A box that was cleared holds empty text too. */
export function choiceOf({ choice, text }: Entry): Entry['choice'] {
  return choice === 'text' && text === '' ? 'empty' : choice;
}

export function isSameEntry(a: Entry, b: Entry): boolean {
  return choiceOf(a) === choiceOf(b) && shownText(a) === shownText(b);
}

export function takesEmptyText(type: SqlType): boolean {
  return ['text', 'xml', 'variant'].includes(familyOf(type));
}
