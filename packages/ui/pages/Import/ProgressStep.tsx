import type { ImportPlan } from '@core/services/import/plan';
import { formatCount } from '@core/values/formatCount';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ProgressBar } from '@ui/components/ProgressBar';
import { Screen } from '@ui/components/Screen/Screen';
import { Text } from '@ui/components/Text';
import { useTranslation } from 'react-i18next';

interface Props {
  plan: ImportPlan;
  rowsDone: number;
  onCancel(): void;
}

export function ProgressStep({ plan: { reading, target }, rowsDone, onCancel }: Props) {
  const { t } = useTranslation();
  const total = reading.table.rows.length;
  return (
    <Screen
      title={t('importing.title')}
      subtitle={`${target.schema}.${target.name}`}
      footer={<Button grow label={t('importing.progress.stop')} onPress={onCancel} />}
    >
      <Block>
        <ProgressBar
          label={t('importing.progress.label', { done: formatCount(rowsDone), total: formatCount(total) })}
          fraction={rowsDone / Math.max(1, total)}
        />
        <Text color="textMuted">{t('importing.progress.note')}</Text>
      </Block>
    </Screen>
  );
}
