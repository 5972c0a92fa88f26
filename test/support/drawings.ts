import type { Box, Drawing, Mark, Position } from '@core/chart/marks';

const TOLERANCE = 0.01;

function boxesOf(mark: Mark): Box[] {
  const around = ({ x, y }: Position, reach: number) => ({
    x: x - reach,
    y: y - reach,
    width: 2 * reach,
    height: 2 * reach,
  });
  if (mark.kind === 'line') return mark.points.map((point) => around(point, mark.thickness / 2));
  if (mark.kind === 'area') return mark.points.map((point) => around(point, 0));
  return mark.kind === 'dot' || mark.kind === 'slice' ? [around(mark, mark.radius)] : [mark];
}

function overlap(a: Box, b: Box) {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return across > TOLERANCE && down > TOLERANCE;
}

export const labelsOf = ({ marks }: Drawing) => marks.filter((mark) => mark.kind === 'label');

/** Marks that reach past the drawing's edges, are inside out, or hold a NaN. */
export function strayMarks({ width, height, marks }: Drawing) {
  const margins = (box: Box) => [
    box.x,
    box.y,
    box.width,
    box.height,
    width - box.x - box.width,
    height - box.y - box.height,
  ];
  return marks.filter((mark) => !(Math.min(...boxesOf(mark).flatMap(margins)) >= -TOLERANCE));
}

export function collidingLabels(drawing: Drawing) {
  const labels = labelsOf(drawing);
  return labels.filter((label) => labels.some((other) => other !== label && overlap(label, other)));
}
