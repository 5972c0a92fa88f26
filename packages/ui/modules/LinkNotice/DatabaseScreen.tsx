import type { UseQueryResult } from '@tanstack/react-query';
import { Loaded } from '@ui/components/Loaded';
import { Screen, type ScreenProps } from '@ui/components/Screen/Screen';
import type { ReactNode } from 'react';
import { LinkNotice } from '.';

interface Props<Data> extends Omit<ScreenProps, 'children'> {
  connectionId: string;
  query: UseQueryResult<Data>;
  /** Stays above the content while that loads or fails. */
  top?: ReactNode;
  /** Left out where another screen takes over once the data is there. */
  children?(data: Data): ReactNode;
}

/** A screen that shows what a connection's server answered, and the state of its link. */
export function DatabaseScreen<Data>({ connectionId, query, top, children, ...screen }: Props<Data>) {
  return (
    <Screen {...screen}>
      <LinkNotice connectionId={connectionId} shownError={query.error} />
      {top}
      <Loaded query={query}>{(data) => children?.(data)}</Loaded>
    </Screen>
  );
}
