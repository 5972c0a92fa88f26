import type { Chart } from '@core/services/charts/chart';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { List } from '@ui/components/List';
import { Row } from '@ui/components/Row';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { TYPE_ICONS } from '@ui/modules/ChartView/typeIcons';
import { useReorderCharts } from '@ui/service/charts';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Each move is saved at once, so closing the sheet in any way loses nothing. */
export function ReorderSheet({ charts, onDone }: { charts: Chart[]; onDone(): void }) {
  const { t } = useTranslation();
  const reordering = useReorderCharts();
  const [order, setOrder] = useState(charts);

  function move(chart: Chart, to: number) {
    const moved = order.filter((other) => other !== chart);
    moved.splice(to, 0, chart);
    setOrder(moved);
    reordering.mutate(moved.map(({ id }) => id));
  }

  const arrowsOf = (chart: Chart, index: number) => (
    <>
      <IconButton
        icon={ArrowUp}
        label={t('charts.reorder.up', { title: chart.title })}
        disabled={index === 0}
        onPress={() => move(chart, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('charts.reorder.down', { title: chart.title })}
        disabled={index === order.length - 1}
        onPress={() => move(chart, index + 1)}
      />
    </>
  );

  return (
    <Sheet
      hasList
      title={t('charts.reorder.title')}
      footer={<Button grow kind="primary" label={t('common.done')} onPress={onDone} />}
    >
      <List
        data={order}
        renderItem={({ item, index }) => (
          <Row icon={TYPE_ICONS[item.design.type]} title={item.title} trailing={arrowsOf(item, index)} />
        )}
      />
    </Sheet>
  );
}
