import { useTranslation } from 'react-i18next';
import { useEditText } from './useEditText';

/** Asks for a new name for something saved on the phone. */
export function useRename() {
  const { t } = useTranslation();
  const editText = useEditText();
  return (name: string, save: (name: string) => Promise<unknown>, title: string = t('common.rename')) =>
    editText({
      title,
      label: t('common.name'),
      initial: name,
      autoCapitalize: 'sentences',
      check: (text) => (text.trim() === '' ? t('common.nameRequired') : undefined),
      save: (text) => save(text.trim()),
    });
}
