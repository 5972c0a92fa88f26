import type { ColorName } from '@ui/theme/colors';
import { type TextVariant, textStyles } from '@ui/theme/typography';
import { useColors } from '@ui/theme/useColors';
import { Text as NativeText, type TextProps } from 'react-native';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props) {
  const colors = useColors();
  return <NativeText style={[textStyles[variant], { color: colors[color] }, style]} {...props} />;
}
