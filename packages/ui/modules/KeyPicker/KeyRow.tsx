import { asksForPassphrase, formatKeyType, type SshKey } from '@core/services/sshKeys/sshKey';
import { Row } from '@ui/components/Row';
import { Text } from '@ui/components/Text';
import { useConnectionsUsingKey } from '@ui/service/sshKeys';
import Cpu from 'lucide-react-native/icons/cpu';
import KeyRound from 'lucide-react-native/icons/key-round';
import Nfc from 'lucide-react-native/icons/nfc';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

const ICONS = { keyFile: KeyRound, secureChip: Cpu, nfcKey: Nfc };

interface Props extends Pick<ComponentProps<typeof Row>, 'chosen' | 'onPress'> {
  sshKey: SshKey;
}

export function KeyRow({ sshKey, ...row }: Props) {
  const { t } = useTranslation();
  const count = useConnectionsUsingKey(sshKey.id).length;
  const facts = [
    sshKey.kind === 'keyFile' ? formatKeyType(sshKey) : t(`connections.ssh.methods.${sshKey.kind}`),
    count > 0 && t('sshKeys.usedBy', { count }),
    asksForPassphrase(sshKey) && t('sshKeys.asksEachTime'),
  ];
  return (
    <Row icon={ICONS[sshKey.kind]} title={sshKey.name} detail={facts.filter(Boolean).join(' · ')} {...row}>
      <Text variant="mono" color="textMuted" numberOfLines={1}>
        {sshKey.fingerprint}
      </Text>
    </Row>
  );
}
