import { CulvertError } from '@core/ports/errors';
import type { SqlRow } from '@core/ports/sqlClient';
import { familyOf } from '@core/ports/sqlType';
import { exactText } from '@core/values/exactText';
import type { ForeignKey, TableColumn, TableDescription } from '../catalog/tableDescription';
import { columnNamed, shownColumns } from './columns';

export const CHOICES_PAGE_SIZE = 50;

/** The likeliest names of a column that says what a row is, best first. Any other text column comes after them. */
const LABEL_NAMES = [/^(name|title|label)$/i, /name$/i, /title|label|description/i, /./];
const SECRET_NAME = /passw|secret|token|hash|salt/i;

export interface ChoiceQuery {
  /** Each of its words has to occur in the key or in the label. */
  search?: string;
  /** From 0. */
  page?: number;
}

/** A row that a foreign key can refer to. */
export interface Choice {
  /** The exact text for each of the foreign key's columns, in their order. */
  values: string[];
  label?: string;
}

export interface ChoicePage {
  choices: Choice[];
  hasMore: boolean;
}

export interface ChoiceColumns {
  key: TableColumn[];
  label?: TableColumn;
}

export function choiceColumns(referenced: TableDescription, { referencedColumns }: ForeignKey): ChoiceColumns {
  const texts = shownColumns(referenced).filter(
    ({ name, type }) => familyOf(type) === 'text' && !referencedColumns.includes(name) && !SECRET_NAME.test(name),
  );
  const [label] = LABEL_NAMES.flatMap((pattern) => texts.filter(({ name }) => pattern.test(name)));
  const key = referencedColumns.map((name) => columnNamed(referenced, name));
  if (key.some(({ isMasked }) => isMasked)) {
    throw new CulvertError(
      'unsupported',
      `The key of ${referenced.name} is masked, so a choice could name another row.`,
      {
        hint: 'Type the value instead.',
      },
    );
  }
  return { key, label };
}

export function readChoice({ key }: ChoiceColumns, row: SqlRow): Choice {
  return { values: key.map(({ type }, at) => exactText(type, row[at] ?? '')), label: row[key.length]?.toString() };
}
