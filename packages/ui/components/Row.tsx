import type { ColorName } from '@ui/theme/colors';
import { space } from '@ui/theme/metrics';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

interface Props {
  title: string;
  detail?: string;
  /** Short text at the right. */
  value?: string;
  icon?: Glyph;
  color?: ColorName;
  /** Before the title, in place of an icon. */
  leading?: ReactNode;
  /** A control of its own at the right, in place of the chevron. Null leaves the place empty. */
  trailing?: ReactNode;
  /** For a row that is one of several choices. The chosen one ends in a tick, and none in a chevron. */
  chosen?: boolean;
  /** Below the title and the detail. */
  children?: ReactNode;
  onPress?(): void;
}

/** A line of a list. It reaches the screen's edges and brings its own margins. */
export function Row({ title, detail, value, icon, color, leading, trailing, chosen, children, onPress }: Props) {
  const press = useSinglePress(onPress);
  const content = (
    <>
      {icon ? <Icon glyph={icon} color={color ?? 'textMuted'} /> : leading}
      <View style={styles.words}>
        <Text color={color} numberOfLines={4}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text color="textMuted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {chosen && <Icon glyph={Check} color="accent" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...press} aria-selected={chosen} style={styles.content}>
          {content}
          {trailing === undefined && chosen === undefined && <Icon glyph={ChevronRight} color="textMuted" size={18} />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '55%', textAlign: 'right' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
});
