import { useMutation } from '@tanstack/react-query';
import { useServices } from './useServices';
import { useStored } from './useStored';

export function useWidgets() {
  const { widgets } = useServices();
  return useStored(widgets.revision, ['widgets'], () => widgets.list());
}

export function useWidgetArrangement() {
  return useServices().widgets.arrangement;
}

/** Without a widget's id, the chart takes a vacant one. */
export function usePin() {
  const { widgets } = useServices();
  return useMutation({
    mutationFn: ({ chartId, widgetId }: { chartId: string; widgetId?: number }) =>
      widgetId === undefined ? widgets.pin(chartId) : widgets.pinTo(widgetId, chartId),
    meta: { showsOwnError: true },
  });
}

export function useUnpin() {
  const { widgets } = useServices();
  return useMutation({ mutationFn: (chartId: string) => widgets.unpin(chartId) });
}
