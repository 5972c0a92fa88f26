import { type Tone, tones } from '@ui/theme/colors';
import { radius, space, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { neutral: Info, info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface Props {
  tone: Tone;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, title, message, action }: Props) {
  const colors = useColors();
  const { ink, ground } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <Icon glyph={ICONS[tone]} color={ink} size={18} />
      <View style={styles.words}>
        {title ? <Text variant="label">{title}</Text> : null}
        {message ? <Text variant="caption">{message}</Text> : null}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={ink}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginLeft: -space.sm,
    marginBottom: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
