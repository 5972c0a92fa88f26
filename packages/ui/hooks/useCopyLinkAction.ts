import { type LinkedKind, linkTo } from '@core/services/shortcuts/appLink';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { useCopy } from './useCopy';

/** The menu entry that copies a saved item's link, for Apple's Shortcuts or an Android launcher. */
export function useCopyLinkAction(kind: LinkedKind, id: string) {
  const { t } = useTranslation();
  const copy = useCopy();
  return { label: t('sync.copyLink'), icon: Link, onPress: () => copy(linkTo(kind, id)) };
}
