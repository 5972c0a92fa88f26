import type { Draft } from '@core/services/editor/Draft';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useWatched } from '@ui/hooks/useWatched';
import type { CodeText } from '@ui/modules/CodeInput/useCodeText';
import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useSaveDraft } from './useSaveDraft';

export function SaveButton({ draft, isBlank }: { draft: Draft; isBlank: boolean }) {
  const { t } = useTranslation();
  const { isSaved } = useWatched(draft.state);
  const save = useSaveDraft(draft);
  return (
    <Button
      icon={isSaved ? Check : undefined}
      label={t(isSaved ? 'queries.save.saved' : 'common.save')}
      disabled={isSaved || isBlank || save.isPending}
      onPress={() => save.mutate()}
    />
  );
}

/** Shows while a saved query has changes that are not saved. */
export function RevertButton({ draft, code }: { draft: Draft; code: CodeText }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { query, isSaved } = useWatched(draft.state);
  const revert = useMutation({
    mutationFn: () => draft.revert(),
    onSuccess: () => {
      code.insert(draft.text, { start: 0, end: code.text.length });
      code.setIsEditing(false);
    },
  });
  if (!query || isSaved) return null;

  async function askAndRevert() {
    const agreed = await confirm({
      title: t('queries.unsaved.title'),
      message: t('common.discard.message'),
      confirmLabel: t('queries.unsaved.confirm'),
      destructive: true,
    });
    if (agreed) revert.mutate();
  }

  return <IconButton outlined icon={Undo} label={t('queries.unsaved.revert')} onPress={askAndRevert} />;
}
