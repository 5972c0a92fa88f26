import { Block } from '@ui/components/Block';
import { FormField } from '@ui/components/Field/FormField';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColorPicker } from './ColorPicker';
import type { SectionProps } from './connectionForm';

/** How the connection shows in the list. */
export function LabelSection({ control }: SectionProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'colorTag' }).field;
  return (
    <Block>
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('connections.form.namePlaceholder')}
        autoCapitalize="sentences"
      />
      <ColorPicker value={value} onChange={onChange} />
    </Block>
  );
}
