import type { ChartDraft, ChartSource } from '@core/services/charts/chart';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useWatched } from '@ui/hooks/useWatched';
import { useEffect, useRef } from 'react';
import { useServices } from './useServices';
import { useStored } from './useStored';

export function useCharts() {
  const { charts } = useServices();
  return useStored(charts.revision, ['charts'], () => charts.list());
}

export function useChart(id: string) {
  const { charts } = useServices();
  return useStored(charts.revision, ['charts', id], () => charts.get(id));
}

export function useIsRefreshing(id: string): boolean {
  return useWatched(useServices().charts.refreshing).has(id);
}

export type RowReading = ReturnType<typeof useChartRows>;

/**
 * Rows for the builder: those that a saved chart has kept, or else the server's. It waits while there is no source, and
 * calls a procedure only for `run`.
 */
export function useChartRows(source: ChartSource | undefined, chartId?: string) {
  const { charts } = useServices();
  const nextTrigger = useRef<'tap' | 'link'>('link');

  async function read(from: ChartSource, signal: AbortSignal) {
    const trigger = nextTrigger.current;
    nextTrigger.current = 'link';
    return (chartId && (await charts.cachedRows(chartId))) || charts.readRows(from, trigger, signal);
  }

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['chartRows', source, chartId],
    queryFn: source ? ({ signal }) => read(source, signal) : skipToken,
    staleTime: Number.POSITIVE_INFINITY,
    structuralSharing: false,
  });

  function run() {
    nextTrigger.current = 'tap';
    refetch();
  }

  return { data, error, isFetching, run };
}

export function useSaveChart() {
  const { charts } = useServices();
  return useMutation({ mutationFn: (draft: ChartDraft) => charts.save(draft) });
}

export function useDuplicateChart() {
  const { charts } = useServices();
  return useMutation({ mutationFn: (id: string) => charts.duplicate(id) });
}

export function useDeleteChart() {
  const { charts } = useServices();
  return useMutation({ mutationFn: (id: string) => charts.remove(id) });
}

export function useReorderCharts() {
  const { charts } = useServices();
  return useMutation({ mutationFn: (ids: string[]) => charts.reorder(ids) });
}

export function useSetBackground(id: string) {
  const { charts } = useServices();
  return useMutation({ mutationFn: (minutes: number | undefined) => charts.setBackground(id, minutes) });
}

export function useRefreshChart() {
  const { charts } = useServices();
  return useMutation({
    mutationFn: ({ id, trigger }: { id: string; trigger?: 'tap' | 'link' }) => charts.refresh(id, trigger),
  });
}

export function useRefreshAllCharts() {
  const { charts } = useServices();
  return useMutation({ mutationFn: () => charts.refreshAll() });
}

export function useRefreshChartsOnOpening(): void {
  const { charts } = useServices();
  useEffect(() => charts.watchOpenings(), [charts]);
}
