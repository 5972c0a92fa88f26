import { splitServerName } from '@core/services/connections/serverName';
import { Field } from '@ui/components/Field/Field';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ConnectionForm } from './connectionForm';
import { toText } from './numberText';

/** Spreads a whole server name over the host, port and instance: at once when pasted, on leaving when typed. */
export function HostField({ form }: { form: ConnectionForm }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'host' });
  const { ref, value, onChange } = field;

  function spread() {
    const text = form.getValues('host');
    const { host, port, instance } = splitServerName(text);
    if (host !== text) onChange(host);
    if (port === undefined && instance === undefined) return;
    form.setValue('port', toText(port), { shouldDirty: true });
    form.setValue('instance', instance ?? '', { shouldDirty: true });
    form.trigger(['port', 'instance']);
  }

  function change(text: string) {
    const isOneKey = Math.abs(text.length - form.getValues('host').length) === 1;
    onChange(text);
    if (!isOneKey) spread();
  }

  return (
    <Field
      ref={ref}
      label={t('connections.form.host')}
      placeholder={t('connections.form.hostPlaceholder')}
      hint={t('connections.form.hostHint')}
      value={value}
      onChangeText={change}
      onBlur={spread}
      error={fieldState.error?.message}
    />
  );
}
