import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Block } from './Block';

/** Reports the saved records that a list had to leave out, if there are any. */
export function UnreadableNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Block>
      <Banner tone="warning" message={t('common.unreadable', { count })} />
    </Block>
  );
}
