import { headlineOf } from './build/headline';
import { summaryOf } from './build/summary';
import type { Track } from './build/track';
import { notes } from './build/words';
import type { ChartPlot, ChartSeries } from './model';
import { valueRange } from './plot';

/** The plot without the series that the legend has turned off. Its scale, headline and summary are those of the rest. */
export function withoutSeries(plot: ChartPlot, hiddenInks: ChartSeries['ink'][]): ChartPlot {
  const series = plot.series.filter(({ ink }) => !hiddenInks.includes(ink));
  const hidden = plot.series.filter(({ ink }) => hiddenInks.includes(ink));
  if (series.length === 0 || hidden.length === 0) return plot;

  const shown = {
    ...plot,
    series,
    y: { ...plot.y, ...valueRange({ ...plot, series }) },
    notes: [...plot.notes, notes.hidden(hidden.map(({ name }) => name))],
    headline: headlineOf({
      ...plot,
      axis: { ...plot.x, label: ({ cell }) => String(cell ?? 'NULL') },
      tracks: series.map(trackOf),
      hasX: true,
      hasLatest: plot.x.hasLatest,
      isPartial: plot.notes.some(({ kind }) => kind === 'truncated' || kind === 'incomplete'),
      hasHidden: true,
    }),
  };
  return { ...shown, summary: summaryOf(shown) };
}

/** A point's label stands in for its cell. Only a real NULL is labelled so: that text would be in quotes. */
function trackOf({ name, ink, points }: ChartSeries): Track {
  return {
    name,
    ink,
    samples: points.map(({ label, ...point }) => ({ ...point, cell: label === 'NULL' ? null : label })),
  };
}
