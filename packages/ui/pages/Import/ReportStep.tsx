import { hasCode } from '@core/ports/errors';
import type { ImportPlan } from '@core/services/import/plan';
import type { ImportReport } from '@core/services/import/report';
import { formatCount } from '@core/values/formatCount';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { Row } from '@ui/components/Row';
import { ScrollScreen } from '@ui/components/Screen/ScrollScreen';
import { Section } from '@ui/components/Section';
import { useShareFailedRows } from '@ui/service/import';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

const LISTED_FAILURES = 200;

interface Props {
  plan: ImportPlan;
  report: ImportReport;
}

export function ReportStep({ plan, report, onOpen, onDone }: Props & { onOpen?(): void; onDone(): void }) {
  const { t } = useTranslation();
  const { inserted, failed, notTried, unknown, stop } = report;
  return (
    <ScrollScreen
      title={t('importing.title')}
      subtitle={`${plan.target.schema}.${plan.target.name}`}
      footer={
        <>
          {onOpen && inserted > 0 && <Button grow label={t('importing.report.open')} onPress={onOpen} />}
          <Button grow kind="primary" label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      <Block>
        <Outcome report={report} />
      </Block>
      <Row icon={CircleCheck} title={t('importing.report.inserted', { rows: formatCount(inserted) })} />
      <Row
        icon={CircleAlert}
        color={failed > 0 ? 'danger' : undefined}
        title={t('importing.report.failed', { rows: formatCount(failed) })}
      />
      {unknown && (
        <Row
          icon={TriangleAlert}
          color="danger"
          title={t('importing.report.unknown', { rows: formatCount(unknown.rows.length) })}
          detail={t('importing.report.unknownDetail', { place: unknown.place })}
        />
      )}
      {notTried > 0 && (
        <Row
          icon={CircleDashed}
          title={t('importing.report.notTried', { rows: formatCount(notTried) })}
          detail={stop?.place && t('importing.report.from', { place: stop.place })}
        />
      )}
      {failed > 0 && <Failures plan={plan} report={report} />}
    </ScrollScreen>
  );
}

function Outcome({ report: { stop, failed } }: Pick<Props, 'report'>) {
  const { t } = useTranslation();
  if (hasCode(stop?.error, 'cancelled')) return <Banner tone="neutral" title={t('importing.report.cancelled')} />;
  if (stop) return <ErrorBanner error={stop.error} />;
  if (failed > 0) return <Banner tone="warning" title={t('importing.report.withFailures')} />;
  return <Banner tone="success" title={t('importing.report.finished')} />;
}

function Failures({ plan, report }: Props) {
  const { t } = useTranslation();
  const sharing = useShareFailedRows(plan, report, t('importing.report.fileName', { name: plan.reading.table.name }));
  const unlisted = report.failures.length - LISTED_FAILURES;
  return (
    <Section title={t('importing.report.failures')}>
      <Block>
        <Button label={t('importing.report.share')} busy={sharing.isPending} onPress={sharing.mutate} />
      </Block>
      {report.failures.slice(0, LISTED_FAILURES).map(({ place, message }) => (
        <Row key={place} title={place} detail={message} />
      ))}
      {unlisted > 0 && <Row color="textMuted" title={t('importing.report.more', { count: unlisted })} />}
    </Section>
  );
}
