import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

/** Asks before a screen with unsaved changes closes. Call `allowLeaving` once they are saved, before navigating. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mayLeave = useRef(false);

  const confirmDiscard = () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });

  usePreventRemove(hasChanges, async ({ data }) => {
    if (mayLeave.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      mayLeave.current = true;
    },
  };
}
