import { z } from 'zod';
import { CHART_TYPES, numberFormatSchema } from './design';

/** As JSON in UTF-8, which leaves room for the rest of a 100 KB cache record. */
export const MAX_MODEL_BYTES = 90_000;

/** More than these fold into Other. Each name needs a row; numbers need little room. */
export const MAX_NAMED_BARS = 16;
export const MAX_NUMBERED_BARS = 60;

/** An Other that is more than this many times the largest named part would flatten the named ones. */
export const MAX_OTHER_RATIO = 2;

const pointSchema = z.object({
  /** Where it is on the x scale. */
  x: z.number(),
  /** Its x in full, such as `1 Feb 2026` or `Oslo`. */
  label: z.string(),
  /** Where it is on the y scale; never for showing. Null is a gap. */
  y: z.number().nullable(),
  /** Every digit of its value. */
  exact: z.string().nullable(),
});

const seriesSchema = z.object({
  name: z.string(),
  /** A place in the palette, or the grey of what was folded. No two series of a chart share one. */
  ink: z.union([z.int().min(0), z.literal('other')]),
  /** In order of x. A series has no point where it had no row. */
  points: z.array(pointSchema),
});

const scaleSchema = z.object({
  name: z.string(),
  min: z.number(),
  max: z.number(),
  /** The exact number at position 0. It is not 0 where values differ only in digits that a `number` could lose. */
  origin: z.string(),
});

/** Categories count from 0. Dates and times are milliseconds on a clock that has no zone. */
const X_KINDS = ['category', 'number', 'date', 'dateTime', 'time'] as const;

const noteSchema = z.object({
  kind: z.enum([
    'truncated',
    'incomplete',
    'summed',
    'folded',
    'thinned',
    'leftOut',
    'offsets',
    'origin',
    'negative',
    'hidden',
  ]),
  text: z.string(),
  /** A word or two for a widget, on the notes without which the picture would mislead. */
  badge: z.string().optional(),
});

const changeSchema = z.object({
  direction: z.enum(['up', 'down', 'flat']),
  /** Signed, such as `+1,204.5`, or `−1.2 pp` between percentages. */
  text: z.string(),
  /** Such as `+12.5%`. There is none from zero, across zero or between percentages. */
  percent: z.string().optional(),
  /** The label of the point that it is measured from. */
  since: z.string(),
});

const headlineSchema = z.object({
  /** Says what the value is: `1 Feb 2026`, `Oslo · 1 Feb 2026`, `Total` or `Highest · Oslo`. */
  label: z.string(),
  /** In the chart's number format, or `NULL`. */
  text: z.string(),
  /** Abbreviated, for where `text` does not fit. */
  short: z.string(),
  change: changeSchema.optional(),
  /** Where a latest value is on the x scale. */
  at: z.number().optional(),
});

const plotSchema = z.object({
  kind: z.literal('plot'),
  type: z.enum(CHART_TYPES),
  stacked: z.boolean(),
  format: numberFormatSchema,
  x: scaleSchema.extend({
    kind: z.enum(X_KINDS),
    /** Its last place is the latest, as with dates and unlike with cities. */
    hasLatest: z.boolean(),
    /** Where the bar of folded categories is. */
    otherAt: z.number().optional(),
  }),
  y: scaleSchema,
  /** In a pie, each slice is a series of one point. */
  series: z.array(seriesSchema),
  headline: headlineSchema,
  notes: z.array(noteSchema),
  /** What a screen reader says. */
  summary: z.string(),
});

const stateSchema = z.object({
  kind: z.literal('state'),
  reason: z.enum(['noColumn', 'columnGone', 'empty', 'allNull', 'unusable', 'mixedSigns', 'allZero']),
  message: z.string(),
  hint: z.string(),
  /** A type that can draw this data. */
  offer: z.enum(CHART_TYPES).optional(),
  notes: z.array(noteSchema),
  summary: z.string(),
});

export const chartModelSchema = z.discriminatedUnion('kind', [plotSchema, stateSchema]);

export type ChartPoint = z.infer<typeof pointSchema>;
export type ChartSeries = z.infer<typeof seriesSchema>;
export type ChartNote = z.infer<typeof noteSchema>;
export type ChartChange = z.infer<typeof changeSchema>;
export type ChartHeadline = z.infer<typeof headlineSchema>;
export type ChartPlot = z.infer<typeof plotSchema>;
/** Words in place of a picture. */
export type ChartState = z.infer<typeof stateSchema>;
export type ChartModel = ChartPlot | ChartState;
export type XKind = (typeof X_KINDS)[number];
