import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** A mutation that stops on `abort`, or when its component goes. The caller shows its failure. */
export function useAbortableMutation<Input, Output>(work: (input: Input, signal: AbortSignal) => Promise<Output>) {
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const mutation = useMutation({
    mutationFn(input: Input) {
      running.current = new AbortController();
      return work(input, running.current.signal);
    },
    meta: { showsOwnError: true },
  });
  return { mutation, abort: () => running.current?.abort() };
}
