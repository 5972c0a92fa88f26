import { DEFAULT_SQL_PORT } from '@core/services/connections/connection';
import { Block } from '@ui/components/Block';
import { FormField } from '@ui/components/Field/FormField';
import { Section } from '@ui/components/Section';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ConnectionForm } from './connectionForm';
import { FieldPair } from './FieldPair';
import { HostField } from './HostField';

export function ServerSection({ form }: { form: ConnectionForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const hasInstance = useWatch({ control, name: 'instance' }) !== '';
  const defaultPort = hasInstance ? t('connections.form.dynamicPort') : String(DEFAULT_SQL_PORT);

  // The instance's errors can also be mended at the port and at the tunnel's switch.
  useEffect(() => {
    const callback = () => form.getFieldState('instance').invalid && form.trigger('instance');
    return form.subscribe({ name: ['port', 'ssh.enabled'], exact: true, formState: { values: true }, callback });
  }, [form]);

  return (
    <Section title={t('connections.form.server')}>
      <Block>
        <HostField form={form} />
        <FieldPair
          narrow={
            <FormField
              control={control}
              name="port"
              label={t('connections.form.port')}
              placeholder={defaultPort}
              inputMode="numeric"
            />
          }
          wide={
            <FormField
              control={control}
              name="instance"
              label={t('connections.form.instance')}
              placeholder={t('connections.form.optional')}
            />
          }
        />
        <FormField
          control={control}
          name="database"
          label={t('connections.form.database')}
          placeholder={t('connections.form.databasePlaceholder')}
        />
      </Block>
    </Section>
  );
}
