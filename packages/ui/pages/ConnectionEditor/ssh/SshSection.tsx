import { DEFAULT_SSH_PORT } from '@core/services/connections/connection';
import { Block } from '@ui/components/Block';
import { FormField } from '@ui/components/Field/FormField';
import { Section } from '@ui/components/Section';
import { SwitchRow } from '@ui/components/SwitchRow';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldPair } from '../FieldPair';
import { PasswordField, type PasswordProps } from '../PasswordField';

export function SshSection({ control, savedKinds }: PasswordProps) {
  const { t } = useTranslation();
  const { value: enabled, onChange } = useController({ control, name: 'ssh.enabled' }).field;
  return (
    <Section title={t('connections.tunnel')}>
      <SwitchRow
        title={t('connections.ssh.use')}
        detail={t('connections.ssh.useDetail')}
        value={enabled}
        onChange={onChange}
      />
      {enabled && <BastionFields control={control} savedKinds={savedKinds} />}
    </Section>
  );
}

function BastionFields({ control, savedKinds }: PasswordProps) {
  const { t } = useTranslation();
  return (
    <Block>
      <FormField
        control={control}
        name="ssh.host"
        label={t('connections.ssh.host')}
        placeholder={t('connections.ssh.hostPlaceholder')}
        inputMode="url"
      />
      <FieldPair
        narrow={
          <FormField
            control={control}
            name="ssh.port"
            label={t('connections.ssh.port')}
            placeholder={String(DEFAULT_SSH_PORT)}
            inputMode="numeric"
          />
        }
        wide={<FormField control={control} name="ssh.user" label={t('connections.ssh.user')} />}
      />
      <PasswordField
        control={control}
        savedKinds={savedKinds}
        kind="sshPassword"
        label={t('connections.ssh.password')}
      />
    </Block>
  );
}
