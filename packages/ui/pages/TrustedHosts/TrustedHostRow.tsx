import type { TrustedHost } from '@core/services/hostKeys/trustedHost';
import { ActionRow } from '@ui/components/ActionRow';
import { useConfirm } from '@ui/components/Sheet/useConfirm';
import { Text } from '@ui/components/Text';
import { useCopy } from '@ui/hooks/useCopy';
import { dayOfTrust, nameOfHost } from '@ui/modules/ConnectPrompts/hostWords';
import { useForgetHost } from '@ui/service/hostKeys';
import Copy from 'lucide-react-native/icons/copy';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';

export function TrustedHostRow({ host }: { host: TrustedHost }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const copy = useCopy();
  const forgetting = useForgetHost();
  const name = nameOfHost(t, host);

  async function forget() {
    const isSure = await confirm({
      title: t('tunnel.trustedHosts.forgetTitle', { host: name }),
      message: t('tunnel.trustedHosts.forgetMessage'),
      confirmLabel: t('tunnel.trustedHosts.forget'),
      destructive: true,
    });
    if (isSure) forgetting.mutate(host.id);
  }

  return (
    <ActionRow
      title={name}
      detail={t('tunnel.trustedHosts.detail', { type: host.type, date: dayOfTrust(host) })}
      actions={[
        { label: t('tunnel.trustedHosts.copy'), icon: Copy, onPress: () => copy(host.fingerprint) },
        { label: t('tunnel.trustedHosts.forget'), icon: ShieldOff, destructive: true, onSwipe: true, onPress: forget },
      ]}
    >
      <Text variant="mono">{host.fingerprint}</Text>
    </ActionRow>
  );
}
