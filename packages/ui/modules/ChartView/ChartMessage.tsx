import { Button, type ButtonProps } from '@ui/components/Button';
import { Icon } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

interface Props {
  /** That of the picture whose place it takes. Long words make it taller. */
  height: number;
  message: string;
  hint?: string;
  busy?: boolean;
  failed?: boolean;
  action?: ButtonProps;
}

/** Words in the place of a picture. */
export function ChartMessage({ height, message, hint, busy, failed, action }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.box, { minHeight: height, backgroundColor: colors.background }]}>
      {busy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {failed && <Icon glyph={CircleAlert} color="danger" />}
      <View style={styles.words}>
        <Text variant="label" style={styles.centred}>
          {message}
        </Text>
        {hint ? (
          <Text variant="caption" color="textMuted" style={styles.centred}>
            {hint}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.control,
  },
  words: { alignSelf: 'stretch', gap: space.xs },
  centred: { textAlign: 'center' },
});
