import type { Connection } from '@core/services/connections/connection';
import { useNavigation } from '@react-navigation/native';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { useConnecting } from '@ui/service/links';
import { useEffect } from 'react';
import { ProgressSheet } from './ProgressSheet';

type Outcome = 'connected' | 'edit';

/** Connects in a sheet that shows each step, and resolves with whether it did. Closing the sheet cancels. */
export function useConnect() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  return async (connection: Connection): Promise<boolean> => {
    const outcome = await openSheet<Outcome>((close) => <ConnectSheet connection={connection} onEnd={close} />);
    if (outcome === 'edit') navigation.navigate('ConnectionEditor', { connectionId: connection.id });
    return outcome === 'connected';
  };
}

function ConnectSheet({ connection, onEnd }: { connection: Connection; onEnd(outcome?: Outcome): void }) {
  const { steps, attempt } = useConnecting(connection.id);
  const { isSuccess } = attempt;

  useEffect(() => {
    if (isSuccess) onEnd('connected');
  }, [isSuccess, onEnd]);

  return (
    <ProgressSheet
      title={connection.name}
      settings={connection}
      steps={steps}
      attempt={attempt}
      onEdit={() => onEnd('edit')}
      onClose={() => onEnd()}
    />
  );
}
