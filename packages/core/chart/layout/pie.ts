import { cumsum } from 'd3-array';
import { formatShort } from '../formatNumber';
import type { Box, ChartLayout, Mark, SliceMark } from '../marks';
import type { ChartPlot } from '../model';
import { fitNames } from '../names';
import { onRing } from '../paths';
import { sharesOf } from '../plot';
import { fitText } from '../text';
import type { LayoutSettings } from './frame';
import { label, lineHeight, widest } from './labels';
import { SWATCH_ROOM, swatch } from './legend';

const HOLE = 0.6;
// In ems.
const GAP = 1.4;
const ROW = 1.7;
const SHORTEST_NAME = 3;
const NARROWEST_KEY = 6;

/** A ring, with a key beside or beneath it that gives each slice's name and share. */
export function layOutPie(plot: ChartPlot, settings: LayoutSettings): ChartLayout {
  const { width, height, fontSize } = settings;
  const { ring, key } = arrange(plot, settings);
  const radius = ring.width / 2;
  const centre = { x: ring.x + radius, y: ring.y + radius };
  const ends = cumsum(sharesOf(plot).map(({ fraction }) => fraction));
  const slices = plot.series.map(
    ({ ink }, at): SliceMark => ({
      kind: 'slice',
      ...centre,
      radius,
      innerRadius: HOLE * radius,
      start: ends[at - 1] ?? 0,
      end: ends[at],
      ink,
    }),
  );
  const targets = plot.series.map(({ ink, points }, seriesIndex) => {
    const { start, end, innerRadius } = slices[seriesIndex];
    return { ...onRing(centre, (radius + innerRadius) / 2, (start + end) / 2), seriesIndex, ink, point: points[0] };
  });
  const marks = [...slices.filter(({ start, end }) => end > start), ...(key ? keyMarks(plot, key, fontSize) : [])];
  return {
    width,
    height,
    marks,
    area: ring,
    xDomain: [0, 1],
    yDomain: [0, 1],
    isHorizontal: false,
    targets,
    touchBy: 'angle',
  };
}

/** Each slice's share. A negative slice shows its value too, since its size has no sign. */
function figuresOf(plot: ChartPlot): string[] {
  return sharesOf(plot).map(({ text }, at) => {
    const { exact } = plot.series[at].points[0];
    return exact?.startsWith('-') ? `${formatShort(exact, plot.format)} · ${text}` : text;
  });
}

function figureRoom(plot: ChartPlot, fontSize: number): number {
  return widest(figuresOf(plot), fontSize) + fontSize / 2;
}

function arrange(plot: ChartPlot, { width, height, fontSize, legend }: LayoutSettings): { ring: Box; key?: Box } {
  const { series } = plot;
  const square = (x: number, y: number, side: number) => ({ x, y, width: side, height: side });
  const gap = GAP * fontSize;
  const beside = Math.min(height, 0.45 * width);
  if (!legend || width - beside < NARROWEST_KEY * fontSize) {
    const side = Math.min(width, height);
    return { ring: square((width - side) / 2, (height - side) / 2, side) };
  }

  const nameWidth = Math.max(
    widest(
      series.map(({ name }) => name),
      fontSize,
    ),
    SHORTEST_NAME * fontSize,
  );
  const wanted = nameWidth + (SWATCH_ROOM + 1) * fontSize + figureRoom(plot, fontSize);
  const keyHeight = series.length * ROW * fontSize;
  const above = Math.min(width, height - keyHeight - gap);
  const fitsBeside = beside + gap + wanted <= width;
  if (!fitsBeside && above >= 0.7 * beside) {
    const keyWidth = Math.min(width, wanted);
    return {
      ring: square((width - above) / 2, 0, above),
      key: { x: (width - keyWidth) / 2, y: above + gap, width: keyWidth, height: keyHeight },
    };
  }

  const between = fitsBeside ? Math.min(2 * gap, width - beside - wanted) : Math.min(gap, width / 16);
  const keyWidth = Math.min(wanted, width - beside - between);
  const left = (width - beside - between - keyWidth) / 2;
  return {
    ring: square(left, (height - beside) / 2, beside),
    key: { x: left + beside + between, y: 0, width: keyWidth, height },
  };
}

/** When there are too few rows, the largest slices get them, and the last row counts the rest. */
function keyMarks(plot: ChartPlot, box: Box, fontSize: number): Mark[] {
  const figures = figuresOf(plot);
  const entries = sharesOf(plot).map(({ fraction }, at) => ({ ...plot.series[at], fraction, text: figures[at] }));
  const rows = Math.min(entries.length, Math.floor(box.height / lineHeight(fontSize)));
  if (rows === 0) return [];
  const largest = [...entries]
    .sort((a, b) => b.fraction - a.fraction)
    .slice(0, rows < entries.length ? rows - 1 : rows);
  const shown = entries.filter((entry) => largest.includes(entry));

  const rowHeight = Math.min(ROW * fontSize, box.height / rows);
  const middleOf = (row: number) => box.y + box.height / 2 + (row - (rows - 1) / 2) * rowHeight;
  const nameX = box.x + SWATCH_ROOM * fontSize;
  const right = box.x + box.width;
  const hasFigures = right - nameX - figureRoom(plot, fontSize) >= SHORTEST_NAME * fontSize;
  const nameWidth = right - nameX - (hasFigures ? figureRoom(plot, fontSize) : 0);

  const names = fitNames(
    shown.map(({ name }) => name),
    nameWidth,
    fontSize,
  );
  const marks = shown.flatMap(({ ink, text }, row): Mark[] => [
    swatch(ink, { x: box.x, y: middleOf(row) }, fontSize),
    label(names[row], { x: nameX, y: middleOf(row) }, 'start', fontSize),
    ...(hasFigures ? [label(text, { x: right, y: middleOf(row) }, 'end', fontSize, 'text')] : []),
  ]);
  if (shown.length === entries.length) return marks;
  const more = fitText(`+${entries.length - shown.length} more`, right - nameX, fontSize);
  return [...marks, label(more, { x: nameX, y: middleOf(rows - 1) }, 'start', fontSize)];
}
