import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from './useLeaveGuard';

/** Asks before a screen with unsaved changes closes. Call `allowLeaving` once they are saved, before navigating. */
export function useDiscardGuard(hasChanges: boolean) {
  const confirmDiscard = useConfirmDiscard();
  const mayLeave = useRef(false);

  useLeaveGuard(hasChanges, () => mayLeave.current || confirmDiscard());

  return {
    allowLeaving: () => {
      mayLeave.current = true;
    },
  };
}

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });
}
