import { TOUCH_TARGET } from '@ui/theme/metrics';
import { useWindowDimensions } from 'react-native';

/** Of the grid's header, and of each row. */
export function useRowHeight(): number {
  return Math.ceil(TOUCH_TARGET * Math.max(1, useWindowDimensions().fontScale));
}
