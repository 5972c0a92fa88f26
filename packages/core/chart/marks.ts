import type { ChartSeries } from './model';

export interface ChartColors {
  series: readonly string[];
  other: string;
  text: string;
  muted: string;
  grid: string;
  /** The zero line. */
  axis: string;
}

/** A mark names its colour by role, so one layout serves both themes. */
export type Ink = ChartSeries['ink'] | 'text' | 'muted' | 'grid' | 'axis';

export function colorOf(ink: Ink, colors: ChartColors): string {
  return typeof ink === 'number' ? colors.series[ink] : colors[ink];
}

export interface Position {
  x: number;
  y: number;
}

/** Its position is its top left corner. */
export interface Box extends Position {
  width: number;
  height: number;
}

export interface RectMark extends Box {
  kind: 'rect';
  radius: number;
  ink: Ink;
}

/** Straight segments with round ends, through two or more points. */
export interface LineMark {
  kind: 'line';
  points: Position[];
  thickness: number;
  ink: Ink;
}

/** A faint wash under a line. It tells nothing, so a renderer without paths leaves it out. */
export interface AreaMark {
  kind: 'area';
  points: Position[];
  ink: Ink;
}

export interface DotMark extends Position {
  kind: 'dot';
  radius: number;
  opacity: number;
  ink: Ink;
}

/** Part of a ring around its position. `start` and `end` are shares of a turn, clockwise from the top. */
export interface SliceMark extends Position {
  kind: 'slice';
  radius: number;
  innerRadius: number;
  start: number;
  end: number;
  ink: Ink;
}

/** One line of text, centred in the height of a box that is wide enough for it. */
export interface LabelMark extends Box {
  kind: 'label';
  text: string;
  fontSize: number;
  align: 'start' | 'middle' | 'end';
  ink: Ink;
}

export type Mark = RectMark | LineMark | AreaMark | DotMark | SliceMark | LabelMark;

/** The marks are in painting order, and all lie inside the size. */
export interface Drawing {
  width: number;
  height: number;
  marks: Mark[];
}
