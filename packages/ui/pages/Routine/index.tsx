import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { LinkNotice } from '@ui/modules/LinkNotice';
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
  return (
    <Screen {...header}>
      <LinkNotice connectionId={connectionId} />
      <Loaded query={routine}>{() => null}</Loaded>
    </Screen>
  );
}
