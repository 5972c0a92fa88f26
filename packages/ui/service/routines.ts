import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { Argument } from '@core/services/routines/callOf';
import type { Routine } from '@core/services/routines/routine';
import { useQuery } from '@tanstack/react-query';
import { useJob } from './useJob';
import { useServices } from './useServices';

export function useRoutine(connectionId: string, { schema, name }: ObjectName) {
  const { routines } = useServices();
  return useQuery({
    queryKey: ['routine', connectionId, schema, name],
    queryFn: ({ signal }) => routines.describe(connectionId, { schema, name }, signal),
  });
}

export function useRoutineCall(connectionId: string, routine: Routine) {
  const { routines } = useServices();
  return useJob((values: Argument[], signal) => routines.call(connectionId, routine, values, signal));
}

export type RoutineCall = ReturnType<typeof useRoutineCall>;
