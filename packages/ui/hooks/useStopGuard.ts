import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from './useLeaveGuard';

/** Asks before a screen closes and so stops the SQL that it is running. */
export function useStopGuard(isRunning: boolean, title: string) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const question = {
    title,
    message: t('editor.running.leaveMessage'),
    confirmLabel: t('editor.running.leave'),
    cancelLabel: t('editor.stay'),
    destructive: true,
  };

  useLeaveGuard(isRunning, () => confirm(question));
}
