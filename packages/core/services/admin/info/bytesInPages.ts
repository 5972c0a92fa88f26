import type { Fields } from '@core/services/catalog/readRecords';

const PAGE_BYTES = 8192;

export function bytesInPages(fields: Fields, column: string): number | undefined {
  const pages = fields.optionalNumber(column);
  return pages === undefined ? undefined : pages * PAGE_BYTES;
}
