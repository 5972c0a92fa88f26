import type { ExportOptions } from '@core/services/export/ExportFile';
import type { ExportService } from '@core/services/export/ExportService';
import { useState } from 'react';
import { useJob } from './useJob';
import { useServices } from './useServices';

const PROGRESS_EVERY_MS = 200;

export type ExportJob = (service: ExportService, options: ExportOptions) => Promise<number>;

export function useExport(job: ExportJob) {
  const services = useServices();
  const [rowsWritten, setRowsWritten] = useState(0);

  const exporting = useJob((choice: Pick<ExportOptions, 'format' | 'raw'>, signal) => {
    setRowsWritten(0);
    let shownAt = 0;
    const onProgress = (rows: number) => {
      if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
      shownAt = Date.now();
      setRowsWritten(rows);
    };
    return job(services.exports, { ...choice, onProgress, signal });
  });
  return { ...exporting, rowsWritten };
}
