import type { OpenTable } from '@core/services/rows/RowService';
import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@ui/components/IconButton';
import { type MenuAction, useMenu } from '@ui/components/Sheet/useMenu';
import { type LoadedPage, useExportActions } from '@ui/modules/Export/useExportActions';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

export function TableMenu({ table, loaded }: { table: OpenTable; loaded?: LoadedPage }) {
  const { connectionId, schema, name } = table;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const showMenu = useMenu();
  const exportActions = useExportActions(table, loaded);
  const actions: MenuAction[] = [
    ...exportActions,
    {
      label: t('table.structure'),
      icon: Columns3,
      onPress: () => navigate('Structure', { connectionId, schema, name }),
    },
    { label: t('admin.info.title'), icon: Info, onPress: () => navigate('TableInfo', { connectionId, schema, name }) },
    {
      label: t('importing.title'),
      icon: FileInput,
      onPress: () => navigate('Import', { connectionId, table: { schema, name } }),
    },
  ];
  const label = t('common.moreFor', { name });
  return <IconButton outlined icon={Ellipsis} label={label} onPress={() => showMenu(name, actions)} />;
}
