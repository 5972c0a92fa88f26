import { buildModel, type ChartInput } from '@core/chart/buildModel';
import { chartModelSchema } from '@core/chart/model';
import { hasCode } from '@core/ports/errors';
import type { KeyValueStore } from '@core/ports/keyValueStore';
import type { SqlRow } from '@core/ports/sqlClient';
import { isSqlTypeName, type SqlTypeName } from '@core/ports/sqlType';
import { WatchedValue } from '@core/ports/watched';
import type { ResultSet } from '@core/results/resultSet';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { digestOf } from '../storage/digestOf';
import { type HoldsUnreadable, RecordStore } from '../storage/RecordStore';
import { type Chart, type ChartFailure, chartFailureSchema } from './chart';

/** Leaves room for a failure in a record of 100 KB. */
const MAX_DATA_BYTES = 94_000;
/** Rows are kept only as a convenience, so they get a small part of the phone's storage. */
const MAX_KEPT_CHARACTERS = 20_000;

const sqlTypeSchema = z.object({
  name: z.custom<SqlTypeName>((name) => typeof name === 'string' && isSqlTypeName(name)),
  length: z.union([z.number(), z.literal('max')]).optional(),
  precision: z.number().optional(),
  scale: z.number().optional(),
});

const dataSchema = z.object({
  /** The digest of the design that the model was made with. */
  design: z.string(),
  model: chartModelSchema,
  fetchedAt: z.iso.datetime(),
  columns: z.array(z.object({ name: z.string(), type: sqlTypeSchema })).optional(),
  rows: z.array(z.array(z.string().nullable())).optional(),
});

const entrySchema = z.object({
  id: z.string(),
  origin: z.string(),
  data: dataSchema.optional(),
  failure: chartFailureSchema.optional(),
});

type Data = z.infer<typeof dataSchema>;
type Entry = z.infer<typeof entrySchema>;
type Key = Pick<Chart, 'id' | 'origin' | 'design'>;

/** What each chart last fetched. It gives out nothing that came from another query, server or design. */
export class ChartCache {
  readonly revision = new WatchedValue(0);
  readonly unreadable: HoldsUnreadable;
  private readonly store: RecordStore<Entry>;
  /** Models are large, so each is read from storage once. */
  private readonly entries = new Map<string, Entry | undefined>();

  constructor(storage: KeyValueStore) {
    this.store = new RecordStore(storage, { name: 'chartCache', version: 1, schema: entrySchema });
    this.unreadable = this.store;
  }

  async read(chart: Key): Promise<Pick<Chart, 'data' | 'columns' | 'failure'>> {
    const { data, failure } = await this.entryOf(chart);
    const isCurrent = data?.design === digestOf(chart.design);
    return {
      data: isCurrent ? { model: data.model, fetchedAt: data.fetchedAt } : undefined,
      columns: data?.columns,
      failure,
    };
  }

  /** The rows themselves, if they were few enough to keep. */
  async readRows(chart: Key): Promise<{ set: ResultSet; fetchedAt: string } | undefined> {
    const { data } = await this.entryOf(chart);
    if (!data?.columns || !data.rows) return undefined;
    return { set: { columns: data.columns, rows: data.rows, truncated: false }, fetchedAt: data.fetchedAt };
  }

  /** A failure that is later than these rows stays. */
  async keepRows(chart: Key, set: ChartInput, fetchedAt: string): Promise<void> {
    const entry = await this.entryOf(chart);
    const bare = { design: digestOf(chart.design), model: buildModel(chart.design, set), fetchedAt };
    const withColumns = { ...bare, columns: set.columns };
    const keepsRows = !set.truncated && !set.incomplete && areSmall(set.rows);
    const withRows = { ...withColumns, rows: keepsRows ? set.rows : undefined };
    const failure = entry.failure && entry.failure.at > fetchedAt ? entry.failure : undefined;
    await this.write({ ...entry, data: [withRows, withColumns].find(fits) ?? bare, failure });
  }

  /** Word of a possible write is not pushed out by a refresh that never began. */
  async keepFailure(chart: Key, failure: ChartFailure): Promise<void> {
    const entry = await this.entryOf(chart);
    if (entry.failure?.mayHaveWritten && !failure.wasCostly) return;
    await this.write({ ...entry, failure });
  }

  async copy(chart: Key, id: string): Promise<void> {
    await this.write({ ...(await this.entryOf(chart)), id });
  }

  async remove(id: string): Promise<void> {
    this.entries.delete(id);
    await this.store.remove(id);
  }

  private async entryOf({ id, origin }: Key): Promise<Entry> {
    if (!this.entries.has(id)) await this.load(id);
    const entry = this.entries.get(id);
    return entry?.origin === origin ? entry : { id, origin };
  }

  private async load(id: string): Promise<void> {
    try {
      const entry = await this.store.find(id);
      // A write may have overtaken this read.
      if (!this.entries.has(id)) this.entries.set(id, entry);
    } catch (error) {
      if (!hasCode(error, 'damaged')) throw error;
    }
  }

  /** The entry shows even if the phone cannot store it. */
  private async write(entry: Entry): Promise<void> {
    this.entries.set(entry.id, entry);
    this.revision.set(this.revision.current() + 1);
    await this.store.put(entry);
  }
}

function fits(data: Data): boolean {
  return utf8ToBytes(JSON.stringify(data)).length <= MAX_DATA_BYTES;
}

function areSmall(rows: SqlRow[]): rows is (string | null)[][] {
  let characters = 0;
  return rows.every((row) =>
    row.every((value) => {
      characters += 1 + (value?.length ?? 0);
      return characters <= MAX_KEPT_CHARACTERS && !(value instanceof Uint8Array);
    }),
  );
}
