import { hasCode, hintOf, messageOf } from '@core/ports/errors';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from './Banner';

interface Props extends Pick<ComponentProps<typeof Banner>, 'action'> {
  error: unknown;
}

/** What went wrong and what to do next. A refusal by the phone leads to its Settings. */
export function ErrorBanner({ error, action }: Props) {
  const openSettings = useOpenSettingsAction();
  const nextStep = hasCode(error, 'permissionDenied') ? openSettings : action;
  return <Banner tone="danger" title={messageOf(error)} message={hintOf(error)} action={nextStep} />;
}

export function useOpenSettingsAction() {
  const { t } = useTranslation();
  return { label: t('common.error.openSettings'), onPress: () => Linking.openSettings() };
}
