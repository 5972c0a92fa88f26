import { Loaded } from '@ui/components/Loaded';
import { Screen } from '@ui/components/Screen/Screen';
import { PublicKeyButtons } from '@ui/modules/KeyPicker/PublicKey';
import type { PageProps } from '@ui/router/routes';
import { useSshKeys } from '@ui/service/sshKeys';
import { useTranslation } from 'react-i18next';
import { KeyDetails } from './KeyDetails';
import { KeyMenu } from './KeyMenu';

export function SshKeyPage({ route }: PageProps<'SshKey'>) {
  const { t } = useTranslation();
  const keys = useSshKeys();
  // Undefined too while the page closes after a delete.
  const key = keys.data?.records.find(({ id }) => id === route.params.keyId);

  return (
    <Screen
      title={key?.name ?? t('sshKeys.key')}
      actions={key && <KeyMenu sshKey={key} />}
      footer={key && <PublicKeyButtons sshKey={key} />}
    >
      <Loaded query={keys}>{() => key && <KeyDetails sshKey={key} />}</Loaded>
    </Screen>
  );
}
