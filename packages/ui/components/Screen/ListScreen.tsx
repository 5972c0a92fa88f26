import type { RecordList } from '@core/services/storage/RecordStore';
import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Loaded } from '../Loaded';
import { Screen } from './Screen';

interface Props<Item> {
  title: string;
  query: UseQueryResult<RecordList<Item>>;
  add: { label: string; onPress(): void };
  empty: Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'message'>;
  /** Above the list. */
  notice: ReactNode;
  children(records: Item[]): ReactNode;
}

/** A screen of saved records. Its add button is in the header, or in the empty state while there are none. */
export function ListScreen<Item>({ title, query, add, empty, notice, children }: Props<Item>) {
  const hasAny = Boolean(query.data?.records.length);
  const addAction = { icon: Plus, ...add };

  return (
    <Screen title={title} actions={hasAny && <IconButton outlined {...addAction} />}>
      {notice}
      <Loaded query={query}>
        {({ records }) => (hasAny ? children(records) : <EmptyState {...empty} action={addAction} />)}
      </Loaded>
    </Screen>
  );
}
