import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** Long work that a double tap starts only once, and that is cancelled when its caller goes. The caller shows `error`. */
export function useJob<Input, Output>(work: (input: Input, signal: AbortSignal) => Promise<Output>) {
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const { mutate, isIdle, isPending, variables, data, error } = useMutation({
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) => work(input, signal),
    onSettled: () => {
      running.current = undefined;
    },
    meta: { showsOwnError: true },
  });

  function start(input: Input, onSuccess?: () => void) {
    if (running.current) return;
    running.current = new AbortController();
    mutate({ input, signal: running.current.signal }, { onSuccess });
  }

  const cancel = () => running.current?.abort();
  return { start, cancel, isIdle, isPending, input: variables?.input, result: data, error };
}
