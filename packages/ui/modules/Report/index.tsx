import { type UseQueryResult, useMutation } from '@tanstack/react-query';
import { Block } from '@ui/components/Block';
import { IconButton } from '@ui/components/IconButton';
import { Section } from '@ui/components/Section';
import { Text } from '@ui/components/Text';
import { usePullToRefresh } from '@ui/hooks/usePullToRefresh';
import { DatabaseScreen } from '@ui/modules/LinkNotice/DatabaseScreen';
import { useConnection } from '@ui/service/connections';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

export interface ReportPart {
  title?: string;
  /** Stands above the rows. */
  notice?: ReactElement | false;
  rows?: ReactElement[];
  /** What to say when there are no rows. A part that has nothing to show is left out. */
  whenEmpty?: string;
}

interface Props<Data> {
  connectionId: string;
  title: string;
  /** The connection's name, unless it is given. */
  subtitle?: string;
  query: UseQueryResult<Data>;
  partsOf(data: Data): ReportPart[];
  /** Fills the screen when no part has anything to show. */
  empty?: ReactElement;
}

/** A screen that lists what the server said, and asks again on a pull or a tap. */
export function Report<Data>({ connectionId, title, subtitle, query, partsOf, empty }: Props<Data>) {
  const { t } = useTranslation();
  const connection = useConnection(connectionId).data;
  const refreshing = useMutation({ mutationFn: () => query.refetch() });
  const refresh = () => refreshing.mutate();
  const refreshControl = usePullToRefresh(refreshing.isPending, refresh);
  return (
    <DatabaseScreen
      connectionId={connectionId}
      query={query}
      title={title}
      subtitle={subtitle ?? connection?.name}
      actions={<IconButton outlined icon={RefreshCw} label={t('admin.refresh')} onPress={refresh} />}
    >
      {(data) => (
        <FlatList
          data={partsOf(data).flatMap(linesOf)}
          renderItem={({ item }) => item.element}
          ListEmptyComponent={empty}
          contentContainerStyle={styles.content}
          initialNumToRender={20}
          refreshControl={refreshControl}
        />
      )}
    </DatabaseScreen>
  );
}

function linesOf({ title, notice, rows = [], whenEmpty }: ReportPart, part: number) {
  const emptyText = rows.length === 0 && whenEmpty;
  if (rows.length === 0 && !notice && !emptyText) return [];
  const notes = (notice || emptyText) && (
    <Block>
      {notice}
      {emptyText && <Text color="textMuted">{emptyText}</Text>}
    </Block>
  );
  const head = title ? <Section title={title}>{notes}</Section> : notes;
  return (head ? [head, ...rows] : rows).map((element, line) => ({ key: `${part} ${line}`, element }));
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
