import { hasCode, hintOf, messageOf } from '@core/ports/errors';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from './Banner';

/** What went wrong and what to do next. A refusal by the phone leads to its Settings. */
export function ErrorBanner({ error }: { error: unknown }) {
  const openSettings = useOpenSettingsAction();
  const action = hasCode(error, 'permissionDenied') ? openSettings : undefined;
  return <Banner tone="danger" title={messageOf(error)} message={hintOf(error)} action={action} />;
}

export function useOpenSettingsAction() {
  const { t } = useTranslation();
  return { label: t('common.error.openSettings'), onPress: () => Linking.openSettings() };
}
