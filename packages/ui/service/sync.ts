import { useMutation } from '@tanstack/react-query';
import { useWatched } from '@ui/hooks/useWatched';
import { useEffect } from 'react';
import { useServices } from './useServices';
import { useStored } from './useStored';

/** Keeps saved queries and synced connections up to date while the app is open. */
export function useKeepSynced(): void {
  const { querySync, connectionSync } = useServices();
  useEffect(() => querySync.keepSynced(), [querySync]);
  useEffect(() => connectionSync.keepSynced(), [connectionSync]);
}

export function useQuerySync() {
  const { querySync } = useServices();
  return {
    fileKind: querySync.fileKind,
    setup: useStored(querySync.revision, ['querySync'], () => querySync.setup()).data,
    problem: useWatched(querySync.problem),
    turnOn: useMutation({ mutationFn: () => querySync.turnOn() }),
    turnOff: useMutation({ mutationFn: () => querySync.turnOff() }),
    shareNewFile: useMutation({ mutationFn: () => querySync.shareNewFile() }),
    sync: useMutation({ mutationFn: () => querySync.sync() }),
  };
}

export function useConnectionSyncProblem(): unknown {
  return useWatched(useServices().connectionSync.problem);
}
