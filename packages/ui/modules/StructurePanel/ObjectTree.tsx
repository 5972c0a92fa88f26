import type { DatabaseObject, ObjectName } from '@core/services/catalog/databaseObject';
import { useMutation } from '@tanstack/react-query';
import { Block } from '@ui/components/Block';
import { EmptyState } from '@ui/components/EmptyState';
import { SearchField } from '@ui/components/Field/SearchField';
import { Loaded } from '@ui/components/Loaded';
import { NoMatches } from '@ui/components/NoMatches';
import { usePullToRefresh } from '@ui/hooks/usePullToRefresh';
import { useObjects } from '@ui/service/catalog';
import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useLineHeight } from './LineFrame';
import { LineView } from './LineView';
import { useTree } from './useTree';

const LINES_ON_A_SCREEN = 16;
const SCREENS_KEPT_READY = 7;

interface Props {
  connectionId: string;
  /** Starts with this table searched for and its columns shown. */
  startAt?: ObjectName;
  /** Takes a tap on any object. Without it, a table or view shows its columns. */
  onOpen?(object: DatabaseObject): void;
  onPick?(quotedName: string): void;
}

/** A database's schemas and their objects, with search. */
export function ObjectTree(props: Props) {
  const objects = useObjects(props.connectionId);
  return <Loaded query={objects}>{(data) => <Tree {...props} objects={data} reload={objects.refetch} />}</Loaded>;
}

interface TreeProps extends Props {
  objects: DatabaseObject[];
  reload(): Promise<unknown>;
}

function Tree({ connectionId, objects, reload, startAt, onOpen, onPick }: TreeProps) {
  const { t } = useTranslation();
  const { lines, search, setSearch, toggleBranch, toggleColumns, showsColumns } = useTree(
    connectionId,
    objects,
    startAt,
  );
  const refreshing = useMutation({ mutationFn: () => reload() });
  const refreshControl = usePullToRefresh(refreshing.isPending, refreshing.mutate);
  const lineHeight = useLineHeight();
  const actions = { toggleBranch, toggleColumns, showsColumns, onOpen, onPick };

  if (objects.length === 0) {
    return (
      <EmptyState
        icon={Database}
        title={t('catalog.empty.title')}
        message={t('catalog.empty.message')}
        action={{
          kind: 'outlined',
          label: t('catalog.empty.refresh'),
          busy: refreshing.isPending,
          onPress: refreshing.mutate,
        }}
      />
    );
  }

  return (
    <>
      <Block>
        <SearchField label={t('catalog.search')} value={search} onChangeText={setSearch} />
      </Block>
      {lines.length === 0 ? (
        <NoMatches />
      ) : (
        <FlatList
          // A new search starts at the top.
          key={search}
          data={lines}
          renderItem={({ item }) => <LineView line={item} actions={actions} />}
          getItemLayout={(_, index) => ({ index, length: lineHeight, offset: index * lineHeight })}
          initialNumToRender={LINES_ON_A_SCREEN}
          maxToRenderPerBatch={LINES_ON_A_SCREEN}
          windowSize={SCREENS_KEPT_READY}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
}
