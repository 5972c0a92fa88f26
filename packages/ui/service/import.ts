import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { CsvLayout } from '@core/services/import/csv/layout';
import { failedRows } from '@core/services/import/failedRows';
import type { ImportPlan } from '@core/services/import/plan';
import { interpret } from '@core/services/import/reading';
import type { ImportReport } from '@core/services/import/report';
import type { Source } from '@core/services/import/source';
import type { Notation } from '@core/services/import/spelling/notation';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useDescriptions, useReloadCatalog } from './catalog';
import { useJob } from './useJob';
import { useServices } from './useServices';

/** What the user has chosen. The rest is proposed. */
export interface SourceChoices {
  tableName: string;
  layout: Partial<CsvLayout>;
  notation: Partial<Notation>;
}

export function usePickSource(onPicked: (source: Source) => void) {
  const { imports } = useServices();
  return useMutation({
    mutationFn: () => imports.pick(),
    onSuccess: (source) => source && onPicked(source),
    meta: { showsOwnError: true },
  });
}

/** Its caller is mounted anew for each source. */
export function useReading(source: Source, { tableName, layout, notation }: SourceChoices) {
  return useQuery({
    queryKey: ['reading', useId(), tableName, layout, notation],
    queryFn: async ({ signal }) => interpret(await source.read(tableName, layout, signal), notation, signal),
    structuralSharing: false,
  });
}

export function useTargetTable(connectionId: string, table: ObjectName | undefined) {
  return useDescriptions(connectionId, table ? [table] : []).at(0);
}

export function useImportRun(connectionId: string) {
  const { imports } = useServices();
  const queryClient = useQueryClient();
  const reloadCatalog = useReloadCatalog(connectionId);
  const [rowsDone, setRowsDone] = useState(0);

  function reloadScreens() {
    reloadCatalog();
    queryClient.invalidateQueries({ queryKey: ['rows'] });
  }

  const run = useJob((plan: ImportPlan, signal) => {
    setRowsDone(0);
    return imports.run(connectionId, plan, { signal, onProgress: setRowsDone }).finally(reloadScreens);
  });
  return { ...run, rowsDone };
}

export function useShareFailedRows({ reading }: ImportPlan, report: ImportReport, name: string) {
  const { exports } = useServices();
  return useMutation({ mutationFn: () => exports.shareRows(name, failedRows(reading, report), { format: 'csv' }) });
}
