import type { Watched } from '@core/ports/watched';
import { useSyncExternalStore } from 'react';

export function useWatched<Value>(watched: Watched<Value>): Value {
  return useSyncExternalStore(watched.subscribe, watched.current);
}
