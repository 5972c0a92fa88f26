import { CORNER_RADIUS, columnLabels, FONT_SIZE, HEADER_HEIGHT, titleLabel } from '@core/diagram/boxes';
import { type Camera, toDiagram } from '@core/diagram/camera';
import { edgePath } from '@core/diagram/edgePath';
import { type Box, type Diagram, type Edge, overlap, type Size, stacked } from '@core/diagram/model';
import { fonts } from '@ui/theme/typography';
import { useColors } from '@ui/theme/useColors';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

/** Drawn beyond each side of the screen, for a pan to bring in. */
const SPARE = 160;
/** Further out no column can be read, and there would be thousands to draw. */
const COLUMNS_FROM_SCALE = 0.2;

/** At any zoom, since a line that thinned would vanish from a diagram that fits the screen. */
const LINE_WIDTH = 1;

interface Props {
  diagram: Diagram;
  size: Size;
  camera: Camera;
}

/** Only about as large as the screen, because Android draws an SVG into a bitmap of its size. */
export const Drawing = memo(function Drawing({ diagram, size, camera }: Props) {
  const { boxes, edges } = diagram;
  const { x, y, scale } = camera;
  const width = size.width + 2 * SPARE;
  const height = size.height + 2 * SPARE;
  const inSight = { ...toDiagram(camera, { x: -SPARE, y: -SPARE }), width: width / scale, height: height / scale };
  return (
    <Svg width={width} height={height} style={styles.svg}>
      <G transform={`translate(${x + SPARE} ${y + SPARE}) scale(${scale})`} strokeWidth={LINE_WIDTH / scale}>
        {edges.map((edge) => (
          <EdgeLine key={edge.id} edge={edge} from={boxes[edge.from.table]} to={boxes[edge.to.table]} />
        ))}
        {stacked(diagram)
          .filter((box) => overlap(box, inSight))
          .map((box) => (
            <TableBox key={box.id} box={box} showsColumns={scale >= COLUMNS_FROM_SCALE} />
          ))}
      </G>
    </Svg>
  );
});

const EdgeLine = memo(function EdgeLine({ edge, from, to }: { edge: Edge; from: Box; to: Box }) {
  return <Path d={edgePath(edge, from, to)} fill="none" stroke={useColors().textMuted} />;
});

const TableBox = memo(function TableBox({ box, showsColumns }: { box: Box; showsColumns: boolean }) {
  const colors = useColors();
  const frame = { width: box.width, rx: CORNER_RADIUS, stroke: colors.outlineMuted };
  const labels = [titleLabel(box), ...(showsColumns ? columnLabels(box) : [])];
  return (
    <G transform={`translate(${box.x} ${box.y})`} fontFamily={fonts.mono} fontSize={FONT_SIZE}>
      <Rect {...frame} height={box.height} fill={colors.surface} />
      <Rect {...frame} height={HEADER_HEIGHT} fill={colors.accentSoft} />
      {labels.map(({ x, y, color, anchor, text }) => (
        <Text key={`${x} ${y}`} x={x} y={y} fill={colors[color]} textAnchor={anchor}>
          {text}
        </Text>
      ))}
    </G>
  );
});

const styles = StyleSheet.create({
  svg: { position: 'absolute', left: -SPARE, top: -SPARE },
});
