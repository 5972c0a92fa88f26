import type { Chart } from '@core/services/charts/chart';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { useServices } from '@ui/service/useServices';
import { PinSheet } from './PinSheet';

/** Opens the sheet that previews a chart's widget, pins or unpins it, and says how to add it to the home screen. */
export function usePinChart() {
  const { appLinks } = useServices();
  const openSheet = useOpenSheet();

  return async (chart: Chart) => {
    // A user who has followed the steps and tapped the widget expects the chart, not the steps.
    const widgetTap = new AbortController();
    const stopListening = appLinks.subscribe(() => widgetTap.abort());
    await openSheet((close) => <PinSheet chart={chart} onClose={() => close()} />, widgetTap.signal);
    stopListening();
  };
}
