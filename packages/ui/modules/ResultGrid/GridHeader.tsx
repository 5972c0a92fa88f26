import { formatSqlType } from '@core/ports/sqlType';
import { Icon } from '@ui/components/Icon';
import { shortenName } from '@ui/components/shortenName';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme/useColors';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { MAX_HEADING_CHARACTERS, type PlacedColumn } from './columnLayout';
import { type GridFrame, gridStyles } from './gridFrame';

const SORT_MARKS = { ascending: ArrowUp, descending: ArrowDown };

export interface GridSort {
  columnIndex: number;
  direction: keyof typeof SORT_MARKS;
}

interface Props {
  frame: GridFrame;
  sort?: GridSort;
  onPress?(columnIndex: number): void;
}

export function GridHeader(props: Props) {
  const colors = useColors();
  const { columns, gutterWidth, rowHeight, pinned } = props.frame;
  const ground = { backgroundColor: colors.field, borderColor: colors.divider };
  return (
    <View style={[gridStyles.row, ground, { height: rowHeight }]}>
      <Animated.View style={[gridStyles.gutter, ground, { width: gutterWidth }, pinned]} />
      {columns.map((placed) => (
        <Heading key={placed.index} placed={placed} {...props} />
      ))}
    </View>
  );
}

function Heading({ placed, frame, sort, onPress }: Props & { placed: PlacedColumn }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { column, index, left, width, alignRight } = placed;
  const name = column.name || t('grid.noName');
  const direction = sort?.columnIndex === index ? sort.direction : undefined;
  const style = [gridStyles.cell, { left: frame.gutterWidth + left, width, borderColor: colors.divider }];
  const words = (
    <>
      <View style={[styles.name, alignRight && styles.toTheRight]}>
        <Text variant="mono" color={column.name ? 'accent' : 'textMuted'} numberOfLines={1} style={styles.shrink}>
          {shortenName(name, MAX_HEADING_CHARACTERS)}
        </Text>
        {direction && <Icon glyph={SORT_MARKS[direction]} color="accent" size={14} />}
      </View>
      <Text
        variant="mono"
        color="textMuted"
        numberOfLines={1}
        style={[gridStyles.small, alignRight && gridStyles.right]}
      >
        {formatSqlType(column.type)}
      </Text>
    </>
  );

  if (!onPress) return <View style={style}>{words}</View>;
  return (
    <Touchable
      aria-label={t(`grid.sort.${direction ?? 'none'}`, { name })}
      onPress={() => onPress(index)}
      style={style}
    >
      {words}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  toTheRight: { justifyContent: 'flex-end' },
  shrink: { flexShrink: 1 },
});
