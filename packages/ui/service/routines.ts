import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { Argument } from '@core/services/routines/callOf';
import type { Routine } from '@core/services/routines/routine';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useServices } from './useServices';

export function useRoutine(connectionId: string, { schema, name }: ObjectName) {
  const { routines } = useServices();
  return useQuery({
    queryKey: ['routine', connectionId, schema, name],
    queryFn: ({ signal }) => routines.describe(connectionId, { schema, name }, signal),
  });
}

/** One call at a time, which is cancelled when the screen closes. */
export function useRoutineCall(connectionId: string, routine: Routine) {
  const { routines } = useServices();
  const running = useRef<AbortController>(undefined);
  const { mutate, isIdle, isPending, data, error } = useMutation({
    mutationFn: (values: Argument[]) => routines.call(connectionId, routine, values, running.current?.signal),
    onSettled: () => {
      running.current = undefined;
    },
    meta: { showsOwnError: true },
  });
  useEffect(() => () => running.current?.abort(), []);

  function start(values: Argument[]) {
    if (running.current) return;
    running.current = new AbortController();
    mutate(values);
  }

  return { start, cancel: () => running.current?.abort(), isIdle, isPending, result: data, error };
}

export type RoutineCall = ReturnType<typeof useRoutineCall>;
