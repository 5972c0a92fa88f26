import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const WIDTHS = ['62%', '44%', '71%', '52%', '38%'] as const;

/** The outline of a list that is still loading. */
export function Skeleton() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.bar, { width, backgroundColor: colors.pressed }]} />
          <View style={[styles.bar, styles.detail, { backgroundColor: colors.field }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: { gap: space.sm, padding: space.lg },
  bar: { height: 14, borderRadius: space.xs },
  detail: { width: '84%', height: 10 },
});
