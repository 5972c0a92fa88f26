import { useWatched } from '@ui/hooks/useWatched';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  return useWatched(useServices().networkId) !== null;
}
