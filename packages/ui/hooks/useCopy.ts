import { showError, showSuccess } from '@ui/components/Toast';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

/** Copies text to the clipboard and says so. */
export function useCopy() {
  const { t } = useTranslation();
  return (text: string) => setStringAsync(text).then(() => showSuccess(t('common.copied')), showError);
}
