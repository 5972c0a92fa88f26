import { type DatabaseObject, hasRows } from '@core/services/catalog/databaseObject';
import { formatServerName } from '@core/services/connections/serverName';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { Screen } from '@ui/components/Screen/Screen';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { LinkNotice } from '@ui/modules/LinkNotice';
import { ObjectTree } from '@ui/modules/StructurePanel/ObjectTree';
import type { PageProps } from '@ui/router/routes';
import { useObjects } from '@ui/service/catalog';
import { useConnection } from '@ui/service/connections';
import { useNoteOpened } from '@ui/service/shortcuts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDatabaseActions } from './useDatabaseActions';
import { useReloadOnReturn } from './useReloadOnReturn';

export function BrowserPage({ route, navigation }: PageProps<'Browser'>) {
  const { connectionId } = route.params;
  const { t } = useTranslation();
  const connection = useConnection(connectionId).data;
  const objects = useObjects(connectionId);
  const openMenu = useMenu();
  const databaseActions = useDatabaseActions(connectionId);
  const reloadOnReturn = useReloadOnReturn(connectionId);
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const title = connection?.name ?? '';
  useNoteOpened(connectionId);

  const queryEditor = {
    icon: SquareTerminal,
    label: t('catalog.browser.queryEditor'),
    onPress: () => {
      reloadOnReturn();
      navigation.navigate('QueryEditor', { connectionId });
    },
  };
  const showMenu = () => openMenu(title, [queryEditor, ...databaseActions]);

  function openObject(object: DatabaseObject) {
    const params = { connectionId, schema: object.schema, name: object.name };
    if (hasRows(object)) return navigation.navigate('Table', params);
    reloadOnReturn();
    navigation.navigate('Routine', params);
  }

  return (
    <Screen
      title={title}
      subtitle={connection && [connection.database, formatServerName(connection)].filter(Boolean).join(' · ')}
      actions={<IconButton outlined icon={Ellipsis} label={t('catalog.browser.menu')} onPress={showMenu} />}
      footer={!isTyping && <Button grow kind="primary" {...queryEditor} />}
    >
      <LinkNotice connectionId={connectionId} shownError={objects.error} />
      <ObjectTree connectionId={connectionId} onOpen={openObject} />
    </Screen>
  );
}
