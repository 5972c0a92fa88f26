import { Block } from '@ui/components/Block';
import { FormField } from '@ui/components/Field/FormField';
import { Section } from '@ui/components/Section';
import { SwitchRow } from '@ui/components/SwitchRow';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SectionProps } from './connectionForm';

export function SecuritySection({ control }: SectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('connections.form.network')}>
      <Toggle control={control} name="encrypt" />
      <Toggle control={control} name="trustCert" />
      <Block>
        <FormField
          control={control}
          name="timeoutSec"
          label={t('connections.form.timeout')}
          hint={t('connections.form.timeoutHint')}
          inputMode="numeric"
        />
      </Block>
    </Section>
  );
}

/** A switch that says what its position means. */
function Toggle({ control, name }: SectionProps & { name: 'encrypt' | 'trustCert' }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const detail = t(`connections.form.${name}${value ? 'On' : 'Off'}`);
  return <SwitchRow title={t(`connections.form.${name}`)} detail={detail} value={value} onChange={onChange} />;
}
