import type { TableColumn } from '../catalog/tableDescription';
import type { OpenTable } from '../rows/RowService';
import type { RowRef } from '../rows/row';

/** Where a value is stored. A route carries this, and the page loads the value itself. */
export interface CellAddress {
  table: OpenTable;
  ref: RowRef;
  column: TableColumn;
}

export function canReplace({ table, column }: CellAddress): boolean {
  return table.key !== undefined && column.generated === undefined;
}
