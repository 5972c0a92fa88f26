import type { Editing, TableColumn, UniqueKey } from './tableDescription';

type Candidate = Omit<UniqueKey, 'name'>;

/** The key that edits go by: the primary key, or else the shortest unique one, and rather one without NULLs. */
export function chooseKey(keys: Candidate[], columns: TableColumn[]): Editing {
  const has = (key: Candidate, trait: 'isHidden' | 'isMasked' | 'isNullable') =>
    columns.some((column) => column[trait] && key.columns.includes(column.name));

  const visible = keys.filter((key) => !has(key, 'isHidden'));
  const [best] = visible
    .filter((key) => !has(key, 'isMasked'))
    .sort(
      (left, right) =>
        Number(right.isPrimary) - Number(left.isPrimary) ||
        Number(has(left, 'isNullable')) - Number(has(right, 'isNullable')) ||
        left.columns.length - right.columns.length,
    );
  if (best) return { key: best.columns };
  return { readOnly: visible.length > 0 ? 'maskedKey' : 'noKey' };
}
