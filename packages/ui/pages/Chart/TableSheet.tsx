import type { ChartPlot } from '@core/chart/model';
import { textWidth } from '@core/chart/text';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { Notes } from '@ui/modules/ChartView/Notes';
import { space } from '@ui/theme/metrics';
import { textStyles } from '@ui/theme/typography';
import { useColors } from '@ui/theme/useColors';
import { greatest, sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { tableRows } from './tableRows';

/** In ems. A longer name wraps; a value never does. */
const WIDEST_NAME = 12;
const MONO_CHARACTER = 0.61;

/** The values that are drawn, in full. The notes say how they differ from the query's rows. */
export function TableSheet({ plot }: { plot: ChartPlot }) {
  const { t } = useTranslation();
  const em = textStyles.mono.fontSize * useWindowDimensions().fontScale;
  const screen = useSafeAreaFrame();
  const names = plot.type === 'pie' ? [plot.y.name, t('charts.table.share')] : plot.series.map(({ name }) => name);
  const headings = [plot.x.name, ...names];
  const rows = tableRows(plot);

  const widths = headings.map((heading, column) => {
    const nameWidth = (name: string) => Math.min(textWidth(name, 1), WIDEST_NAME);
    const longest = greatest(rows, (row) => row[column].length)?.[column] ?? '';
    const cellWidth = column === 0 ? nameWidth(longest) : longest.length * MONO_CHARACTER;
    return Math.ceil(Math.max(nameWidth(heading), cellWidth) * em) + space.xs;
  });

  const tableWidth = sum(widths) + (widths.length - 1) * space.md + 2 * space.lg;

  return (
    <Sheet tall title={t('charts.table.title')}>
      <Block>
        {plot.notes.some(({ kind }) => kind === 'thinned') && (
          <Banner tone="warning" title={t('charts.table.thinned')} message={t('charts.table.thinnedHint')} />
        )}
        <Notes notes={plot.notes} />
        {tableWidth > screen.width && (
          <Text variant="caption" color="textMuted">
            {t('charts.table.scroll')}
          </Text>
        )}
      </Block>
      <ScrollView horizontal persistentScrollbar bounces={false} contentContainerStyle={styles.table}>
        <FlatList
          data={rows}
          renderItem={({ item }) => <TableRow cells={item} widths={widths} />}
          ListHeaderComponent={<TableRow isHeading cells={headings} widths={widths} />}
          stickyHeaderIndices={[0]}
          initialNumToRender={20}
        />
      </ScrollView>
    </Sheet>
  );
}

function TableRow({ cells, widths, isHeading }: { cells: string[]; widths: number[]; isHeading?: boolean }) {
  const colors = useColors();
  const [name, ...values] = cells.map((text, column) => ({ text, column, width: widths[column] }));
  const paint = { borderColor: colors.divider, backgroundColor: isHeading ? colors.field : colors.surface };
  return (
    <View accessible role="row" style={[styles.row, paint]}>
      <Text variant={isHeading ? 'label' : 'caption'} style={[styles.name, { width: name.width }]}>
        {name.text}
      </Text>
      {values.map(({ text, column, width }) => (
        <Text key={column} variant={isHeading ? 'label' : 'mono'} style={[styles.value, { width }]}>
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  name: { flexGrow: 1, textAlign: 'left' },
  value: { textAlign: 'right' },
});
