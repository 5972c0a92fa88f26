import type { UnreadableGroup } from '@core/services/storage/UnreadableService';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { useRemoveUnreadable } from '@ui/service/unreadable';
import { useTranslation } from 'react-i18next';

/** Reports the saved records that a screen had to leave out, if there are any, and offers to delete them. */
export function UnreadableNotice({ group, count = 0 }: { group: UnreadableGroup; count: number | undefined }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const removal = useRemoveUnreadable(group);
  if (count === 0) return null;

  async function askToRemove() {
    const agrees = await confirm({
      title: t('unreadable.question', { count }),
      message: `${t(`unreadable.loss.${group}`)} ${t('unreadable.final')}`,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agrees) removal.mutate();
  }

  return (
    <Block>
      <Banner
        tone="warning"
        message={t('unreadable.notice', { count })}
        action={{ label: t('unreadable.action', { count }), onPress: askToRemove }}
      />
    </Block>
  );
}
