import type { ConnectionDraft } from '@core/services/connections/ConnectionService';
import type { ConnectStep, LinkStatus } from '@core/services/links/linkStatus';
import type { ConnectPrompts } from '@core/services/links/tunnel/connectPrompts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useWatched } from '@ui/hooks/useWatched';
import { useEffect, useId, useState } from 'react';
import { useServices } from './useServices';

export function useLinkStatus(connectionId: string): LinkStatus {
  return useWatched(useServices().links.status(connectionId));
}

/** Connects when the caller mounts, and cancels if it unmounts first. */
export function useConnecting(connectionId: string) {
  const { links } = useServices();
  const { steps } = useLinkStatus(connectionId);
  const attempt = useQuery({
    queryKey: ['connecting', useId()],
    queryFn: ({ signal }) => links.connect(connectionId, signal),
  });
  return { steps, attempt };
}

/** Tests a draft when the caller mounts, and cancels if it unmounts first. */
export function useConnectionTest(draft: ConnectionDraft) {
  const { links } = useServices();
  const [steps, setSteps] = useState<ConnectStep[]>([]);
  const attempt = useQuery({
    queryKey: ['connectionTest', useId()],
    queryFn: ({ signal }) => links.test(draft, setSteps, signal),
  });
  return { steps, attempt };
}

/** Its failure shows in the connection's status. */
export function useReconnect(connectionId: string) {
  const { links } = useServices();
  return useMutation({ mutationFn: () => links.connect(connectionId), meta: { showsOwnError: true } });
}

export function useDisconnect(connectionId: string) {
  const { links } = useServices();
  return () => links.disconnect(connectionId);
}

export function usePromptWith(prompts: ConnectPrompts): void {
  const { links } = useServices();
  useEffect(() => links.promptWith(prompts), [links, prompts]);
}
