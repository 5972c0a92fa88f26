import { DatabaseScreen } from '@ui/modules/LinkNotice/DatabaseScreen';
import type { PageProps } from '@ui/router/routes';
import { useConnection } from '@ui/service/connections';
import { useRoutine } from '@ui/service/routines';
import { RoutineScreen } from './RoutineScreen';

export function RoutinePage({ route }: PageProps<'Routine'>) {
  const { connectionId, schema, name } = route.params;
  const routine = useRoutine(connectionId, { schema, name });
  const connection = useConnection(connectionId).data;
  const header = { title: name, subtitle: [connection?.name, schema].filter(Boolean).join(' · ') };

  if (routine.data) return <RoutineScreen header={header} connectionId={connectionId} routine={routine.data} />;
  return <DatabaseScreen connectionId={connectionId} query={routine} {...header} />;
}
