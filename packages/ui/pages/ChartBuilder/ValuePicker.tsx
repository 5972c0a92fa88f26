import {
  type ChartDesign,
  type ColumnChoice,
  type ColumnRef,
  canBeY,
  isSameColumn,
  MAX_SERIES,
  takesSeveralSeries,
} from '@core/chart/design';
import { Labelled } from '@ui/components/Field/Labelled';
import { Icon } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { space } from '@ui/theme/metrics';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tile } from './Tile';

interface Props {
  design: ChartDesign;
  columns: ColumnChoice[];
  onChange(ys: ColumnRef[]): void;
}

/** The y columns: several for a type that draws several series, and otherwise one. */
export function ValuePicker({ design, columns, onChange }: Props) {
  const { t } = useTranslation();
  const takesSeveral = takesSeveralSeries(design.type);
  const offered = columns.filter(canBeY);
  const drawn = design.ys
    .slice(0, takesSeveral ? MAX_SERIES : 1)
    .filter((y) => offered.some(({ ref }) => isSameColumn(ref, y)));
  const isFull = drawn.length === MAX_SERIES;

  function toggle(ref: ColumnRef) {
    if (!takesSeveral) return onChange([ref]);
    const others = drawn.filter((y) => !isSameColumn(y, ref));
    onChange(others.length < drawn.length ? others : [...drawn, ref]);
  }

  if (offered.length === 0) return null;
  return (
    <Labelled
      label={t(takesSeveral ? 'charts.builder.values' : 'charts.builder.value')}
      hint={isFull ? t('charts.builder.mostValues', { count: MAX_SERIES }) : undefined}
    >
      <View style={styles.tiles}>
        {offered.map(({ index, ref, label }) => {
          const chosen = drawn.some((y) => isSameColumn(y, ref));
          return (
            <Tile
              key={index}
              role={takesSeveral ? 'checkbox' : 'radio'}
              chosen={chosen}
              disabled={isFull && !chosen}
              onPress={() => toggle(ref)}
              style={styles.tile}
            >
              <Icon glyph={chosen ? CircleCheck : Circle} color={chosen ? 'accent' : 'textMuted'} size={16} />
              <Text variant="label" color={chosen ? 'accent' : 'text'} numberOfLines={2} style={styles.label}>
                {label}
              </Text>
            </Tile>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: { maxWidth: '100%', flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
