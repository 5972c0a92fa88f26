import type { Chart, ChartDraft } from '@core/services/charts/chart';
import { useRefreshChart, useSaveChart } from '@ui/service/charts';

/** Saves a chart, and fetches its rows if those on the phone are not enough to draw it. */
export function useSaveAndDraw() {
  const saving = useSaveChart();
  const refreshing = useRefreshChart();

  function save(draft: ChartDraft, onSaved?: (chart: Chart) => void) {
    saving.mutate(draft, {
      onSuccess(chart) {
        if (!chart.data) refreshing.mutate({ id: chart.id, trigger: 'link' });
        onSaved?.(chart);
      },
    });
  }

  return { save, isSaving: saving.isPending, isSaved: saving.isSuccess };
}
