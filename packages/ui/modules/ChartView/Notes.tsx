import type { ChartNote } from '@core/chart/model';
import { Icon } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

/** What was done to the rows to draw them. A note without which the picture would mislead stands out. */
export function Notes({ notes }: { notes: ChartNote[] }) {
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map(({ text, badge }) => {
        const color = badge ? 'warning' : 'textMuted';
        return (
          <View key={text} style={styles.note}>
            <View style={styles.icon}>
              <Icon glyph={badge ? TriangleAlert : Info} color={color} size={14} />
            </View>
            <Text variant="caption" color={color} style={styles.text}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.xs },
  note: { flexDirection: 'row', gap: space.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
