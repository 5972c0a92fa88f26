import { DEFAULT_SSH_PORT } from '@core/services/connections/connection';
import { HOP_PASSWORD_KINDS, type HopRole, savesPassword } from '@core/services/connections/hops';
import { Block } from '@ui/components/Block';
import { FormField } from '@ui/components/Field/FormField';
import { SwitchRow } from '@ui/components/SwitchRow';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldPair } from '../FieldPair';
import { PasswordField, type PasswordProps } from '../PasswordField';
import { MethodFields } from './MethodFields';
import { HOP_PATHS } from './sshForm';

/** An SSH server's address and the way to sign in to it. */
export function HopFields({ control, savedKinds, hop }: PasswordProps & { hop: HopRole }) {
  const { t } = useTranslation();
  const path = HOP_PATHS[hop];
  const method = useWatch({ control, name: `${path}.method` });
  const withPassword = useController({ control, name: `${path}.withPassword` }).field;
  const byKey = method !== 'password';

  return (
    <>
      <Block>
        <FormField
          control={control}
          name={`${path}.host`}
          label={t(`connections.ssh.${hop}.host`)}
          placeholder={t(`connections.ssh.${hop}.hostPlaceholder`)}
          inputMode="url"
        />
        <FieldPair
          narrow={
            <FormField
              control={control}
              name={`${path}.port`}
              label={t(`connections.ssh.${hop}.port`)}
              placeholder={String(DEFAULT_SSH_PORT)}
              inputMode="numeric"
            />
          }
          wide={<FormField control={control} name={`${path}.user`} label={t(`connections.ssh.${hop}.user`)} />}
        />
        <MethodFields control={control} hop={hop} />
      </Block>
      {byKey && (
        <SwitchRow
          title={t(`connections.ssh.${hop}.withPassword`)}
          detail={t('connections.ssh.withPasswordDetail')}
          value={withPassword.value ?? false}
          onChange={withPassword.onChange}
        />
      )}
      {savesPassword({ method, withPassword: withPassword.value }) && (
        <Block>
          <PasswordField
            control={control}
            savedKinds={savedKinds}
            kind={HOP_PASSWORD_KINDS[hop]}
            label={t(`connections.ssh.${hop}.password`)}
          />
        </Block>
      )}
    </>
  );
}
