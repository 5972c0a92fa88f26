import type { ConnectionDraft } from '@core/services/connections/ConnectionService';
import { useUnlocking } from '@ui/service/sshKeys';
import { useServices } from '@ui/service/useServices';

/** Saving a draft that holds a passphrase unlocks its key, which takes seconds. */
export function useSaveConnection() {
  const { connections } = useServices();
  return useUnlocking((draft: ConnectionDraft, options) => connections.save(draft, options));
}
