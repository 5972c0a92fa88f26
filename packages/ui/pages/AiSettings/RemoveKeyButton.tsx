import { Button } from '@ui/components/Button';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useRemoveAiKey } from '@ui/service/ai';
import { useTranslation } from 'react-i18next';

export function RemoveKeyButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remove = useRemoveAiKey();

  async function askAndRemove() {
    const agreed = await confirm({
      title: t('ai.removeKey.title'),
      message: t('ai.removeKey.message'),
      confirmLabel: t('ai.removeKey.confirm'),
      destructive: true,
    });
    if (agreed) remove.mutate();
  }

  return <Button label={t('ai.removeKey.label')} busy={remove.isPending} onPress={askAndRemove} />;
}
