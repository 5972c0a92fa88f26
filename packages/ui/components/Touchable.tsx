import { useColors } from '@ui/theme/useColors';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button of any shape that darkens while pressed. */
export function Touchable({ style, ...props }: Props) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.pressed }]}
      {...props}
    />
  );
}
