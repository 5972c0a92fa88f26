import type { ChartModel, ChartPlot, ChartSeries } from '@core/chart/model';
import { withoutSeries } from '@core/chart/withoutSeries';
import { useMemo, useState } from 'react';

export interface ShownSeries {
  plot: ChartPlot;
  /** The plot without the series that are turned off. */
  shown: ChartPlot;
  onToggle(series: ChartSeries): void;
}

/** What the legend has left on, for a model that is a plot. */
export function useShownSeries(model?: ChartModel): ShownSeries | undefined {
  const [hidden, setHidden] = useState<ChartSeries[]>([]);

  return useMemo(() => {
    if (model?.kind !== 'plot') return undefined;
    // A refresh can give a colour to another series, so both name and colour must still match.
    const gone = hidden.filter(({ name, ink }) => model.series.some((now) => now.name === name && now.ink === ink));
    const shown = withoutSeries(
      model,
      gone.map(({ ink }) => ink),
    );

    const onToggle = (series: ChartSeries) => {
      const others = model.series.filter((other) => other !== series && !shown.series.includes(other));
      setHidden(shown.series.includes(series) ? [...others, series] : others);
    };
    return { plot: model, shown, onToggle };
  }, [model, hidden]);
}
