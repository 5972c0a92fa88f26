import type { ForeignKey } from '@core/services/catalog/tableDescription';
import type { Choice } from '@core/services/rows/choices';
import type { OpenTable } from '@core/services/rows/RowService';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';
import { ErrorState } from '@ui/components/ErrorState';
import { SearchField } from '@ui/components/Field/SearchField';
import { Loaded } from '@ui/components/Loaded';
import { NoMatches } from '@ui/components/NoMatches';
import { Row } from '@ui/components/Row';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Skeleton } from '@ui/components/Skeleton';
import { useChoices, useOpenTable } from '@ui/service/rows';
import Table from 'lucide-react-native/icons/table';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

/** Each search reads the whole referenced table, so it waits for a pause in the typing. */
const TYPING_PAUSE_MS = 300;

interface Props {
  foreignKey: ForeignKey;
  onPick(values: string[]): void;
}

export function ForeignKeySheet({ connectionId, ...props }: Props & { connectionId: string }) {
  const { t } = useTranslation();
  const { referenced } = props.foreignKey;
  const table = useOpenTable(connectionId, referenced);
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <Sheet tall title={t('table.picker.title', { table: referenced.name })}>
      <Block>
        <SearchField
          label={t('table.picker.search', { table: referenced.name })}
          value={typed}
          onChangeText={setTyped}
        />
      </Block>
      <Loaded query={table}>{(open) => <ChoiceList {...props} referenced={open} search={search} />}</Loaded>
    </Sheet>
  );
}

function ChoiceList({ referenced, foreignKey, search, onPick }: Props & { referenced: OpenTable; search: string }) {
  const { t } = useTranslation();
  const choices = useChoices(referenced, foreignKey, search);

  if (choices.isPending) return <Skeleton />;
  if (choices.isError) return <ErrorState error={choices.error} onRetry={choices.refetch} />;
  if (choices.data.length === 0 && search) return <NoMatches />;
  if (choices.data.length === 0) {
    return <EmptyState icon={Table} title={t('table.empty.table.title')} message={t('table.empty.table.message')} />;
  }

  function renderChoice({ values, label }: Choice) {
    const key = values.map((value, at) => `${foreignKey.referencedColumns[at]} = ${value}`).join(', ');
    return <Row title={label || key} detail={label ? key : undefined} trailing={null} onPress={() => onPick(values)} />;
  }

  const more = (
    <Block>
      <Button label={t('table.picker.more')} busy={choices.isFetchingNextPage} onPress={choices.fetchNextPage} />
    </Block>
  );
  return (
    <FlatList
      data={choices.data}
      renderItem={({ item }) => renderChoice(item)}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={choices.hasNextPage ? more : null}
    />
  );
}
