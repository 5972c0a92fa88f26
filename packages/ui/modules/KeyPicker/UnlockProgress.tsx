import { ProgressBar } from '@ui/components/ProgressBar';
import { useTranslation } from 'react-i18next';

export function UnlockProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  return <ProgressBar label={t('sshKeys.passphrase.unlocking')} fraction={fraction} />;
}
