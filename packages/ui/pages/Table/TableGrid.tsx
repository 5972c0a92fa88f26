import { shownColumns } from '@core/services/rows/columns';
import type { OpenTable } from '@core/services/rows/RowService';
import { isCut, type Row } from '@core/services/rows/row';
import { canSortBy, type RowQuery, type Sort } from '@core/services/rows/rowQuery';
import { hashKey } from '@tanstack/react-query';
import { showError } from '@ui/components/Toast';
import { ResultGrid } from '@ui/modules/ResultGrid';
import type { GridSort } from '@ui/modules/ResultGrid/GridHeader';
import { largeValueWords } from '@ui/modules/RowForm/cellWords';
import { useColors } from '@ui/theme/useColors';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOpenCell } from './useOpenCell';
import { useRowMenu } from './useRowMenu';

interface Props {
  table: OpenTable;
  rows: Row[];
  /** On earlier pages. */
  rowsBefore: number;
  query: RowQuery;
  isLoading: boolean;
  onSort(sort: Sort | undefined): void;
}

export function TableGrid({ table, rows, rowsBefore, query, isLoading, onSort }: Props) {
  const { t } = useTranslation();
  const openCell = useOpenCell(table);
  const { showRowMenu, isDeleting } = useRowMenu(table);
  const columns = shownColumns(table);
  const { sort } = query;
  const gridSort: GridSort | undefined = sort && {
    columnIndex: columns.findIndex(({ name }) => name === sort.column),
    direction: sort.isDescending ? 'descending' : 'ascending',
  };

  function cycleSort(columnIndex: number) {
    const column = columns[columnIndex];
    if (!canSortBy(column)) showError(t('table.unsortable', { type: column.declaredType }));
    else if (sort?.column !== column.name) onSort({ column: column.name, isDescending: false });
    else onSort(sort.isDescending ? undefined : { ...sort, isDescending: true });
  }

  return (
    <View style={styles.fill}>
      <ResultGrid
        columns={columns}
        rows={rows.map(({ cells }) => cells.map((cell) => (isCut(cell) ? cell.prefix : cell)))}
        rowsBefore={rowsBefore}
        rowsKey={hashKey([query, rows[0]?.ref])}
        sort={gridSort}
        wordCell={({ column, rowIndex, columnIndex }) =>
          largeValueWords(column.type, rows[rowIndex].cells[columnIndex])
        }
        onPressHeader={cycleSort}
        onPressCell={({ rowIndex, columnIndex }) => openCell(rows[rowIndex], rowsBefore + rowIndex, columnIndex)}
        onRowMenu={table.key && ((rowIndex) => showRowMenu(rows[rowIndex].ref, rowsBefore + rowIndex))}
      />
      {(isLoading || isDeleting) && <Veil />}
    </View>
  );
}

/** Takes the taps while the rows under it are about to move. */
function Veil() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: colors.background }]}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  veil: { justifyContent: 'center', opacity: 0.75 },
});
