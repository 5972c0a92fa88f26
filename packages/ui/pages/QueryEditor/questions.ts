import type { EditorState } from '@core/services/editor/EditorSession';
import type { SessionLoss } from '@core/services/editor/ServerSession';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useTranslation } from 'react-i18next';
import { describeLoss } from './describeLoss';

/** Asks before leaving would roll a transaction back or stop a query. */
export function useLeaveGuard({ inTransaction, activity }: EditorState) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const atStake = inTransaction ? 'transaction' : 'running';

  usePreventRemove(inTransaction || activity === 'running', async ({ data }) => {
    const agreed = await confirm({
      title: t(`editor.${atStake}.leaveTitle`),
      message: t(`editor.${atStake}.leaveMessage`),
      confirmLabel: t(`editor.${atStake}.leave`),
      cancelLabel: t('editor.stay'),
      destructive: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });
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
