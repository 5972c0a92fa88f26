import { buildModel } from '@core/chart/buildModel';
import { CHART_ROW_LIMIT, CHART_TYPES, columnChoices, DEFAULT_DESIGN, MAX_SERIES } from '@core/chart/design';
import { toSvg } from '@core/chart/toSvg';
import { familyOf } from '@core/ports/sqlType';
import { parseSqlType } from '@core/ports/values/parseSqlType';
import { USUAL_SIZES } from '@core/services/widgets/face/face';
import { layOutPlotAlone } from '@core/services/widgets/face/layOutFace';
import { lightChartColors } from '@ui/theme/chartColors';
import { z } from 'zod';
import type { Command } from './command';
import { readJsonFile } from './readJsonFile';

const columnSchema = z.object({ name: z.string(), sqlType: z.string() }).transform(({ name, sqlType }, context) => {
  const type = parseSqlType(sqlType);
  if (type) return { name, type };
  context.addIssue(`${sqlType} is not a SQL Server type.`);
  return z.NEVER;
});

function startsWithDate(cell: string | null = null): boolean {
  return cell === null || z.regexes.date.test(cell.slice(0, 'YYYY-MM-DD'.length));
}

const chartFileSchema = z
  .object({
    type: z.enum(CHART_TYPES),
    xColumn: z.string().nullish(),
    yColumns: z.array(z.string()).max(MAX_SERIES),
    columns: z.array(columnSchema),
    rows: z.array(z.array(z.string().nullable())),
  })
  .refine(
    ({ columns, rows }) => rows.every((row) => row.length === columns.length),
    'Give each row a cell for each column.',
  )
  .refine(
    ({ columns, rows }) =>
      columns.every(({ type }, at) => familyOf(type) !== 'date' || rows.every((row) => startsWithDate(row[at]))),
    'Write each date as YYYY-MM-DD, with a day that its month has.',
  );

export const chart: Command = {
  parameters: ['CHART.json'],
  async run(path) {
    const { type, xColumn = null, yColumns, columns, rows } = await readJsonFile(path, chartFileSchema);
    // A repeated or empty name goes by its label in the builder, such as `id (2)` or `Column 3`.
    const refOf = (name: string) =>
      columnChoices(columns).find(({ label }) => label === name)?.ref ?? { name, occurrence: 0 };
    const model = buildModel(
      { ...DEFAULT_DESIGN, type, x: xColumn === null ? null : refOf(xColumn), ys: yColumns.map(refOf) },
      { columns, rows: rows.slice(0, CHART_ROW_LIMIT), truncated: rows.length > CHART_ROW_LIMIT },
    );
    const notes = model.notes.map(({ text }) => text);
    return {
      svg: toSvg(layOutPlotAlone(model, USUAL_SIZES.medium), lightChartColors),
      notes: model.kind === 'state' ? [`${model.message} ${model.hint}`, ...notes] : notes,
    };
  },
};
