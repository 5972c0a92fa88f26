import type { PasswordKind } from '@core/services/connections/passwords';
import { FormField } from '@ui/components/Field/FormField';
import { useTranslation } from 'react-i18next';
import type { SectionProps } from './connectionForm';

export interface PasswordProps extends SectionProps {
  /** The passwords that the keychain holds already. */
  savedKinds: PasswordKind[];
}

/** A saved password is never shown. The field stays empty, and typing in it replaces the password. */
export function PasswordField({
  control,
  savedKinds,
  kind,
  label,
}: PasswordProps & { kind: PasswordKind; label: string }) {
  const { t } = useTranslation();
  const placeholder = savedKinds.includes(kind) ? t('connections.form.passwordSaved') : undefined;
  return <FormField secret control={control} name={`passwords.${kind}`} label={label} placeholder={placeholder} />;
}
