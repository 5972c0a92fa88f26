import { placeAt } from '@core/services/completion/placeAt';
import { suggest, tablesOf } from '@core/services/completion/suggest';
import { Vocabulary } from '@core/services/completion/Vocabulary';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDescriptions, useObjectsQuery } from './catalog';
import { useLinkStatus } from './links';

const NAMES_STAY_FRESH_MS = 60_000;

/** The database's names, once they are wanted. Typing never dials a server: it uses a connection that is open. */
export function useVocabulary(connectionId: string, isWanted: boolean): Vocabulary {
  const isConnected = useLinkStatus(connectionId).state === 'connected';
  const { data } = useQuery({
    ...useObjectsQuery(connectionId),
    enabled: isWanted && isConnected,
    staleTime: NAMES_STAY_FRESH_MS,
  });
  return useMemo(() => new Vocabulary((isConnected && data) || []), [isConnected, data]);
}

/** What fits at the cursor, of the names that are known by now. Columns join in when the server has sent them. */
export function useSuggestions(connectionId: string, vocabulary: Vocabulary, text: string, cursor: number) {
  const place = useMemo(() => placeAt(text, cursor), [text, cursor]);
  const tables = tablesOf(place?.sources ?? [], vocabulary);
  const descriptions = useDescriptions(connectionId, tables);
  if (!place) return [];
  return suggest(
    place,
    vocabulary,
    (table) => descriptions[tables.indexOf(table)].data?.columns.map(({ name }) => name) ?? [],
  );
}
