import type { LineMark } from '@core/chart/marks';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { CLEAR_THEME } from './kitTheme';

/** What chart-kit leaves around a plot that has no labels. It cannot be set. */
const KIT_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };
const WASH = { fromOpacity: 0.24, toOpacity: 0.03 };

const noLabel = () => '';

interface Props {
  /** The stretches of one series between its gaps, from left to right. */
  runs: LineMark[];
  color: string;
  /** That of the whole drawing. */
  height: number;
  /** Where the wash under the line ends, if it has one. */
  washFloor?: number;
}

/** Sized so that one unit of the kit's scales is one point, which puts the line on the layout's own grid. */
export function SeriesLine({ runs, color, height, washFloor }: Props) {
  const zero = washFloor ?? height;
  const rows = runs.flatMap(({ points }) => [
    ...points.map(({ x, y }) => ({ x, y: zero - y })),
    { x: points[points.length - 1].x, y: null },
  ]);
  const left = rows[0].x - KIT_PADDING.left;
  const right = rows[rows.length - 1].x + KIT_PADDING.right;

  return (
    <View style={[styles.frame, { left }]}>
      <LineChart
        data={rows}
        xKey="x"
        series={[{ yKey: 'y', color, strokeWidth: runs[0].thickness }]}
        width={right - left}
        height={KIT_PADDING.top + height + KIT_PADDING.bottom}
        yDomain={[zero - height, zero]}
        area={washFloor !== undefined}
        areaFill={WASH}
        decimation={false}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        formatXLabel={noLabel}
        formatYLabel={noLabel}
        theme={CLEAR_THEME}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: -KIT_PADDING.top },
});
