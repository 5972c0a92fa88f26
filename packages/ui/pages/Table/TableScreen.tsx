import type { OpenTable } from '@core/services/rows/RowService';
import { PAGE_SIZE, type RowQuery } from '@core/services/rows/rowQuery';
import { useNavigation } from '@react-navigation/native';
import { counted } from '@ui/assets/i18n/counted';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';
import { IconButton } from '@ui/components/IconButton';
import { showSuccess } from '@ui/components/Toast';
import { DatabaseScreen } from '@ui/modules/LinkNotice/DatabaseScreen';
import { useCatchUpPage, useRowPage } from '@ui/service/rows';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from './FilterBar';
import { Pager } from './Pager';
import { TableGrid } from './TableGrid';
import { TableMenu } from './TableMenu';

interface Props {
  table: OpenTable;
  query: RowQuery;
  onQuery(query: RowQuery): void;
  describeAgain(): void;
}

export function TableScreen({ table, query, onQuery, describeAgain }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connectionId, schema, name, readOnly } = table;
  const [page, setPage] = useState(0);
  const rowPage = useRowPage(table, query, page);
  const catchUp = useCatchUpPage(table, query, page);
  const loaded = rowPage.isSuccess && !rowPage.isPlaceholderData ? rowPage.data : undefined;

  function changeQuery(change: RowQuery) {
    onQuery({ ...query, ...change });
    setPage(0);
  }

  function turnTo(next: number) {
    catchUp.mutate(undefined, {
      onSuccess: (unseen) => (unseen > 0 ? showSuccess(t('table.pager.movedIn', counted(unseen))) : setPage(next)),
    });
  }

  function refresh() {
    describeAgain();
    rowPage.refetch();
  }

  const actions = (
    <>
      <IconButton
        outlined
        icon={RefreshCw}
        label={t('table.refresh')}
        disabled={rowPage.isFetching}
        onPress={refresh}
      />
      <TableMenu table={table} loaded={loaded && { ...loaded, page }} />
    </>
  );
  const footer = (
    <>
      <Pager page={page} loaded={loaded} onTurn={turnTo} />
      {!readOnly && (
        <Button
          kind="primary"
          icon={Plus}
          label={t('table.add')}
          onPress={() => navigation.navigate('RecordEditor', { connectionId, schema, name })}
        />
      )}
    </>
  );
  const top = (
    <>
      {readOnly && (
        <Block>
          <Banner tone="neutral" title={t('table.readOnly.title')} message={t(`table.readOnly.${readOnly}`)} />
        </Block>
      )}
      <FilterBar table={table} query={query} onChange={changeQuery} />
    </>
  );

  return (
    <DatabaseScreen
      connectionId={connectionId}
      query={rowPage}
      title={name}
      subtitle={schema}
      actions={actions}
      footer={footer}
      top={top}
    >
      {({ rows }) =>
        rows.length === 0 && !rowPage.isFetching ? (
          <NoRows query={query} page={page} />
        ) : (
          <TableGrid
            table={table}
            rows={rows}
            rowsBefore={page * PAGE_SIZE}
            query={query}
            isLoading={rowPage.isFetching}
            onSort={(sort) => changeQuery({ sort })}
          />
        )
      }
    </DatabaseScreen>
  );
}

function NoRows({ query, page }: { query: RowQuery; page: number }) {
  const { t } = useTranslation();
  const onFirstPage = query.filters?.length ? 'filter' : 'table';
  const cause = page > 0 ? 'page' : onFirstPage;
  return (
    <EmptyState icon={Table} title={t(`table.empty.${cause}.title`)} message={t(`table.empty.${cause}.message`)} />
  );
}
