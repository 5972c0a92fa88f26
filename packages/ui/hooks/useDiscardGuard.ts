import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

/** Asks before a screen with unsaved changes closes. Call `allowLeaving` once they are saved, before navigating. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (mayLeave.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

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
