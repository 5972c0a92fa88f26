import { layOutChart } from '@core/chart/layOutChart';
import type { ChartPlot, ChartPoint } from '@core/chart/model';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Cursor } from './drawing/Cursor';
import { Drawing } from './drawing/Drawing';
import { Touchpad } from './drawing/Touchpad';
import { useWidth } from './useWidth';

const FONT_SIZE = 11;
/** Larger labels would leave the data no room. The readout and the table follow the phone's text size in full. */
const MAX_FONT_SCALE = 1.4;

interface Props {
  plot: ChartPlot;
  height: number;
  /** Off where the screen has a legend of its own. */
  legend?: boolean;
  maxShapes?: number;
  touched?: ChartPoint;
  /** With it, the chart answers touches. */
  onTouch?(point: ChartPoint | undefined): void;
}

/** A plot, as wide as its parent, on a ground of the `surface` colour. Every position comes from the core's layout. */
export function ChartView({ plot, height, legend, maxShapes, touched, onTouch }: Props) {
  const { width, onLayout } = useWidth();
  const fontSize = FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const layout = useMemo(
    () => (width ? layOutChart(plot, { width, height, fontSize, legend, maxShapes }) : undefined),
    [plot, width, height, fontSize, legend, maxShapes],
  );
  const target = layout?.targets.find(({ point }) => point === touched);
  const isPie = plot.type === 'pie';

  // One value has no trend to draw.
  if (plot.type === 'number' && plot.series[0].points.length < 2) return null;
  return (
    <View accessible role="img" aria-label={plot.summary} onLayout={onLayout} style={{ height }}>
      {layout && <Drawing layout={layout} touchedSlice={isPie ? target?.ink : undefined} />}
      {layout && target && !isPie && <Cursor type={plot.type} layout={layout} target={target} />}
      {layout && onTouch && <Touchpad layout={layout} touched={touched} onTouch={onTouch} />}
    </View>
  );
}
