import { StackActions, useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from '@ui/hooks/useDiscardGuard';
import { useSaveAndDraw } from '@ui/modules/SavedChart/useSaveAndDraw';
import { useSaveQuery } from '@ui/service/queries';
import type { BuilderStart, Draft } from './useDraft';

/** Saves the chart, after its SQL if that is not a query yet, and leaves for the chart's own screen. */
export function useSaveDraft({ source, query, saved }: BuilderStart, { title, design, rows, hasChanges }: Draft) {
  const navigation = useNavigation();
  const savingQuery = useSaveQuery();
  const savingChart = useSaveAndDraw();
  const { allowLeaving } = useDiscardGuard(hasChanges);

  function saveChart(queryId: string) {
    savingChart.save({ id: saved?.id, title, queryId, setIndex: source.setIndex, design, rows }, ({ id }) => {
      allowLeaving();
      navigation.dispatch(saved ? StackActions.pop() : StackActions.replace('Chart', { chartId: id }));
    });
  }

  function save() {
    const known = query ?? savingQuery.data;
    if (known) return saveChart(known.id);
    const { sql, connectionId } = source;
    savingQuery.mutate({ title, sql, connectionId }, { onSuccess: ({ id }) => saveChart(id) });
  }

  // The screen still takes taps while it slides away.
  return { save, isSaving: savingQuery.isPending || savingChart.isSaving || savingChart.isSaved };
}
