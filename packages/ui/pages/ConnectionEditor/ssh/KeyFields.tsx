import type { HopRole } from '@core/services/connections/hops';
import { FormField } from '@ui/components/Field/FormField';
import { KeyPicker } from '@ui/modules/KeyPicker';
import { useSshKeys } from '@ui/service/sshKeys';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SectionProps } from '../connectionForm';
import { HOP_PATHS } from './sshForm';

export function KeyFields({ control, hop }: SectionProps & { hop: HopRole }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `${HOP_PATHS[hop]}.keyRef` });
  const key = useSshKeys().data?.records.find(({ id }) => id === field.value);
  const passphrase = useController({ control, name: `passphrases.${hop}` }).field;

  function choose(keyId: string) {
    field.onChange(keyId);
    passphrase.onChange('');
  }

  return (
    <>
      <KeyPicker
        label={t(`connections.ssh.${hop}.key`)}
        value={field.value || undefined}
        onChange={choose}
        error={fieldState.error?.message}
      />
      {key && !key.plain && (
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
