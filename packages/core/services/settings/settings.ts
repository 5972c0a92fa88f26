import { z } from 'zod';

const MAX_ROW_LIMIT = 100_000;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

const ROW_LIMIT_RULE = 'Enter a whole number from 1 to 100,000.';

export const rowLimitSchema = z.int(ROW_LIMIT_RULE).min(1, ROW_LIMIT_RULE).max(MAX_ROW_LIMIT, ROW_LIMIT_RULE);

export const settingsSchema = z.object({
  id: z.literal('app'),
  rowLimit: rowLimitSchema,
  appearance: z.enum(APPEARANCES),
  allowsMapTiles: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { id: 'app', rowLimit: 1000, appearance: 'system', allowsMapTiles: false };
