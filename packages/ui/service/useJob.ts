import { useRef } from 'react';
import { useAbortableMutation } from './useAbortableMutation';

/** Long work that cannot be started again while it runs. */
export function useJob<Input, Output>(work: (input: Input, signal: AbortSignal) => Promise<Output>) {
  const { mutation, abort } = useAbortableMutation(work);
  const { mutate, isIdle, isPending, variables, data, error } = mutation;
  // `isPending` follows only with the next render.
  const isRunning = useRef(false);

  function start(input: Input, onSuccess?: () => void) {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input, {
      onSuccess,
      onSettled() {
        isRunning.current = false;
      },
    });
  }

  return { start, cancel: abort, isIdle, isPending, input: variables, result: data, error };
}
