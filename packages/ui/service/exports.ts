import type { ExportOptions } from '@core/services/export/ExportFile';
import type { ExportService } from '@core/services/export/ExportService';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from './useServices';

const PROGRESS_EVERY_MS = 200;

export type ExportJob = (service: ExportService, options: ExportOptions) => Promise<number>;

/** Runs an export, and cancels it when the component goes. */
export function useExport(job: ExportJob) {
  const services = useServices();
  const [rowsWritten, setRowsWritten] = useState(0);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const exporting = useMutation({
    meta: { showsOwnError: true },
    mutationFn(choice: Pick<ExportOptions, 'format' | 'raw'>) {
      running.current = new AbortController();
      setRowsWritten(0);
      let shownAt = 0;
      const onProgress = (rows: number) => {
        if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
        shownAt = Date.now();
        setRowsWritten(rows);
      };
      return job(services.exports, { ...choice, onProgress, signal: running.current.signal });
    },
  });
  return { exporting, rowsWritten };
}
