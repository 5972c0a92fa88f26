import type { Catalog } from '../catalog';
import type { Cell } from '../values/convert';
import type { SystemView } from './handler';

/** A view in `sys` with a row for each item. The keys of `cells` declare its columns, such as `object_id int`. */
export function sysView<Item>(
  name: string,
  itemsOf: (catalog: Catalog) => Item[],
  cells: Record<string, (item: Item) => Cell>,
): SystemView {
  return {
    schema: 'sys',
    name,
    columns: Object.keys(cells).join(', '),
    rows: ({ server }) => itemsOf(server.catalog).map((item) => Object.values(cells).map((cellOf) => cellOf(item))),
  };
}
