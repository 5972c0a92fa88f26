import { familyOf, type SqlType } from '../sqlType';

export const MAX_PRECISION = 38;
export const MAX_TIME_SCALE = 7;
export const MONEY_SCALE = 4;
/** The most bytes that a type without `max` can be declared to hold. */
export const MAX_SIZED_BYTES = 8000;

const DEFAULT_PRECISION = 18;

export function isUnicode({ name }: SqlType): boolean {
  return name === 'nchar' || name === 'nvarchar' || name === 'ntext';
}

export function precisionOf(type: SqlType): number {
  return type.precision ?? DEFAULT_PRECISION;
}

/** The scale of a decimal, numeric, time, datetime2 or datetimeoffset, with T-SQL's default where none is given. */
export function scaleOf(type: SqlType): number {
  return type.scale ?? (familyOf(type) === 'decimal' ? 0 : MAX_TIME_SCALE);
}

/** A type without a length has no limit here, because T-SQL's default of 1 would cut values. */
export function lengthOf({ length }: SqlType): number {
  return typeof length === 'number' ? length : Number.POSITIVE_INFINITY;
}
