import type { SshKey } from '@core/services/sshKeys/sshKey';
import { useNavigation } from '@react-navigation/native';
import { Block } from '@ui/components/Block';
import { List } from '@ui/components/List';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { Text } from '@ui/components/Text';
import { Fingerprint, PublicKeyLine } from '@ui/modules/KeyPicker/PublicKey';
import { useConnectionsUsingKey } from '@ui/service/sshKeys';
import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { PassphraseSection } from './PassphraseSection';

/** What the key is, above the list of the connections that use it. */
export function KeyDetails({ sshKey }: { sshKey: SshKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useConnectionsUsingKey(sshKey.id);
  const edit = (connectionId: string) => navigation.navigate('ConnectionEditor', { connectionId });

  const facts = (
    <>
      <Block>
        <Fingerprint info={sshKey} />
        {sshKey.kind !== 'keyFile' && (
          <Text variant="caption" color="textMuted">
            {t(`sshKeys.keptIn.${sshKey.kind}`)}
          </Text>
        )}
      </Block>
      <Section title={t('sshKeys.publicKey.title')}>
        <PublicKeyLine sshKey={sshKey} />
      </Section>
      {sshKey.encrypted && <PassphraseSection sshKey={sshKey} />}
      <Section title={t('sshKeys.connections.title')}>
        {connections.length === 0 && <Row title={t('sshKeys.connections.none')} color="textMuted" />}
      </Section>
    </>
  );

  return (
    <List
      data={connections}
      renderItem={({ item }) => <Row icon={Database} title={item.name} onPress={() => edit(item.id)} />}
      ListHeaderComponent={facts}
    />
  );
}
