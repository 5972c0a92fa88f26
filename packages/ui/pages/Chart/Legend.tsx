import { formatExact } from '@core/chart/formatNumber';
import type { ChartPoint, ChartSeries } from '@core/chart/model';
import { sharesOf } from '@core/chart/plot';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Swatch } from './Swatch';
import type { ShownSeries } from './useShownSeries';

interface Props extends ShownSeries {
  touched?: ChartPoint;
}

/** A row for each series, with its touched or latest value. The last one that shows cannot be turned off. */
export function Legend({ plot, shown, touched, onToggle }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const shares = plot.type === 'pie' ? sharesOf(shown) : [];

  function valueText({ points }: ChartSeries): string | undefined {
    const point = points.find(isRead);
    return point && formatExact(point.exact, plot.format);
  }

  function isRead(point: ChartPoint): boolean {
    if (plot.type === 'pie') return true;
    return plot.type === 'scatter' ? point === touched : point.x === (touched?.x ?? shown.headline.at);
  }

  return (
    <View style={[styles.legend, { borderColor: colors.divider }]}>
      {plot.series.map((series) => {
        const place = shown.series.indexOf(series);
        const isShown = place >= 0;
        return (
          <Touchable
            key={series.ink}
            role="checkbox"
            aria-checked={isShown}
            disabled={isShown && shown.series.length === 1}
            onPress={() => onToggle(series)}
            style={[styles.row, { borderColor: colors.divider }]}
          >
            <Swatch ink={series.ink} hollow={!isShown} />
            <Text variant="caption" color={isShown ? 'text' : 'textMuted'} style={styles.name}>
              {series.name}
            </Text>
            <Text variant={isShown ? 'label' : 'caption'} color={isShown ? 'text' : 'textMuted'} style={styles.value}>
              {isShown ? valueText(series) : t('charts.hidden')}
            </Text>
            {shares[place] && (
              <Text variant="caption" color="textMuted" style={styles.share}>
                {shares[place].text}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { marginHorizontal: -space.lg, borderBottomWidth: StyleSheet.hairlineWidth },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  name: { flex: 1, textAlign: 'left' },
  value: { maxWidth: '55%', textAlign: 'right' },
  share: { minWidth: 40, textAlign: 'right' },
});
