import { SSH_METHODS, type SshHop } from '@core/services/connections/connection';
import type { HopRole } from '@core/services/connections/hops';
import { asksForPassphrase } from '@core/services/sshKeys/sshKey';
import { FormField } from '@ui/components/Field/FormField';
import { Select } from '@ui/components/Field/Select';
import { KeyPicker } from '@ui/modules/KeyPicker';
import { useSshKeys } from '@ui/service/sshKeys';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SectionProps } from '../connectionForm';
import { HOP_PATHS } from './sshForm';

/** The sign-in method and its key, which always agree in kind. */
export function MethodFields({ control, hop }: SectionProps & { hop: HopRole }) {
  const { t } = useTranslation();
  const method = useController({ control, name: `${HOP_PATHS[hop]}.method` }).field;
  const { field: keyRef, fieldState } = useController({ control, name: `${HOP_PATHS[hop]}.keyRef` });
  const passphrase = useController({ control, name: `passphrases.${hop}` }).field;
  const key = useSshKeys().data?.records.find(({ id }) => id === keyRef.value);
  const methods = SSH_METHODS.map((value) => ({ value, label: t(`connections.ssh.methods.${value}`) }));

  function chooseKey(kind: SshHop['method'], id: string) {
    method.onChange(kind);
    keyRef.onChange(id);
    passphrase.onChange('');
  }

  function chooseMethod(chosen: SshHop['method']) {
    const keepsKey = ['password', method.value, key?.kind].includes(chosen);
    if (keepsKey || !keyRef.value) method.onChange(chosen);
    else chooseKey(chosen, '');
  }

  return (
    <>
      <Select
        label={t(`connections.ssh.${hop}.method`)}
        options={methods}
        value={method.value}
        onChange={chooseMethod}
      />
      {method.value !== 'password' && (
        <KeyPicker
          label={t(`connections.ssh.${hop}.key`)}
          kind={method.value}
          value={keyRef.value || undefined}
          onChange={({ kind, id }) => chooseKey(kind, id)}
          error={fieldState.error?.message}
        />
      )}
      {key?.kind === method.value && asksForPassphrase(key) && (
        <FormField
          secret
          control={control}
          name={`passphrases.${hop}`}
          label={t(`connections.ssh.${hop}.passphrase`)}
          placeholder={t('connections.form.optional')}
          hint={t('connections.ssh.passphraseHint')}
        />
      )}
    </>
  );
}
