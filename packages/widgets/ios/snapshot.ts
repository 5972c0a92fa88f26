// What the app group's storage holds for each entry of a slot's timeline. It is all that a widget draws, and no more.

/** The layout cannot import this, so it repeats the number, and the type holds it to that. */
export const SNAPSHOT_VERSION = 1;

/** The middle of a shape, from the middle of the widget, and its size. */
export interface Place {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A rounded rectangle, which also serves as a dot and, turned clockwise by `degrees`, as a segment of a line. */
export interface Block extends Place {
  kind: 'block';
  radius: number;
  degrees?: number;
  opacity?: number;
  ink: string;
}

export interface Words extends Place {
  kind: 'words';
  text: string;
  fontSize: number;
  weight: 'regular' | 'semibold';
  alignment: 'leading' | 'center' | 'trailing';
  ink: string;
}

export interface Ring extends Place {
  kind: 'ring';
  /** As a share of the radius. */
  hole: number;
  /** In percent of the whole. */
  slices: { start: number; percent: number; ink: string }[];
}

export type Shape = Block | Words | Ring;

export interface Picture {
  frame: Shape[];
  values: Shape[];
}

export type Family = 'systemSmall' | 'systemMedium' | 'systemLarge';

export interface Snapshot {
  version: typeof SNAPSHOT_VERSION;
  link: string;
  /** What VoiceOver says in place of the values. */
  summary: string;
  /** The colour of each ink, and of the `ground`. */
  palettes: Record<'light' | 'dark' | 'tinted', Record<string, string>>;
  /** By widget family. */
  pictures: Record<string, Picture>;
}

/** One string, because UserDefaults refuses a null anywhere inside a value. It is absent in iOS's placeholder. */
export interface SlotProps {
  json?: string;
}
