import type { Connection } from '@core/services/connections/connection';
import type { Draft } from '@core/services/editor/Draft';
import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { useWatched } from '@ui/hooks/useWatched';
import type { PageProps } from '@ui/router/routes';
import { useConnections, useOnlyConnectionId } from '@ui/service/connections';
import { useDraft } from '@ui/service/editor';
import { useMarkQuerySeen } from '@ui/service/queries';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Editor } from './Editor';

export function QueryEditorPage({ route }: PageProps<'QueryEditor'>) {
  const { t } = useTranslation();
  const { queryId, connectionId, sql } = route.params;
  const draft = useDraft({ queryId, connectionId, sql });
  const connections = useConnections();

  if (draft.data && !connections.isPending) {
    return (
      <DraftEditor key={queryId ?? sql ?? connectionId} draft={draft.data} connections={connections.data?.records} />
    );
  }
  return (
    <Screen title={t('editor.title')}>
      <Loaded query={draft}>{() => null}</Loaded>
    </Screen>
  );
}

function DraftEditor({ draft, connections }: { draft: Draft; connections?: Connection[] }) {
  const { query, connectionId, isSaved } = useWatched(draft.state);
  const connection = connections?.find(({ id }) => id === connectionId);
  const markSeen = useMarkQuerySeen().mutate;
  const onlyConnectionId = useOnlyConnectionId();

  useEffect(() => {
    if (!query && !connectionId && onlyConnectionId) draft.setConnection(onlyConnectionId);
  }, [draft, query, connectionId, onlyConnectionId]);

  useEffect(() => {
    if (query && isSaved && !query.isSeen) markSeen(query);
  }, [query, isSaved, markSeen]);

  return <Editor key={connection?.id} connection={connection} draft={draft} />;
}
