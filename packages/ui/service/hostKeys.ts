import { useMutation } from '@tanstack/react-query';
import { useServices } from './useServices';
import { useStored } from './useStored';

export function useTrustedHosts() {
  const { hostKeys } = useServices();
  return useStored(hostKeys.revision, ['trustedHosts'], () => hostKeys.list());
}

export function useForgetHost() {
  const { hostKeys } = useServices();
  return useMutation({ mutationFn: (id: string) => hostKeys.forget(id) });
}
