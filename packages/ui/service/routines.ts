import { hasCode } from '@core/ports/errors';
import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { Argument } from '@core/services/routines/callOf';
import type { Routine } from '@core/services/routines/routine';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useJob } from './useJob';
import { useServices } from './useServices';

const keyOf = (connectionId: string, { schema, name }: ObjectName) => ['routine', connectionId, schema, name];

export function useRoutine(connectionId: string, { schema, name }: ObjectName) {
  const { routines } = useServices();
  return useQuery({
    queryKey: keyOf(connectionId, { schema, name }),
    queryFn: ({ signal }) => routines.describe(connectionId, { schema, name }, signal),
  });
}

/** A routine that turns out to have been altered is described again. */
export function useRoutineCall(connectionId: string, routine: Routine) {
  const { routines } = useServices();
  const queryClient = useQueryClient();
  return useJob((values: Argument[], signal) =>
    routines.call(connectionId, routine, values, signal).catch(async (error) => {
      if (hasCode(error, 'conflict')) await queryClient.invalidateQueries({ queryKey: keyOf(connectionId, routine) });
      throw error;
    }),
  );
}

export type RoutineCall = ReturnType<typeof useRoutineCall>;
