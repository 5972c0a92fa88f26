import type { SessionState } from '@core/services/admin/sessions/sessionState';
import { formatDuration } from '@core/values/formatDuration';
import { formatSeconds } from '@core/values/formatSeconds';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Tag } from '@ui/components/Tag';
import { Text } from '@ui/components/Text';
import { factRows } from '@ui/modules/Report/factRows';
import { dotted, toTheSecond } from '@ui/modules/Report/words';
import { useLastSql } from '@ui/service/admin';
import { useTranslation } from 'react-i18next';
import { blockerWords } from './blockerWords';

interface Props {
  connectionId: string;
  session: SessionState;
}

export function SessionSheet({ connectionId, session, onClose }: Props & { onClose(wantsKill: boolean): void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.sessions' });
  const { id, waits, transactionSeconds, isMonitor, isSystem } = session;
  // Kill stands where the question that follows has its Cancel, so that a double tap kills nothing.
  const footer =
    isMonitor || isSystem ? (
      <Text variant="caption" color="textMuted">
        {t(isMonitor ? 'cannotKillMonitor' : 'cannotKillSystem')}
      </Text>
    ) : (
      <>
        <Button grow kind="destructive" label={t('kill')} onPress={() => onClose(true)} />
        <Button grow label={t('leave')} onPress={() => onClose(false)} />
      </>
    );
  return (
    <Sheet title={t('session', { id })} footer={footer}>
      {waits.length > 0 && (
        <Section title={t('wait')}>
          {waits.map(({ type, blocker, resource, milliseconds }) => (
            <Row
              key={`${type} ${blocker}`}
              title={type}
              detail={dotted(formatDuration(milliseconds), blocker !== undefined && blockerWords(blocker), resource)}
            />
          ))}
        </Section>
      )}
      <Section title={t('lastSql')}>
        <Block>
          <LastSql connectionId={connectionId} session={session} />
        </Block>
      </Section>
      <Section title={t('details')}>
        {factRows([
          [t('status'), dotted(session.status, session.command)],
          [t('transactionAge'), transactionSeconds === undefined ? undefined : formatSeconds(transactionSeconds)],
          [t('login'), session.login],
          [t('host'), session.host],
          [t('program'), session.program],
          [t('database'), session.database],
          [t('loginTime'), toTheSecond(session.loginTime)],
        ])}
      </Section>
    </Sheet>
  );
}

function LastSql({ connectionId, session }: Props) {
  const { t } = useTranslation();
  const { data, error, refetch } = useLastSql(connectionId, session);
  if (error) return <ErrorBanner error={error} action={{ label: t('common.tryAgain'), onPress: refetch }} />;
  if (!data?.sql) return <Text color="textMuted">{t(data ? 'admin.sessions.noSql' : 'common.loading')}</Text>;
  return (
    <>
      {data.isCut && <Tag tone="warning" label={t('admin.sessions.sqlCut')} />}
      <Text variant="mono" selectable>
        {data.sql}
      </Text>
    </>
  );
}
