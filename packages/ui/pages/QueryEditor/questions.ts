import type { EditorState } from '@core/services/editor/EditorSession';
import type { SessionLoss } from '@core/services/editor/ServerSession';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useLeaveGuard } from '@ui/hooks/useLeaveGuard';
import { useStopGuard } from '@ui/hooks/useStopGuard';
import { useTranslation } from 'react-i18next';
import { describeLoss } from './describeLoss';

/** Asks before leaving would roll a transaction back or stop a query. */
export function useSessionGuard({ inTransaction, activity }: EditorState) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const rollBack = {
    title: t('editor.transaction.leaveTitle'),
    message: t('editor.transaction.leaveMessage'),
    confirmLabel: t('editor.transaction.leave'),
    cancelLabel: t('editor.stay'),
    destructive: true,
  };

  useStopGuard(activity === 'running' && !inTransaction, t('editor.running.leaveTitle'));
  useLeaveGuard(inTransaction, () => confirm(rollBack));
}

export function useConfirmNewSession() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (loss: SessionLoss) =>
    confirm({
      title: t('editor.loss.question'),
      message: `${t('editor.loss.title')}. ${describeLoss(loss, t)}`,
      confirmLabel: t('editor.loss.confirm'),
      destructive: true,
    });
}
