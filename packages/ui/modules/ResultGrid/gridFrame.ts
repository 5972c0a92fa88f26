import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type Animated from 'react-native-reanimated';
import { CELL_PADDING, type PlacedColumn, SMALL_FONT_SIZE } from './columnLayout';

/** What the header and every row need in order to line up. */
export interface GridFrame {
  /** Only the columns near the screen. */
  columns: PlacedColumn[];
  gutterWidth: number;
  rowHeight: number;
  firstRowNumber: number;
  /** Holds the row numbers still while the columns scroll under them. */
  pinned: ComponentProps<typeof Animated.View>['style'];
}

export const gridStyles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
  cell: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  gutter: { position: 'absolute', top: 0, bottom: 0, left: 0, zIndex: 1, borderRightWidth: StyleSheet.hairlineWidth },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  small: { fontSize: SMALL_FONT_SIZE, lineHeight: 15 },
});
