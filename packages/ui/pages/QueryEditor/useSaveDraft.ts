import type { Draft } from '@core/services/editor/Draft';
import { useMutation } from '@tanstack/react-query';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useEditText } from '@ui/components/Sheet/useEditText';
import { useWatched } from '@ui/hooks/useWatched';
import { useTranslation } from 'react-i18next';

/** Saves the editor's text, and first asks for a name if it is a new query. */
export function useSaveDraft(draft: Draft) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const editText = useEditText();
  const { query } = useWatched(draft.state);

  const saveNew = () =>
    editText({
      title: t('queries.save.title'),
      label: t('common.name'),
      initial: '',
      autoCapitalize: 'sentences',
      save: (title) => draft.saveAs(title),
    });

  const confirmReplace = () =>
    confirm({
      title: t('queries.save.replaceTitle'),
      message: t('queries.save.replaceMessage'),
      confirmLabel: t('queries.save.replace'),
      destructive: true,
    });

  return useMutation({
    mutationFn: async () => {
      if (!query) await saveNew();
      else if (!(await draft.isOvertaken()) || (await confirmReplace())) await draft.saveAs(query.title);
    },
  });
}
