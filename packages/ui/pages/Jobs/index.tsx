import type { Job, JobList } from '@core/services/admin/jobs/readJobs';
import { EmptyState } from '@ui/components/EmptyState';
import { Row } from '@ui/components/Row';
import { Tag } from '@ui/components/Tag';
import { Report, type ReportPart } from '@ui/modules/Report';
import { GapBanner } from '@ui/modules/Report/GapBanner';
import { OutcomeTag } from '@ui/modules/Report/OutcomeTag';
import { Tags } from '@ui/modules/Report/Tags';
import { toTheSecond } from '@ui/modules/Report/words';
import type { PageProps } from '@ui/router/routes';
import { useJobs } from '@ui/service/admin';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

export function JobsPage({ route, navigation }: PageProps<'Jobs'>) {
  const { connectionId } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.jobs' });
  const query = useJobs(connectionId);
  const open = ({ id, name }: Job) => navigation.navigate('Job', { connectionId, jobId: id, name });

  const partsOf = ({ jobs, gap }: JobList): ReportPart[] => [
    { notice: gap && <GapBanner gap={gap} /> },
    {
      title: t('list'),
      rows: jobs.map((job) => <JobRow key={job.id} job={job} onPress={() => open(job)} />),
    },
  ];

  const empty = <EmptyState icon={CalendarClock} title={t('none.title')} message={t('none.message')} />;
  return <Report connectionId={connectionId} title={t('title')} query={query} partsOf={partsOf} empty={empty} />;
}

function JobRow({ job, onPress }: { job: Job; onPress(): void }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin' });
  const { lastRun, nextRunAt, runningSince } = job;
  const times = [
    runningSince && t('jobs.runningSince', { time: toTheSecond(runningSince) }),
    lastRun && t('jobs.lastRun', { time: lastRun.startedAt }),
    nextRunAt ? t('jobs.nextRun', { time: toTheSecond(nextRunAt) }) : t('jobs.noNextRun'),
  ];
  return (
    <Row title={job.name} detail={times.filter(Boolean).join('\n')} onPress={onPress}>
      <Tags>
        {runningSince !== undefined && <Tag tone="info" label={t('jobs.running')} />}
        {lastRun ? <OutcomeTag ofLastRun outcome={lastRun.outcome} /> : <Tag label={t('jobs.neverRun')} />}
        {!job.isEnabled && <Tag label={t('disabled')} />}
      </Tags>
    </Row>
  );
}
