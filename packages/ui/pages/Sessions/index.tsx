import type { PlacedSession, SessionList } from '@core/services/admin/sessions/sessionState';
import { Report, type ReportPart } from '@ui/modules/Report';
import { GapBanner } from '@ui/modules/Report/GapBanner';
import type { PageProps } from '@ui/router/routes';
import { useSessions } from '@ui/service/admin';
import { useTranslation } from 'react-i18next';
import { SessionRow } from './SessionRow';
import { useOpenSession } from './useOpenSession';

export function SessionsPage({ route }: PageProps<'Sessions'>) {
  const { connectionId } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.sessions' });
  const query = useSessions(connectionId);
  const openSession = useOpenSession(connectionId);

  const rowOf = (placed: PlacedSession) => (
    <SessionRow key={placed.session.id} placed={placed} onPress={() => openSession(placed.session)} />
  );
  const partsOf = ({ blocking, others, gap, refusal }: SessionList): ReportPart[] => [
    { notice: gap && <GapBanner gap={gap} refusal={refusal} /> },
    { title: t('blocking'), rows: blocking.map(rowOf), whenEmpty: gap ? undefined : t('noBlocking') },
    { title: t(blocking.length > 0 ? 'others' : 'all'), rows: others.map((session) => rowOf({ session, depth: 0 })) },
  ];

  return <Report connectionId={connectionId} title={t('title')} query={query} partsOf={partsOf} />;
}
