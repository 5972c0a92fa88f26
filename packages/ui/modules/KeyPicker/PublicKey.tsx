import type { PublicKeyInfo } from '@core/ports/keyFiles';
import { authorizedKeysLine, formatKeyType, type SshKey } from '@core/services/sshKeys/sshKey';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { useFieldBox } from '@ui/components/Field/useFieldBox';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { useCopy } from '@ui/hooks/useCopy';
import { useSharePublicKey } from '@ui/service/sshKeys';
import { space } from '@ui/theme/metrics';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function Fingerprint({ info }: { info: PublicKeyInfo }) {
  const { t } = useTranslation();
  return (
    <View style={styles.fingerprint}>
      <Text variant="label">{t('sshKeys.fingerprint', { type: formatKeyType(info) })}</Text>
      <Text selectable variant="mono" color="textMuted">
        {info.fingerprint}
      </Text>
    </View>
  );
}

/** The `authorized_keys` line, and what to do with it. */
export function PublicKeyLine({ sshKey }: { sshKey: SshKey }) {
  const { t } = useTranslation();
  const box = useFieldBox('field');
  return (
    <Block>
      <Text variant="caption" color="textMuted">
        {t('sshKeys.publicKey.hint')}
      </Text>
      <View style={[box, styles.box]}>
        <Text variant="mono" numberOfLines={5} style={styles.line}>
          {authorizedKeysLine(sshKey)}
        </Text>
      </View>
    </Block>
  );
}

export function PublicKeyButtons({ sshKey }: { sshKey: SshKey }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const share = useSharePublicKey(sshKey.id);
  return (
    <>
      <Button grow icon={Share} label={t('common.share')} busy={share.isPending} onPress={share.mutate} />
      <Button
        grow
        kind="primary"
        icon={Copy}
        label={t('sshKeys.publicKey.copy')}
        onPress={() => copy(authorizedKeysLine(sshKey))}
      />
    </>
  );
}

/** Follows generating, since a new key is of no use until the bastion knows it. */
export function PublicKeySheet({ sshKey }: { sshKey: SshKey }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sshKeys.generate.next')} footer={<PublicKeyButtons sshKey={sshKey} />}>
      <PublicKeyLine sshKey={sshKey} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fingerprint: { gap: space.xs },
  box: { padding: space.md },
  line: { flex: 1 },
});
