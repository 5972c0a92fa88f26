import type { Connection } from '@core/services/connections/connection';
import { formatServerName } from '@core/services/connections/serverName';
import { useNavigation } from '@react-navigation/native';
import { ActionRow } from '@ui/components/ActionRow';
import { ColorTile } from '@ui/components/ColorTile';
import { Tag } from '@ui/components/Tag';
import { useConnect } from '@ui/modules/ConnectProgress/useConnect';
import { useLinkStatus } from '@ui/service/links';
import { useIsOnline } from '@ui/service/network';
import { space } from '@ui/theme/metrics';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnectionActions } from './useConnectionActions';

const STATE_TONES = { tunnelling: 'info', connecting: 'info', connected: 'success', failed: 'danger' } as const;

export function ConnectionRow({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connect = useConnect();
  const actions = useConnectionActions(connection);
  const { state } = useLinkStatus(connection.id);

  async function open() {
    const isConnected = state === 'connected' || (await connect(connection));
    if (isConnected) navigation.navigate('Browser', { connectionId: connection.id });
  }

  return (
    <ActionRow
      title={connection.name}
      detail={[formatServerName(connection), connection.database].filter(Boolean).join(' · ')}
      leading={<ColorTile colorTag={connection.colorTag} />}
      actions={actions}
      onPress={open}
    >
      {(connection.ssh || state !== 'disconnected') && (
        <View style={styles.tags}>
          {connection.ssh && <Tag icon={Route} label={t('connections.tunnel')} />}
          {state !== 'disconnected' && <StateTag state={state} />}
        </View>
      )}
    </ActionRow>
  );
}

function StateTag({ state }: { state: keyof typeof STATE_TONES }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Tag tone="warning" label={t('common.error.offline')} />;
  return <Tag tone={STATE_TONES[state]} label={t(`connections.state.${state}`)} />;
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.xs },
});
