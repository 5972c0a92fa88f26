import { hasCode } from '@core/ports/errors';
import { showError } from '@ui/components/Toast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The state of a passphrase field, whose props are in `field`. */
export function usePassphraseField() {
  const { t } = useTranslation();
  const [value, setValue] = useState('');
  const [error, setError] = useState<string>();

  function onChangeText(text: string) {
    setValue(text);
    setError(undefined);
  }

  /** Whether there is one. If not, the field says so. */
  function checkFilled(): boolean {
    if (value === '') setError(t('sshKeys.passphrase.required'));
    return value !== '';
  }

  function showFailure(failure: Error) {
    if (hasCode(failure, 'wrongPassphrase')) setError(failure.message);
    else showError(failure);
  }

  const field = { label: t('sshKeys.passphrase.label'), secret: true, value, error, onChangeText };
  return { value, field, checkFilled, showFailure };
}
