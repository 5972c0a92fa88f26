import type { SqlColumn, SqlRow } from '@core/ports/sqlClient';
import { FlashList } from '@shopify/flash-list';
import { Block } from '@ui/components/Block';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { GridCell, WordCell } from './cellText';
import { columnsBetween, placeColumns, smallTextWidth } from './columnLayout';
import { GridHeader, type GridSort } from './GridHeader';
import { GridRow, ROW_MENU_WIDTH } from './GridRow';
import type { GridFrame } from './gridFrame';
import { useRowHeight } from './useRowHeight';
import { useShowValue } from './useShowValue';
import { useSidewaysScroll } from './useSidewaysScroll';

const ROWS_OFF_SCREEN = 5;

interface Props {
  columns: SqlColumn[];
  rows: SqlRow[];
  /** How many rows lie on earlier pages, for the row numbers. */
  rowsBefore?: number;
  /** A new one scrolls up to the first row, and keeps the same columns in sight. */
  rowsKey?: string;
  sort?: GridSort;
  wordCell?: WordCell;
  onPressHeader?(columnIndex: number): void;
  /** Without it, a tap shows the cell's full value. */
  onPressCell?(cell: GridCell): void;
  /** A long press on a row, or a tap on the mark beside its number. */
  onRowMenu?(rowIndex: number): void;
}

/** Fills its parent, and mounts only the cells near the screen. Give it a new `key` to start again at the top left. */
export function ResultGrid(props: Props) {
  const { columns, rows, rowsBefore = 0, rowsKey, sort, wordCell, onPressHeader, onPressCell, onRowMenu } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const showValue = useShowValue();
  const { fontScale } = useWindowDimensions();
  const rowHeight = useRowHeight();
  const [viewWidth, setViewWidth] = useState(useSafeAreaFrame().width);
  const { onScroll, pinned, from, to } = useSidewaysScroll(viewWidth);

  const sortable = onPressHeader !== undefined;
  const noName = t('grid.noName');
  const placed = useMemo(
    () => placeColumns(columns, rows, { fontScale, sortable, wordCell, noName }),
    [columns, rows, fontScale, sortable, wordCell, noName],
  );
  const numberWidth = smallTextWidth(String(rowsBefore + rows.length), fontScale) + space.lg + space.sm;
  const frame: GridFrame = {
    columns: columnsBetween(placed, from, to),
    gutterWidth: numberWidth + (onRowMenu ? ROW_MENU_WIDTH : 0),
    rowHeight,
    firstRowNumber: rowsBefore + 1,
    pinned,
  };
  const fullWidth = placed.reduce((sum, { width }) => sum + width, frame.gutterWidth);
  // In a hidden grid every row measures nothing, so the list would mount them all to fill its height.
  const isHidden = viewWidth === 0;

  return (
    <Animated.ScrollView
      horizontal
      aria-label={t('grid.label')}
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={onScroll}
      onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
      style={[styles.fill, { backgroundColor: colors.surface }]}
    >
      <View style={{ width: Math.max(fullWidth, viewWidth) }}>
        <GridHeader frame={frame} sort={sort} onPress={onPressHeader} />
        {rows.length === 0 && (
          <Block>
            <Text variant="caption" color="textMuted">
              {t('grid.noRows')}
            </Text>
          </Block>
        )}
        <FlashList
          key={rowsKey}
          data={isHidden ? [] : rows}
          drawDistance={ROWS_OFF_SCREEN * frame.rowHeight}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <GridRow
              frame={frame}
              row={item}
              rowIndex={index}
              wordCell={wordCell}
              onPressCell={onPressCell ?? showValue}
              onRowMenu={onRowMenu}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
