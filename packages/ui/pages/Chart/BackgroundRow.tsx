import { BACKGROUND_MINUTES, type Chart } from '@core/services/charts/chart';
import { Block } from '@ui/components/Block';
import { Row } from '@ui/components/Row';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { Text } from '@ui/components/Text';
import { useConnectionName } from '@ui/modules/SavedChart/useConnectionName';
import { useSetBackground } from '@ui/service/charts';
import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

const OFF = 0;
const MINUTES_IN_HOUR = 60;

/** The interval of background refresh. Turning it on first says what that means for the connection's secrets. */
export function BackgroundRow({ chart }: { chart: Chart }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const setting = useSetBackground(chart.id);
  const connection = useConnectionName(chart.query) ?? t('charts.background.secrets.thisConnection');
  const current = chart.backgroundMinutes ?? OFF;

  const explainSecrets = () =>
    confirm({
      title: t('charts.background.secrets.title'),
      message: t('charts.background.secrets.message', { connection }),
      confirmLabel: t('charts.background.secrets.confirm'),
    });

  async function choose() {
    const minutes = await openSheet<number>((close) => <IntervalSheet current={current} onChoose={close} />);
    if (minutes === undefined || minutes === current) return;
    if (current === OFF && !(await explainSecrets())) return;
    setting.mutate(minutes === OFF ? undefined : minutes);
  }

  return <Row icon={Clock} title={t('charts.background.title')} detail={intervalText(current, t)} onPress={choose} />;
}

function IntervalSheet({ current, onChoose }: { current: number; onChoose(minutes: number): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('charts.background.title')}>
      <Block>
        <Text color="textMuted">{t('charts.background.message')}</Text>
      </Block>
      {[OFF, ...BACKGROUND_MINUTES].map((minutes) => (
        <Row
          key={minutes}
          title={intervalText(minutes, t)}
          chosen={minutes === current}
          onPress={() => onChoose(minutes)}
        />
      ))}
    </Sheet>
  );
}

function intervalText(minutes: number, t: TFunction): string {
  if (minutes === OFF) return t('charts.background.off');
  if (minutes < MINUTES_IN_HOUR) return t('charts.background.minutes', { count: minutes });
  return t('charts.background.hours', { count: minutes / MINUTES_IN_HOUR });
}
