import type { ChartPoint } from '@core/chart/model';
import { ChartView } from '@ui/modules/ChartView';
import { useState } from 'react';
import { chartHeight } from './chartHeight';
import { Legend } from './Legend';
import { Readout } from './Readout';
import type { ShownSeries } from './useShownSeries';

/** A plot to read values from: by touch, and with a legend that turns series off. */
export function Explorer({ plot, shown, onToggle }: ShownSeries) {
  const [touched, setTouched] = useState<ChartPoint>();
  const touchedSeries = touched && shown.series.find(({ points }) => points.includes(touched));
  const point = touchedSeries && touched;
  return (
    <>
      <Readout plot={shown} series={touchedSeries} point={point} />
      <ChartView plot={shown} height={chartHeight(plot)} legend={false} touched={point} onTouch={setTouched} />
      {(plot.series.length > 1 || plot.type === 'pie') && (
        <Legend plot={plot} shown={shown} touched={point} onToggle={onToggle} />
      )}
    </>
  );
}
