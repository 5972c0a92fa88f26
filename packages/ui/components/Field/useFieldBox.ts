import type { ColorName } from '@ui/theme/colors';
import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import type { ViewStyle } from 'react-native';

/** The filled box that text fields and selects share. */
export function useFieldBox(border: ColorName): ViewStyle {
  const colors = useColors();
  return {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors[border],
    backgroundColor: colors.field,
  };
}
