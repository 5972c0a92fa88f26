import type { PlanRow } from '@core/services/plans/layOutPlan';
import { useColors } from '@ui/theme/useColors';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

const LANE_WIDTH = 18;
/** Lanes draw closer together rather than leave the words less room. */
const MAX_LANES_WIDTH = 108;
const DOT_RADIUS = 5;
const MARGIN = DOT_RADIUS + 1;
/** Level with the operator's name. */
const DOT_Y = 19;

/** One row's slice of the tree: its dot, and the lines to its parent, to its inputs and past it. */
export function Branches({ row, lastLane }: { row: PlanRow; lastLane: number }) {
  const colors = useColors();
  const { operator, lane, parentLane, passingLanes, isCostliest } = row;
  const xOf = (at: number) => MARGIN + at * Math.min(LANE_WIDTH, MAX_LANES_WIDTH / lastLane);
  const x = xOf(lane);
  return (
    <View style={{ width: x + MARGIN }}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <G stroke={colors.outlineMuted} strokeWidth={2} fill="none">
          {passingLanes.map((passing) => (
            <Line key={passing} x1={xOf(passing)} x2={xOf(passing)} y1={0} y2="100%" />
          ))}
          {parentLane !== undefined && <Path d={`M${xOf(parentLane)} 0V${DOT_Y}H${x}`} />}
          {operator.inputs.length > 0 && <Line x1={x} x2={x} y1={DOT_Y} y2="100%" />}
        </G>
        <Circle cx={x} cy={DOT_Y} r={DOT_RADIUS} fill={isCostliest ? colors.warning : colors.accent} />
      </Svg>
    </View>
  );
}
