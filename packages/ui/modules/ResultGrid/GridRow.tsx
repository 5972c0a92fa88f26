import type { SqlRow, SqlValue } from '@core/ports/sqlClient';
import { Icon } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { cellText, type GridCell, type WordCell } from './cellText';
import type { PlacedColumn } from './columnLayout';
import { type GridFrame, gridStyles } from './gridFrame';

export const ROW_MENU_WIDTH = 16;

interface RowActions {
  rowIndex: number;
  wordCell?: WordCell;
  onPressCell(cell: GridCell): void;
  onRowMenu?(rowIndex: number): void;
}

export function GridRow({ frame, row, ...actions }: RowActions & { frame: GridFrame; row: SqlRow }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { rowIndex, onRowMenu } = actions;
  const rowNumber = frame.firstRowNumber + rowIndex;
  const gutter = { width: frame.gutterWidth, backgroundColor: colors.background, borderColor: colors.divider };
  const number = (
    <Text variant="mono" color="textMuted" aria-hidden style={gridStyles.small}>
      {rowNumber}
    </Text>
  );

  return (
    <View style={[gridStyles.row, { height: frame.rowHeight, borderColor: colors.divider }]}>
      <Animated.View style={[gridStyles.gutter, gutter, frame.pinned]}>
        {onRowMenu ? (
          <Touchable
            aria-label={t('grid.rowMenu', { number: rowNumber })}
            onPress={() => onRowMenu(rowIndex)}
            style={[styles.number, styles.withMenu]}
          >
            {number}
            <Icon glyph={EllipsisVertical} color="textMuted" size={ROW_MENU_WIDTH} />
          </Touchable>
        ) : (
          <View style={styles.number}>{number}</View>
        )}
      </Animated.View>
      {frame.columns.map((placed) => (
        <Cell key={placed.index} placed={placed} indent={frame.gutterWidth} value={row[placed.index]} {...actions} />
      ))}
    </View>
  );
}

interface CellProps extends RowActions {
  placed: PlacedColumn;
  indent: number;
  value: SqlValue;
}

/** Memoised, so that a sideways scroll draws only the cells that come into reach. */
const Cell = memo(function Cell({ placed, indent, value, rowIndex, wordCell, onPressCell, onRowMenu }: CellProps) {
  const colors = useColors();
  const { column, index: columnIndex, left, width, alignRight } = placed;
  const cell = { value, column, rowIndex, columnIndex };
  const text = cellText(cell, wordCell);
  const nullMark = [gridStyles.small, styles.null, alignRight && styles.atTheEnd, { backgroundColor: colors.field }];
  const alignment = alignRight ? gridStyles.right : gridStyles.left;
  return (
    <Touchable
      aria-label={column.name ? `${column.name}: ${text}` : text}
      onPress={() => onPressCell(cell)}
      onLongPress={onRowMenu && (() => onRowMenu(rowIndex))}
      style={[gridStyles.cell, { left: indent + left, width, borderColor: colors.divider }]}
    >
      <Text
        variant="mono"
        color={value === null ? 'textMuted' : 'text'}
        numberOfLines={1}
        style={value === null ? nullMark : alignment}
      >
        {text}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  number: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', paddingRight: space.sm },
  withMenu: { paddingRight: 2 },
  null: { alignSelf: 'flex-start', paddingHorizontal: 2, borderRadius: space.xs, overflow: 'hidden' },
  atTheEnd: { alignSelf: 'flex-end' },
});
