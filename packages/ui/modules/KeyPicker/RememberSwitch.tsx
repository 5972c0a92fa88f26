import { SwitchRow } from '@ui/components/SwitchRow';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

export function RememberSwitch(props: Omit<ComponentProps<typeof SwitchRow>, 'title'>) {
  const { t } = useTranslation();
  const detail = t(props.value ? 'sshKeys.passphrase.remembered' : 'sshKeys.passphrase.asked');
  return <SwitchRow title={t('sshKeys.passphrase.remember')} detail={detail} {...props} />;
}
