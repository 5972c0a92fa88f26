import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import type { PageProps } from '@ui/router/routes';
import { useConnection } from '@ui/service/connections';
import { useTranslation } from 'react-i18next';
import { Editor } from './Editor';

export function ConnectionEditorPage({ route }: PageProps<'ConnectionEditor'>) {
  const { connectionId } = route.params;
  return connectionId === undefined ? <Editor /> : <SavedConnectionEditor connectionId={connectionId} />;
}

function SavedConnectionEditor({ connectionId }: { connectionId: string }) {
  const { t } = useTranslation();
  const saved = useConnection(connectionId);
  if (saved.data) return <Editor saved={saved.data} />;
  return (
    <Screen title={t('connections.edit')}>
      <Loaded query={saved}>{() => null}</Loaded>
    </Screen>
  );
}
