import type { ChartPoint, ChartSeries } from './model';

export interface ChartColors {
  series: readonly string[];
  other: string;
  text: string;
  muted: string;
  grid: string;
  /** The zero line. */
  axis: string;
  warning: string;
}

/** A mark names its colour by role, so one layout serves both themes. */
export type Ink = ChartSeries['ink'] | 'text' | 'muted' | 'grid' | 'axis' | 'warning';

export function isSeriesInk(ink: Ink): ink is ChartSeries['ink'] {
  return typeof ink === 'number' || ink === 'other';
}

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
  opacity?: number;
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
  isBold?: boolean;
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

/** Where a point is drawn, or would be if it had a value. */
export interface Target extends Position {
  seriesIndex: number;
  ink: ChartSeries['ink'];
  point: ChartPoint;
  /** Where its bar begins. */
  foot?: Position;
}

export type Domain = [min: number, max: number];

/** A drawing, with what a screen needs to answer a touch. */
export interface ChartLayout extends Drawing {
  /** What the data may fill, inside the labels. */
  area: Box;
  /** The scales' positions at the area's edges. */
  xDomain: Domain;
  yDomain: Domain;
  /** Bars whose names do not fit beneath them lie on their side, with x running down. */
  isHorizontal: boolean;
  targets: Target[];
  /** How a touch finds its target. */
  touchBy: 'x' | 'y' | 'distance' | 'angle';
}
