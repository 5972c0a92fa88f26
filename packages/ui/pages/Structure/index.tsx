import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { IconButton } from '@ui/components/IconButton';
import { useMenu } from '@ui/components/Sheet/useMenu';
import { DatabaseScreen } from '@ui/modules/LinkNotice/DatabaseScreen';
import type { PageProps } from '@ui/router/routes';
import { useDescription } from '@ui/service/catalog';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ColumnRow } from './ColumnRow';
import { useStructureActions } from './useStructureActions';

export function StructurePage({ route }: PageProps<'Structure'>) {
  const { connectionId, schema, name } = route.params;
  const { t } = useTranslation();
  const openMenu = useMenu();
  const description = useDescription(connectionId, { schema, name });
  const { tableActions, columnActions, dropping } = useStructureActions(connectionId, { schema, name });
  const canChange = description.isSuccess && description.data.kind === 'table' && !dropping.isPending;
  const fullName = `${schema}.${name}`;
  const showMenu = () => openMenu(fullName, tableActions);
  const top = (
    <>
      {dropping.isPending && (
        <Block>
          <Banner tone="info" title={t('catalog.structure.dropping')} />
        </Block>
      )}
      {dropping.isError && (
        <Block>
          <ErrorBanner error={dropping.error} action={{ label: t('common.close'), onPress: dropping.reset }} />
        </Block>
      )}
    </>
  );

  return (
    <DatabaseScreen
      connectionId={connectionId}
      query={description}
      title={t('catalog.structure.title')}
      subtitle={fullName}
      actions={
        canChange && <IconButton outlined icon={Ellipsis} label={t('catalog.structure.menu')} onPress={showMenu} />
      }
      top={top}
    >
      {(table) => (
        <FlatList
          data={table.columns}
          keyExtractor={(column) => column.name}
          renderItem={({ item }) => (
            <ColumnRow table={table} column={item} actions={canChange ? columnActions(item.name) : undefined} />
          )}
        />
      )}
    </DatabaseScreen>
  );
}
