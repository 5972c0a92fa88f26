import type { ColorName } from '@ui/theme/colors';
import { useColors } from '@ui/theme/useColors';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle every icon. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Drawing, color = 'text', size = 20 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} />
    </View>
  );
}
