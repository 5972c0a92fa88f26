import { CHART_TYPES, type ChartType } from '@core/chart/design';
import { Icon } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { TYPE_ICONS } from '@ui/modules/ChartView/typeIcons';
import { space } from '@ui/theme/metrics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tile } from './Tile';

export function TypePicker({ value, onChange }: { value: ChartType; onChange(type: ChartType): void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('charts.builder.type')} style={styles.row}>
      {CHART_TYPES.map((type) => {
        const color = type === value ? 'accent' : 'textMuted';
        return (
          <Tile key={type} role="radio" chosen={type === value} onPress={() => onChange(type)} style={styles.tile}>
            <Icon glyph={TYPE_ICONS[type]} color={color} />
            <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {t(`charts.builder.types.${type}`)}
            </Text>
          </Tile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  tile: { flex: 1, gap: 2, paddingVertical: space.sm },
  label: { fontSize: 12 },
});
