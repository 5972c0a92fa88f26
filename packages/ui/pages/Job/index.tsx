import { type HistoryLine, type JobHistory, type JobRun, WHOLE_JOB } from '@core/services/admin/jobs/readHistory';
import { MAX_HISTORY_LINES } from '@core/services/admin/jobs/statements';
import { formatCount } from '@core/values/formatCount';
import { formatSeconds } from '@core/values/formatSeconds';
import { Banner } from '@ui/components/Banner';
import { EmptyState } from '@ui/components/EmptyState';
import { Row } from '@ui/components/Row';
import { Text } from '@ui/components/Text';
import { Report, type ReportPart } from '@ui/modules/Report';
import { GapBanner } from '@ui/modules/Report/GapBanner';
import { OutcomeTag } from '@ui/modules/Report/OutcomeTag';
import { dotted } from '@ui/modules/Report/words';
import type { PageProps } from '@ui/router/routes';
import { useJobHistory } from '@ui/service/admin';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

export function JobPage({ route }: PageProps<'Job'>) {
  const { connectionId, jobId, name } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.jobs' });
  const query = useJobHistory(connectionId, jobId);

  const runPart = ({ startedAt, summary, steps }: JobRun): ReportPart => ({
    title: t(summary ? 'run' : 'unfinishedRun', { time: startedAt }),
    rows: (summary ? [summary, ...steps] : steps).map((line) => <LineRow key={line.id} line={line} />),
  });
  const partsOf = ({ runs, isCut, gap }: JobHistory): ReportPart[] => [
    { notice: gap && <GapBanner gap={gap} /> },
    ...runs.map(runPart),
    { notice: isCut && <Banner tone="neutral" title={t('historyCut', { amount: formatCount(MAX_HISTORY_LINES) })} /> },
  ];

  const empty = <EmptyState icon={CalendarClock} title={t('noHistory.title')} message={t('noHistory.message')} />;
  return (
    <Report
      connectionId={connectionId}
      title={name}
      subtitle={t('history')}
      query={query}
      partsOf={partsOf}
      empty={empty}
    />
  );
}

function LineRow({ line: { step, stepName, outcome, startedAt, seconds, message } }: { line: HistoryLine }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.jobs' });
  return (
    <Row
      title={step === WHOLE_JOB ? t('wholeJob') : dotted(t('step', { step }), stepName)}
      detail={dotted(startedAt, seconds !== undefined && formatSeconds(seconds))}
    >
      <OutcomeTag outcome={outcome} />
      <Text variant="caption" selectable>
        {message}
      </Text>
    </Row>
  );
}
