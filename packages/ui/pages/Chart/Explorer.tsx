import type { ChartPlot, ChartPoint, ChartSeries } from '@core/chart/model';
import { withoutSeries } from '@core/chart/plot';
import { Text } from '@ui/components/Text';
import { ChartView } from '@ui/modules/ChartView';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chartHeight } from './chartHeight';
import { Legend } from './Legend';
import { Readout } from './Readout';

/** A plot to read values from: by touch, and with a legend that turns series off. */
export function Explorer({ plot }: { plot: ChartPlot }) {
  const { t } = useTranslation();
  const [touched, setTouched] = useState<ChartPoint>();
  const [hidden, setHidden] = useState<ChartSeries[]>([]);

  // A refresh can give a colour to another series, so both name and colour must still match.
  const shown = useMemo(() => {
    const gone = hidden.filter(({ name, ink }) =>
      plot.series.some((series) => series.name === name && series.ink === ink),
    );
    const inks = gone.map(({ ink }) => ink);
    return inks.length > 0 && inks.length < plot.series.length ? withoutSeries(plot, inks) : plot;
  }, [plot, hidden]);

  function toggle(series: ChartSeries) {
    const others = plot.series.filter((other) => other !== series && !shown.series.includes(other));
    setHidden(shown.series.includes(series) ? [...others, series] : others);
  }

  const touchedSeries = touched && shown.series.find(({ points }) => points.includes(touched));
  const point = touchedSeries && touched;
  return (
    <>
      <Readout plot={shown} series={touchedSeries} point={point} />
      <ChartView plot={shown} height={chartHeight(plot)} legend={false} touched={point} onTouch={setTouched} />
      {(plot.series.length > 1 || plot.type === 'pie') && (
        <Legend plot={plot} shown={shown} touched={point} onToggle={toggle} />
      )}
      {shown !== plot && (
        <Text variant="caption" color="warning">
          {t(plot.type === 'pie' ? 'charts.slicesHidden' : 'charts.seriesHidden')}
        </Text>
      )}
    </>
  );
}
