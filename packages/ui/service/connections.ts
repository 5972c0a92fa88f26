import { useMutation } from '@tanstack/react-query';
import { useServices } from './useServices';
import { useStored } from './useStored';

export function useConnections() {
  const { connections } = useServices();
  return useStored(connections.revision, ['connections'], () => connections.list());
}

/** With just one connection, a new query or script need not ask for it. */
export function useOnlyConnectionId(): string | undefined {
  const records = useConnections().data?.records;
  return records?.length === 1 ? records[0].id : undefined;
}

export function useConnection(id: string) {
  const { connections } = useServices();
  return useStored(connections.revision, ['connections', id], () => connections.get(id));
}

/** Which of a connection's passwords the keychain holds. A connection that is not saved yet has none. */
export function useSavedPasswordKinds(id: string | undefined) {
  const { connections } = useServices();
  return useStored(connections.revision, ['connections', id, 'passwordKinds'], async () =>
    id === undefined ? [] : connections.savedPasswordKinds(id),
  );
}

export function useCanSyncKeychain(): boolean {
  return useServices().connections.canSync;
}

export function useDuplicateConnection() {
  const { connections } = useServices();
  return useMutation({ mutationFn: (id: string) => connections.duplicate(id) });
}

export function useDeleteConnection() {
  const { connections } = useServices();
  return useMutation({ mutationFn: (id: string) => connections.remove(id) });
}
