import type { Diagram, KeyEnd } from '@core/diagram/model';

/** Such as `dbo.Orders.StoreId → retail.Stores.StoreId`. */
export function edgeNames({ boxes, edges }: Diagram): string[] {
  const nameOf = ({ table, column }: KeyEnd) => `${boxes[table].title}.${boxes[table].columns[column].name}`;
  return edges.map(({ from, to }) => `${nameOf(from)} → ${nameOf(to)}`);
}
