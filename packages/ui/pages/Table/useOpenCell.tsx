import { familyOf } from '@core/ports/sqlType';
import type { TableColumn } from '@core/services/catalog/tableDescription';
import { shownColumns } from '@core/services/rows/columns';
import type { OpenTable } from '@core/services/rows/RowService';
import { type Cell, isCut, type Row, type RowRef } from '@core/services/rows/row';
import { formatSize } from '@core/values/formatSize';
import { useNavigation } from '@react-navigation/native';
import { Loaded } from '@ui/components/Loaded';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { ValueSheet, type ValueSheetProps } from '@ui/modules/ResultGrid/useShowValue';
import { isTooLongToEdit, MAX_EDITED_BYTES } from '@ui/modules/RowForm/edits';
import { useWholeValue } from '@ui/service/rows';
import { useTranslation } from 'react-i18next';
import { CellEditor } from './CellEditor';

/** A tap on a cell opens its shape, its blob or its editor, or else shows its value and why that is read only. */
export function useOpenCell(table: OpenTable) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

  function whyReadOnly({ generated }: TableColumn, cell: Cell): string | undefined {
    if (table.readOnly) return t('table.readOnly.because', { reason: t(`table.readOnly.${table.readOnly}`) });
    if (generated) return t(`table.generated.${generated}`);
    return isTooLongToEdit(cell) ? t('table.record.tooLong', { limit: formatSize(MAX_EDITED_BYTES) }) : undefined;
  }

  return (row: Row, position: number, columnIndex: number) => {
    const column = shownColumns(table)[columnIndex];
    const cell = row.cells[columnIndex];
    const family = familyOf(column.type);
    const address = { table, ref: row.ref, column };
    if (family === 'spatial' && cell) return navigation.navigate('Map', address);
    if (family === 'binary' && column.generated !== 'rowversion') return navigation.navigate('Blob', address);

    const note = whyReadOnly(column, cell);
    if (!note) return openSheet((close) => <CellEditor table={table} row={row} index={columnIndex} onClose={close} />);
    const shown = { column, rowIndex: position, note };
    return openSheet(() =>
      isCut(cell) ? (
        <WholeValueSheet {...shown} table={table} rowRef={row.ref} />
      ) : (
        <ValueSheet {...shown} value={cell} />
      ),
    );
  };
}

interface WholeValueProps extends Omit<ValueSheetProps, 'value'> {
  table: OpenTable;
  rowRef: RowRef;
}

function WholeValueSheet({ table, rowRef, ...shown }: WholeValueProps) {
  const whole = useWholeValue(table, rowRef, shown.column.name);
  if (whole.isSuccess) return <ValueSheet {...shown} value={whole.data} />;
  return (
    <Sheet title={shown.column.name}>
      <Loaded query={whole}>{() => null}</Loaded>
    </Sheet>
  );
}
