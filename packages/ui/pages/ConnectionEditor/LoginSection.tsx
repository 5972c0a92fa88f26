import { KEYCHAIN_SCOPES } from '@core/services/connections/connection';
import { Block } from '@ui/components/Block';
import { FormField } from '@ui/components/Field/FormField';
import { Labelled } from '@ui/components/Field/Labelled';
import { Section } from '@ui/components/Section';
import { Segmented } from '@ui/components/Segmented';
import { Text } from '@ui/components/Text';
import { useCanSyncKeychain } from '@ui/service/connections';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SectionProps } from './connectionForm';
import { PasswordField, type PasswordProps } from './PasswordField';

export function LoginSection({ control, savedKinds }: PasswordProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('connections.form.login')}>
      <Block>
        <FormField control={control} name="user" label={t('connections.form.user')} />
        <PasswordField
          control={control}
          savedKinds={savedKinds}
          kind="dbPassword"
          label={t('connections.form.password')}
        />
        <KeychainScope control={control} />
      </Block>
    </Section>
  );
}

function KeychainScope({ control }: SectionProps) {
  const { t } = useTranslation();
  const canSync = useCanSyncKeychain();
  const { value, onChange } = useController({ control, name: 'keychainScope' }).field;
  const label = t('connections.form.keychain');
  const options = KEYCHAIN_SCOPES.map((scope) => ({ value: scope, label: t(`connections.form.scopes.${scope}`) }));

  if (!canSync) {
    return (
      <Text variant="caption" color="textMuted">
        {t('connections.form.cannotSync')}
      </Text>
    );
  }
  return (
    <Labelled label={label} hint={t(`connections.form.scopeHints.${value}`)}>
      <Segmented label={label} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}
