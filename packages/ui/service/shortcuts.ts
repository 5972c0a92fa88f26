import type { QuickAction } from '@core/ports/appLinks';
import { linkTo, NEW_QUERY_LINK } from '@core/services/shortcuts/appLink';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnections } from './connections';
import { useServices } from './useServices';
import { useStored } from './useStored';

/** As many as iOS and most Android launchers show. */
const MOST_ACTIONS = 4;

/** Moves a connection to the front of the quick actions. Nobody is told if that fails. */
export function useNoteOpened(connectionId: string): void {
  const { recentConnections } = useServices();
  useEffect(() => {
    recentConnections.noteOpened(connectionId).catch(() => undefined);
  }, [recentConnections, connectionId]);
}

/** Keeps the home screen's quick actions at a new query and the connections that were opened last. */
export function useQuickActions(): void {
  const { t } = useTranslation();
  const { appLinks, recentConnections } = useServices();
  const connections = useConnections().data?.records;
  const recentIds = useStored(recentConnections.revision, ['recentConnections'], () => recentConnections.ids()).data;

  useEffect(() => {
    if (!connections || !recentIds) return;
    const recent = recentIds.flatMap((id) => connections.filter((connection) => connection.id === id));
    const actions: QuickAction[] = [
      { kind: 'newQuery', title: t('queries.add'), link: NEW_QUERY_LINK },
      ...recent.map(
        ({ id, name }): QuickAction => ({ kind: 'connection', title: name, link: linkTo('connection', id) }),
      ),
    ];
    // A launcher may refuse them, which the user can do nothing about.
    appLinks.offer(actions.slice(0, MOST_ACTIONS)).catch(() => undefined);
  }, [appLinks, connections, recentIds, t]);
}
