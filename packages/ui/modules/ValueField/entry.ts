import type { SqlValue } from '@core/ports/sqlClient';
import { familyOf, type SqlType } from '@core/ports/sqlType';
import { checkValue } from '@core/ports/values/checkValue';
import { exactText } from '@core/values/exactText';
import { hierarchyBytes } from '@core/values/hierarchyId';
import { hexToBytes } from '@noble/hashes/utils.js';
import { i18next } from '@ui/assets/i18n';

/** What a field holds. The text is kept under every choice, so that a slip loses no typing. */
export interface Entry {
  choice: 'text' | 'empty' | 'null' | 'default';
  text: string;
}

export type Reading = { value: SqlValue } | { problem: string };

export const BLANK_ENTRY: Entry = { choice: 'text', text: '' };

const BYTE_FAMILIES = ['binary', 'spatial', 'clr'];

export function entryOf(type: SqlType, value: SqlValue): Entry {
  return value === null ? { choice: 'null', text: '' } : { choice: 'text', text: exactText(type, value) };
}

export function isSameEntry(a: Entry, b: Entry): boolean {
  return isText(a) && isText(b) ? shownText(a) === shownText(b) : a.choice === b.choice;
}

export function isText({ choice }: Entry): boolean {
  return choice === 'text' || choice === 'empty';
}

export function shownText({ choice, text }: Entry): string {
  return choice === 'text' ? text : '';
}

export function takesEmptyText(type: SqlType): boolean {
  return ['text', 'xml', 'variant'].includes(familyOf(type));
}

/** The value that typed text stands for, or why the type cannot hold it exactly. */
export function readText(type: SqlType, text: string): Reading {
  const reading = parse(type, text);
  const problem = 'value' in reading ? checkValue(type, reading.value) : undefined;
  return problem ? { problem } : reading;
}

function parse(type: SqlType, text: string): Reading {
  if (takesEmptyText(type)) return { value: text };
  const trimmed = text.trim();
  if (trimmed === '') return { problem: i18next.t('valueField.required') };
  if (type.name === 'hierarchyid') return parsePath(trimmed);
  return BYTE_FAMILIES.includes(familyOf(type)) ? parseBytes(trimmed) : { value: trimmed };
}

function parsePath(text: string): Reading {
  const value = hierarchyBytes(text);
  return value ? { value } : { problem: i18next.t('valueField.badPath') };
}

function parseBytes(text: string): Reading {
  const digits = text.replace(/^0x/i, '');
  const isHex = digits.length % 2 === 0 && /^[\da-f]*$/i.test(digits);
  return isHex ? { value: hexToBytes(digits) } : { problem: i18next.t('valueField.badBytes') };
}
