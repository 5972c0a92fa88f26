import type { UnlockOptions } from '@core/ports/keyFiles';
import { keyIdsOf } from '@core/services/connections/hops';
import type { ImportOptions } from '@core/services/sshKeys/SshKeyService';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useConnections } from './connections';
import { useAbortableMutation } from './useAbortableMutation';
import { useServices } from './useServices';
import { useStored } from './useStored';

export function useSshKeys() {
  const { sshKeys } = useServices();
  return useStored(sshKeys.revision, ['sshKeys'], () => sshKeys.list());
}

export function useConnectionsUsingKey(keyId: string) {
  const connections = useConnections().data?.records ?? [];
  return connections.filter((connection) => keyIdsOf(connection).includes(keyId));
}

export function usePickKeyFile() {
  const { sshKeys } = useServices();
  return useMutation({ mutationFn: () => sshKeys.pickFile() });
}

export function useInspectKey() {
  const { sshKeys } = useServices();
  return useMutation({ mutationFn: async (text: string) => sshKeys.inspect(text), meta: { showsOwnError: true } });
}

export function useImportKey(text: string) {
  const { sshKeys } = useServices();
  return useUnlocking((choices: ImportOptions, options) => sshKeys.importText(text, { ...choices, ...options }));
}

export function useGenerateKey({ inChip }: { inChip: boolean }) {
  const { sshKeys } = useServices();
  return useMutation({
    mutationFn: (name: string) => (inChip ? sshKeys.generateInChip(name) : sshKeys.generate(name)),
    meta: { showsOwnError: true },
  });
}

export function useEnrolKey(name: string) {
  const { sshKeys } = useServices();
  return (signal: AbortSignal) => sshKeys.enrol(name, signal);
}

export function useRememberPassphrase(keyId: string) {
  const { sshKeys } = useServices();
  return useUnlocking((passphrase: string, options) => sshKeys.rememberPassphrase(keyId, passphrase, options));
}

export function useForgetPassphrase(keyId: string) {
  const { sshKeys } = useServices();
  return useMutation({ mutationFn: () => sshKeys.forgetPassphrase(keyId) });
}

export function useSharePublicKey(keyId: string) {
  const { sshKeys } = useServices();
  return useMutation({ mutationFn: () => sshKeys.sharePublicKey(keyId) });
}

export function useRenameKey(keyId: string) {
  const { sshKeys } = useServices();
  return useMutation({ mutationFn: (name: string) => sshKeys.rename(keyId, name), meta: { showsOwnError: true } });
}

export function useDeleteKey(keyId: string, onDeleted: () => void) {
  const { sshKeys } = useServices();
  return useMutation({ mutationFn: () => sshKeys.remove(keyId), onSuccess: onDeleted });
}

/** A mutation that unlocks a key. It reports its progress, and stops on `cancel` or when its sheet closes. */
export function useUnlocking<Input, Result>(unlock: (input: Input, options: UnlockOptions) => Promise<Result>) {
  const [fraction, setFraction] = useState<number>();
  const { mutation, abort } = useAbortableMutation((input: Input, signal) =>
    unlock(input, { signal, onProgress: setFraction }).finally(() => setFraction(undefined)),
  );
  const { mutate, isPending, isSuccess } = mutation;
  return { mutate, isPending, isSuccess, fraction, cancel: abort };
}

export type Unlocking = Omit<ReturnType<typeof useUnlocking>, 'mutate'>;
