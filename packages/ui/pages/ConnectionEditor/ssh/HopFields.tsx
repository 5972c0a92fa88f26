import { DEFAULT_SSH_PORT } from '@core/services/connections/connection';
import { HOP_PASSWORD_KINDS, type HopRole, savesPassword } from '@core/services/connections/hops';
import { Block } from '@ui/components/Block';
import { FormField } from '@ui/components/Field/FormField';
import { Labelled } from '@ui/components/Field/Labelled';
import { Segmented } from '@ui/components/Segmented';
import { SwitchRow } from '@ui/components/SwitchRow';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldPair } from '../FieldPair';
import { PasswordField, type PasswordProps } from '../PasswordField';
import { KeyFields } from './KeyFields';
import { HOP_PATHS } from './sshForm';

const METHODS = ['password', 'keyFile'] as const;

/** An SSH server's address and the way to sign in to it. */
export function HopFields({ control, savedKinds, hop }: PasswordProps & { hop: HopRole }) {
  const { t } = useTranslation();
  const path = HOP_PATHS[hop];
  const method = useController({ control, name: `${path}.method` }).field;
  const withPassword = useController({ control, name: `${path}.withPassword` }).field;
  const byKey = method.value !== 'password';
  const methodLabel = t(`connections.ssh.${hop}.method`);
  const methods = METHODS.map((value) => ({ value, label: t(`connections.ssh.methods.${value}`) }));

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
        <Labelled label={methodLabel}>
          <Segmented label={methodLabel} options={methods} value={method.value} onChange={method.onChange} />
        </Labelled>
        {byKey && <KeyFields control={control} hop={hop} />}
      </Block>
      {byKey && (
        <SwitchRow
          title={t(`connections.ssh.${hop}.withPassword`)}
          detail={t('connections.ssh.withPasswordDetail')}
          value={withPassword.value ?? false}
          onChange={withPassword.onChange}
        />
      )}
      {savesPassword({ method: method.value, withPassword: withPassword.value }) && (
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
