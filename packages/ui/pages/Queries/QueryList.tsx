import { type Query, searchQueries } from '@core/services/queries/savedQuery';
import { Block } from '@ui/components/Block';
import { SearchField } from '@ui/components/Field/SearchField';
import { List } from '@ui/components/List';
import { NoMatches } from '@ui/components/NoMatches';
import { Skeleton } from '@ui/components/Skeleton';
import { useCharts } from '@ui/service/charts';
import { useConnections } from '@ui/service/connections';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryRow } from './QueryRow';

export function QueryList({ queries }: { queries: Query[] }) {
  const { t } = useTranslation();
  const connections = useConnections();
  const charts = useCharts();
  const [search, setSearch] = useState('');
  const matches = searchQueries(queries, search);
  if (connections.isPending || charts.isPending) return <Skeleton />;

  const renderQuery = ({ item }: { item: Query }) => (
    <QueryRow
      query={item}
      connection={connections.data?.records.find(({ id }) => id === item.connectionId)}
      allCharts={charts.data?.records}
    />
  );

  return (
    <>
      <Block>
        <SearchField label={t('queries.search')} value={search} onChangeText={setSearch} />
      </Block>
      {matches.length === 0 ? (
        <NoMatches />
      ) : (
        <List data={matches} renderItem={renderQuery} keyboardDismissMode="on-drag" />
      )}
    </>
  );
}
