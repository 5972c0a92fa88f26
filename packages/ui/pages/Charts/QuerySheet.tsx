import { type Query, searchQueries } from '@core/services/queries/savedQuery';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { SearchField } from '@ui/components/Field/SearchField';
import { List } from '@ui/components/List';
import { NoMatches } from '@ui/components/NoMatches';
import { Row } from '@ui/components/Row';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { useConnectionName } from '@ui/modules/SavedChart/useConnectionName';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  queries: Query[];
  onChoose(id: string): void;
  onWrite(): void;
}

/** Asks which saved query a new chart draws. */
export function QuerySheet({ queries, onChoose, onWrite }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <Sheet
      tall
      title={t('charts.chooseQuery')}
      footer={<Button grow label={t('charts.empty.writeQuery')} onPress={onWrite} />}
    >
      <Block>
        <SearchField label={t('charts.searchQueries')} value={search} onChangeText={setSearch} />
      </Block>
      <List
        data={searchQueries(queries, search)}
        renderItem={({ item }) => <QueryRow query={item} onPress={() => onChoose(item.id)} />}
        ListEmptyComponent={<NoMatches />}
      />
    </Sheet>
  );
}

function QueryRow({ query, onPress }: { query: Query; onPress(): void }) {
  return <Row title={query.title} detail={useConnectionName(query)} onPress={onPress} />;
}
