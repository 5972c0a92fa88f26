import type { FilterOperator, FilterRule } from '@core/services/rows/rowQuery';

const SIGNS: Record<FilterOperator, string> = {
  eq: '=',
  ne: '<>',
  lt: '<',
  gt: '>',
  like: 'LIKE',
  isNull: 'IS NULL',
  notNull: 'IS NOT NULL',
};

export function ruleWords({ column, op, value }: FilterRule): string {
  const test = `${column} ${SIGNS[op]}`;
  return value === undefined ? test : `${test} ${value || "''"}`;
}
