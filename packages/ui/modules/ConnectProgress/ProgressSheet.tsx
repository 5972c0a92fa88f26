import type { ServerInfo } from '@core/ports/sqlClient';
import { isNetworkFailure } from '@core/services/links/linkErrors';
import type { ConnectStep } from '@core/services/links/linkStatus';
import type { UseQueryResult } from '@tanstack/react-query';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { useTranslation } from 'react-i18next';
import { StepList } from './StepList';

interface Actions {
  attempt: UseQueryResult<ServerInfo>;
  onEdit(): void;
  onClose(): void;
}

interface Props extends Actions {
  title: string;
  serverName: string;
  steps: ConnectStep[];
}

/** A Test or a Connect as it goes: its steps, then the server's version or what went wrong. */
export function ProgressSheet({ title, serverName, steps, ...actions }: Props) {
  const { t } = useTranslation();
  const { data: server, error } = actions.attempt;
  return (
    <Sheet title={title} footer={<Buttons {...actions} />}>
      <Block>
        <Text variant="mono" color="textMuted">
          {serverName}
        </Text>
        <StepList steps={steps} />
        {error && <ErrorBanner error={error} />}
        {server && (
          <Banner tone="success" title={t('connections.test.passed')} message={`${server.product} ${server.version}`} />
        )}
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
