import type { ChartType } from '@core/chart/design';
import type { Chart } from '@core/services/charts/chart';
import { Notes } from '@ui/modules/ChartView/Notes';
import { Panel } from '@ui/modules/ChartView/Panel';
import { StateMessage } from '@ui/modules/ChartView/StateMessage';
import { FetchTime } from '@ui/modules/SavedChart/FetchTime';
import { NoData } from '@ui/modules/SavedChart/NoData';
import { useSaveAndDraw } from '@ui/modules/SavedChart/useSaveAndDraw';
import { Explorer } from './Explorer';
import type { ShownSeries } from './useShownSeries';

const MESSAGE_HEIGHT = 240;

/** A note without which the picture would mislead goes above it, where no legend can push it out of sight. */
export function ChartPanel({ chart, series }: { chart: Chart; series?: ShownSeries }) {
  const { id, title, queryId, design, data } = chart;
  const { save } = useSaveAndDraw();
  const changeType = (type: ChartType) => save({ id, title, queryId, design: { ...design, type } });

  if (!data) {
    return (
      <Panel>
        <NoData chart={chart} height={MESSAGE_HEIGHT} />
      </Panel>
    );
  }
  return (
    <Panel>
      <Notes notes={data.model.notes.filter(({ badge }) => badge)} />
      {series && <Explorer {...series} />}
      {data.model.kind === 'state' && (
        <StateMessage state={data.model} height={MESSAGE_HEIGHT} onChooseType={changeType} />
      )}
      <Notes notes={data.model.notes.filter(({ badge }) => !badge)} />
      <FetchTime fetchedAt={data.fetchedAt} />
    </Panel>
  );
}
