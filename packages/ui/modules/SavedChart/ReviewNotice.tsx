import type { Query } from '@core/services/queries/savedQuery';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { Text } from '@ui/components/Text';
import { Panel } from '@ui/modules/ChartView/Panel';
import { useMarkQuerySeen } from '@ui/service/queries';
import { useTranslation } from 'react-i18next';
import { useConnectionName } from './useConnectionName';

/** For SQL that changed outside this phone. What the user accepts is the version that the sheet showed. */
export function ReviewNotice({ query, onAccepted }: { query: Query; onAccepted?(): void }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const markSeen = useMarkQuerySeen();

  async function review() {
    const accepted = await openSheet<boolean>((close) => <ReviewSheet query={query} onAnswer={close} />);
    if (accepted) markSeen.mutate(query, { onSuccess: () => onAccepted?.() });
  }

  return (
    <Banner
      tone="warning"
      title={t('charts.review.title')}
      message={t('charts.review.message')}
      action={{ label: t('charts.review.action'), onPress: review }}
    />
  );
}

function ReviewSheet({ query, onAnswer }: { query: Query; onAnswer(accepted: boolean): void }) {
  const { t } = useTranslation();
  const connection = useConnectionName(query);
  const footer = (
    <>
      <Button grow label={t('common.cancel')} onPress={() => onAnswer(false)} />
      <Button grow kind="primary" label={t('charts.review.accept')} onPress={() => onAnswer(true)} />
    </>
  );
  return (
    <Sheet title={query.title} footer={footer}>
      <Block>
        <Text color="textMuted">
          {connection ? t('charts.review.runsOn', { connection }) : t('charts.review.noConnection')}
        </Text>
        <Panel>
          <Text variant="mono" selectable>
            {query.sql}
          </Text>
        </Panel>
      </Block>
    </Sheet>
  );
}
