import type { Connection } from '@core/services/connections/connection';
import { formatServerName } from '@core/services/connections/serverName';
import { useNavigation } from '@react-navigation/native';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { ColorTile } from '@ui/components/ColorTile';
import { List } from '@ui/components/List';
import { Loaded } from '@ui/components/Loaded';
import { Row } from '@ui/components/Row';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { Text } from '@ui/components/Text';
import { useConnections } from '@ui/service/connections';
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

  const renderConnection = ({ item }: { item: Connection }) => (
    <Row
      leading={<ColorTile colorTag={item.colorTag} />}
      title={item.name}
      detail={[formatServerName(item), item.database].filter(Boolean).join(' · ')}
      chosen={item.id === chosenId}
      onPress={() => onAnswer({ connectionId: item.id })}
    />
  );
  const none = (
    <Block>
      <Text color="textMuted">{t('queries.connection.none')}</Text>
    </Block>
  );
  const footer = <Button grow icon={Plus} label={t('connections.add')} onPress={() => onAnswer('add')} />;

  return (
    <Sheet hasList title={t('queries.connection.choose')} footer={footer}>
      <Loaded query={connections}>
        {({ records }) => <List data={records} renderItem={renderConnection} ListEmptyComponent={none} />}
      </Loaded>
    </Sheet>
  );
}
