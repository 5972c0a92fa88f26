import { formatExact } from '@core/chart/formatNumber';
import type { ChartPlot, ChartPoint, ChartSeries } from '@core/chart/model';
import { sharesOf } from '@core/chart/plot';
import { Text } from '@ui/components/Text';
import { Figure } from '@ui/modules/ChartView/Figure';
import { Headline } from '@ui/modules/ChartView/Headline';
import { space } from '@ui/theme/metrics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swatch } from './Swatch';

interface Props {
  plot: ChartPlot;
  series?: ChartSeries;
  point?: ChartPoint;
}

/** The headline, or the touched value in full. It is above the chart, clear of the finger, and keeps its three lines. */
export function Readout({ plot, series, point }: Props) {
  const { t } = useTranslation();
  const { type, headline, x, y, format } = plot;
  const fontSize = type === 'number' ? 44 : 30;

  if (series && point) {
    const isPie = type === 'pie';
    const place = x.kind === 'number' ? `${x.name} ${point.label}` : point.label;
    return (
      <Figure label={isPie ? series.name : place} value={formatExact(point.exact, format)} fontSize={fontSize}>
        <Caption series={series} text={isPie ? sharesOf(plot)[plot.series.indexOf(series)].text : series.name} />
      </Figure>
    );
  }
  if (headline.change || headline.label === y.name) return <Headline headline={headline} fontSize={fontSize} />;
  return (
    <Figure label={headline.label} value={headline.text} fontSize={fontSize}>
      <Caption text={type === 'number' ? y.name : t('charts.yByX', { x: x.name, y: y.name })} />
    </Figure>
  );
}

function Caption({ series, text }: { series?: ChartSeries; text: string }) {
  return (
    <View style={styles.caption}>
      {series && <Swatch ink={series.ink} />}
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 1.5 },
  text: { flex: 1, textAlign: 'left' },
});
