import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import type { PageProps } from '@ui/router/routes';
import { useConnections } from '@ui/service/connections';
import { useScript } from '@ui/service/scripts';
import { useTranslation } from 'react-i18next';
import { Editor } from './Editor';

export function ScriptEditorPage({ route }: PageProps<'ScriptEditor'>) {
  const { t } = useTranslation();
  const query = useScript(route.params.scriptId);
  const connections = useConnections();
  const script = query.data;

  if (script && !connections.isPending) {
    const connection = connections.data?.records.find(({ id }) => id === script.connectionId);
    return <Editor key={script.id} script={script} connection={connection} />;
  }
  return (
    <Screen title={t('scripts.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
