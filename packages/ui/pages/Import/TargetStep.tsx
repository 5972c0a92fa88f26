import { checkPlan, type ImportPlan } from '@core/services/import/plan';
import type { Reading } from '@core/services/import/reading';
import { formatCount } from '@core/values/formatCount';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { Segmented } from '@ui/components/Segmented';
import { LinkNotice } from '@ui/modules/LinkNotice';
import { useTranslation } from 'react-i18next';
import { ExistingTable } from './ExistingTable';
import { NewTable } from './NewTable';
import { Preview } from './Preview';
import type { Target } from './useTarget';

const KINDS = ['new', 'existing'] as const;

interface Props {
  connectionId: string;
  reading: Reading;
  target: Target;
  /** Why the last run did not start. */
  error: Error | null;
  onRun(plan: ImportPlan): void;
}

export function TargetStep({ connectionId, reading, target, error, onRun }: Props) {
  const { t } = useTranslation();
  const plan = target.planFor(reading);
  const problem = plan && checkPlan(plan);
  const count = reading.table.rows.length;
  return (
    <ScrollScreen
      title={t('importing.title')}
      subtitle={reading.table.name}
      footer={
        <Button
          grow
          kind="primary"
          label={t('importing.target.run', { count, rows: formatCount(count) })}
          disabled={!plan || problem !== undefined}
          onPress={() => plan && onRun(plan)}
        />
      }
    >
      <LinkNotice connectionId={connectionId} />
      <Block>
        {error && <ErrorBanner error={error} />}
        <Segmented
          label={t('importing.target.label')}
          options={KINDS.map((value) => ({ value, label: t(`importing.target.${value}`) }))}
          value={target.kind}
          onChange={(kind) => target.setKind(kind)}
        />
        {problem && <Banner tone="warning" message={problem} />}
      </Block>
      {plan?.createsTable ? (
        <NewTable target={target} plan={plan} />
      ) : (
        <ExistingTable connectionId={connectionId} target={target} plan={plan} />
      )}
      {plan && <Preview reading={reading} mapping={plan.mapping} />}
    </ScrollScreen>
  );
}
