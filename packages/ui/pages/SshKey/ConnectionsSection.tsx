import { useNavigation } from '@react-navigation/native';
import { Row } from '@ui/components/Row';
import { Section } from '@ui/components/Section';
import { useConnectionsUsingKey } from '@ui/service/sshKeys';
import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';

export function ConnectionsSection({ keyId }: { keyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connections = useConnectionsUsingKey(keyId);
  return (
    <Section title={t('sshKeys.connections.title')}>
      {connections.length === 0 && <Row title={t('sshKeys.connections.none')} color="textMuted" />}
      {connections.map(({ id, name }) => (
        <Row
          key={id}
          icon={Database}
          title={name}
          onPress={() => navigation.navigate('ConnectionEditor', { connectionId: id })}
        />
      ))}
    </Section>
  );
}
