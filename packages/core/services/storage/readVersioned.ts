import type { z } from 'zod';

/** Reads JSON that another device wrote, which may run a later release. */
export function readVersioned<Content>(
  text: string,
  version: number,
  schema: z.ZodType<Content>,
): Content | 'newer' | 'damaged' {
  try {
    // Trimming also drops a byte-order mark.
    const json = JSON.parse(text.trim());
    return json.version > version ? 'newer' : schema.parse(json);
  } catch {
    return 'damaged';
  }
}
