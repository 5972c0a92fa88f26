import type { Chart } from '@core/services/charts/chart';
import { isVacant, shows } from '@core/services/widgets/WidgetService';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { useChart } from '@ui/service/charts';
import { usePin, useUnpin, useWidgetArrangement, useWidgets } from '@ui/service/widgets';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';
import { Showcase } from './Showcase';
import { Steps } from './Steps';
import { TakenSlots } from './TakenSlots';

export function PinSheet({ chart: opened, onClose }: { chart: Chart; onClose(): void }) {
  const { t } = useTranslation();
  const chart = useChart(opened.id).data ?? opened;
  const widgets = useWidgets().data;
  const arrangement = useWidgetArrangement();
  const pin = usePin();
  const unpin = useUnpin();

  const slots = arrangement === 'slots' ? widgets : undefined;
  const slot = slots?.find((widget) => shows(widget, chart.id))?.id;
  const isPinned = arrangement === 'slots' ? slot !== undefined : chart.isPinned;
  const takenSlots = isPinned || slots?.some(isVacant) ? undefined : slots;
  const pinnedTitle = slot ? t('widgets.sheet.pinnedAs', { slot }) : t('widgets.sheet.pinned');

  const footer = (
    <>
      {chart.isPinned && (
        <Button
          grow
          icon={PinOff}
          label={t('widgets.sheet.unpin')}
          busy={unpin.isPending}
          onPress={() => unpin.mutate(chart.id, { onSuccess: onClose })}
        />
      )}
      {isPinned && <Button grow kind="primary" label={t('common.done')} onPress={onClose} />}
      {takenSlots && <Button grow label={t('common.cancel')} onPress={onClose} />}
      {!chart.isPinned && !takenSlots && (
        <Button
          grow
          kind="primary"
          icon={Pin}
          label={t('widgets.sheet.pin')}
          busy={pin.isPending}
          onPress={() => pin.mutate({ chartId: chart.id })}
        />
      )}
    </>
  );
  return (
    <Sheet title={isPinned ? pinnedTitle : t('widgets.sheet.title')} footer={footer}>
      {pin.error && (
        <Block>
          <ErrorBanner error={pin.error} />
        </Block>
      )}
      {takenSlots ? (
        <TakenSlots slots={takenSlots} onChoose={(widgetId) => pin.mutate({ chartId: chart.id, widgetId })} />
      ) : (
        <Block>
          <Showcase chart={chart} />
          {isPinned && <Steps arrangement={arrangement} slot={slot} />}
          <Text variant="caption" color="textMuted">
            {isPinned
              ? t(chart.backgroundMinutes ? 'widgets.sheet.freshInBackground' : 'widgets.sheet.freshOnOpening')
              : t('widgets.sheet.about')}
          </Text>
        </Block>
      )}
    </Sheet>
  );
}
