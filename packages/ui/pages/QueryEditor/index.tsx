import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import type { PageProps } from '@ui/router/routes';
import { useDraft } from '@ui/service/editor';
import { useTranslation } from 'react-i18next';
import { Editor } from './Editor';

export function QueryEditorPage({ route }: PageProps<'QueryEditor'>) {
  const { t } = useTranslation();
  const { connectionId } = route.params;
  const draft = useDraft(connectionId);

  if (draft.data) return <Editor key={connectionId} connectionId={connectionId} draft={draft.data} />;
  return (
    <Screen title={t('editor.title')}>
      <Loaded query={draft}>{() => null}</Loaded>
    </Screen>
  );
}
