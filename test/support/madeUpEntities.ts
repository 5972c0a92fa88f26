import type { DiagramTable, Entities, Relation } from '@core/diagram/model';
import { range } from 'd3-array';

/** Spreads consecutive numbers between 0 and 1. */
const scatter = (seed: number) => (Math.imul(seed + 1, 0x9e3779b1) >>> 0) / 2 ** 32;

/** Tables of 4 to 19 columns, with up to three foreign keys each. As in real schemas, a few early tables get most. */
export function madeUpEntities(tableCount: number): Entities {
  const table = (number: number): DiagramTable => ({
    id: String(number),
    title: `dbo.Table${number}`,
    columns: range(4 + ((number * 7) % 16)).map((at) => ({ name: `Column${at}`, type: 'int', keys: [] })),
  });
  const foreignKey = (number: number, at: number): Relation => ({
    id: `${number}.${at}`,
    from: { table: String(number), column: at + 1 },
    to: { table: String(Math.floor(number * scatter(number * 3 + at) ** 2)), column: 0 },
  });
  return {
    tables: range(tableCount).map(table),
    relations: range(tableCount).flatMap((number) => range(number % 4).map((at) => foreignKey(number, at))),
  };
}
