import type { Draft } from '@core/services/editor/Draft';
import { useMutation } from '@tanstack/react-query';
import { IconButton } from '@ui/components/IconButton';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { type MenuAction, useMenu } from '@ui/components/Sheet/useMenu';
import { useCopyLinkAction } from '@ui/hooks/useCopyLinkAction';
import { useWatched } from '@ui/hooks/useWatched';
import type { CodeText } from '@ui/modules/CodeInput/useCodeText';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

interface Props {
  draft: Draft;
  code: CodeText;
  assistantAction: MenuAction;
  /** Absent while the session cannot be left. */
  connectionAction?: MenuAction;
}

/** With nothing else to offer, it is the assistant's own button. */
export function QueryMenu({ draft, code, assistantAction, connectionAction }: Props) {
  const { t } = useTranslation();
  const showMenu = useMenu();
  const { query, isSaved, canChangeConnection } = useWatched(draft.state);
  const revertAction = useRevertAction(draft, code);
  const copyLinkAction = useCopyLinkAction('query', query?.id ?? '');
  const actions = [
    canChangeConnection && connectionAction,
    query && copyLinkAction,
    query && !isSaved && revertAction,
  ].flatMap((action) => action || []);
  if (actions.length === 0) return <IconButton outlined {...assistantAction} />;
  const title = query?.title ?? t('queries.add');
  return (
    <IconButton
      outlined
      icon={Ellipsis}
      label={t('editor.menu')}
      onPress={() => showMenu(title, [assistantAction, ...actions])}
    />
  );
}

function useRevertAction(draft: Draft, code: CodeText): MenuAction {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const revert = useMutation({
    mutationFn: () => draft.revert(),
    onSuccess: () => {
      code.insert(draft.text, { start: 0, end: code.text.length });
      code.setIsEditing(false);
    },
  });

  async function askAndRevert() {
    const agreed = await confirm({
      title: t('queries.unsaved.title'),
      message: t('common.discard.message'),
      confirmLabel: t('queries.unsaved.confirm'),
      destructive: true,
    });
    if (agreed) revert.mutate();
  }

  return { icon: Undo, label: t('queries.unsaved.revert'), onPress: askAndRevert };
}
