import type { Run, RunSet } from '@core/results/run';
import type { Draft } from '@core/services/editor/Draft';
import type { RunOrigin } from '@core/services/editor/EditorSession';
import { resultToChart } from '@core/services/editor/resultToChart';
import { IconButton } from '@ui/components/IconButton';
import { showError } from '@ui/components/Toast';
import { useChartThis } from '@ui/modules/ChartThis';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

interface Props {
  set: RunSet;
  run?: Run;
  origin?: RunOrigin;
  draft: Draft;
}

export function ChartThisButton({ set, run, origin, draft }: Props) {
  const { t } = useTranslation();
  const chartThis = useChartThis();

  function openBuilder() {
    const state = draft.state.current();
    if (!run || !origin || !state.connectionId) return;
    try {
      chartThis({ ...resultToChart(set, run, origin, state), connectionId: state.connectionId });
    } catch (error) {
      showError(error);
    }
  }

  return <IconButton icon={ChartColumn} color="accent" label={t('queries.chartThis')} onPress={openBuilder} />;
}
