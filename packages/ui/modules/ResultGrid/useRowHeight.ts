import { TOUCH_TARGET } from '@ui/theme/metrics';
import { StyleSheet, useWindowDimensions } from 'react-native';

/** Of the grid's header, and of each row, with the rule below it. */
export function useRowHeight(): number {
  return Math.ceil(TOUCH_TARGET * Math.max(1, useWindowDimensions().fontScale) + StyleSheet.hairlineWidth);
}
