import { formatServerName } from '@core/services/connections/serverName';
import { useNavigation } from '@react-navigation/native';
import { Block } from '@ui/components/Block';
import { Loaded } from '@ui/components/Loaded';
import { Row } from '@ui/components/Row';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { Text } from '@ui/components/Text';
import { useConnections } from '@ui/service/connections';
import Database from 'lucide-react-native/icons/database';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

type Answer = { connectionId: string } | 'add';

/** Resolves with the id of the connection that the user picks, if they pick one. */
export function useChooseConnection() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  return async (chosenId: string | undefined): Promise<string | undefined> => {
    const answer = await openSheet<Answer>((close) => <ConnectionSheet chosenId={chosenId} onAnswer={close} />);
    if (answer !== 'add') return answer?.connectionId;
    navigation.navigate('ConnectionEditor', {});
    return undefined;
  };
}

function ConnectionSheet({ chosenId, onAnswer }: { chosenId?: string; onAnswer(answer: Answer): void }) {
  const { t } = useTranslation();
  const connections = useConnections();
  return (
    <Sheet title={t('queries.connection.choose')}>
      {connections.data?.records.length === 0 && (
        <Block>
          <Text color="textMuted">{t('queries.connection.none')}</Text>
        </Block>
      )}
      <Loaded query={connections}>
        {({ records }) =>
          records.map((connection) => (
            <Row
              key={connection.id}
              icon={Database}
              title={connection.name}
              detail={[formatServerName(connection), connection.database].filter(Boolean).join(' · ')}
              color={connection.id === chosenId ? 'accent' : undefined}
              value={connection.id === chosenId ? t('queries.connection.chosen') : undefined}
              trailing={null}
              onPress={() => onAnswer({ connectionId: connection.id })}
            />
          ))
        }
      </Loaded>
      <Row icon={Plus} title={t('connections.add')} onPress={() => onAnswer('add')} />
    </Sheet>
  );
}
