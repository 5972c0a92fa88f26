import type { ServerInfo } from '@core/ports/sqlClient';
import type { ConnectionSettings } from '@core/services/connections/connection';
import { formatServerName } from '@core/services/connections/serverName';
import { isNetworkFailure } from '@core/services/links/linkErrors';
import type { ConnectStep } from '@core/services/links/linkStatus';
import type { UseQueryResult } from '@tanstack/react-query';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { useCopy } from '@ui/hooks/useCopy';
import { useTranslation } from 'react-i18next';
import { StepList } from './StepList';
import { wordFailure, wordStep } from './stepWords';

interface Actions {
  attempt: UseQueryResult<ServerInfo>;
  onEdit(): void;
  onClose(): void;
}

interface Props extends Actions {
  title: string;
  settings: ConnectionSettings;
  steps: ConnectStep[];
}

/** A Test or a Connect as it goes: its steps, and above them, where a long list cannot hide it, the outcome. */
export function ProgressSheet({ title, settings, steps, ...actions }: Props) {
  const { t } = useTranslation();
  const { data: server, error } = actions.attempt;
  const failedStep = steps.find(({ state }) => state === 'failed');
  const copy = useCopy();
  const copyDetails = {
    label: t('connections.details.copy'),
    onPress: () => copy(wordFailure(t, settings, steps, error)),
  };
  return (
    <Sheet title={title} footer={<Buttons {...actions} />}>
      <Block>
        <Text variant="mono" color="textMuted">
          {formatServerName(settings)}
        </Text>
        {error && failedStep && <Text>{t('connections.stoppedAt', { step: wordStep(t, failedStep).name })}</Text>}
        {error && <ErrorBanner error={error} action={copyDetails} />}
        {server && (
          <Banner tone="success" title={t('connections.test.passed')} message={`${server.product} ${server.version}`} />
        )}
        <StepList steps={steps} />
      </Block>
    </Sheet>
  );
}

function Buttons({ attempt, onEdit, onClose }: Actions) {
  const { t } = useTranslation();
  if (attempt.isPending) return <Button grow label={t('common.cancel')} onPress={onClose} />;
  if (attempt.isSuccess) return <Button grow kind="primary" label={t('common.done')} onPress={onClose} />;
  const isWorthRetrying = isNetworkFailure(attempt.error);
  return (
    <>
      <Button grow kind={isWorthRetrying ? 'outlined' : 'primary'} label={t('connections.edit')} onPress={onEdit} />
      <Button
        grow
        kind={isWorthRetrying ? 'primary' : 'outlined'}
        label={t('common.tryAgain')}
        onPress={attempt.refetch}
      />
    </>
  );
}
