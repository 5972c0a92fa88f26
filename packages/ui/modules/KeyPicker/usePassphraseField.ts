import { hasCode } from '@core/ports/errors';
import { showError } from '@ui/components/Toast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The state of a passphrase field, whose props are in `field`. */
export function usePassphraseField(wasWrong = false) {
  const { t } = useTranslation();
  const [value, setValue] = useState('');
  const [problem, setProblem] = useState<'wrong' | 'required' | undefined>(wasWrong ? 'wrong' : undefined);

  function onChangeText(text: string) {
    setValue(text);
    setProblem(undefined);
  }

  /** Whether there is one. If not, the field says so. */
  function checkFilled(): boolean {
    if (value === '') setProblem('required');
    return value !== '';
  }

  function showFailure(failure: Error) {
    if (hasCode(failure, 'wrongPassphrase')) setProblem('wrong');
    else showError(failure);
  }

  const error = problem && t(`sshKeys.passphrase.${problem}`);
  const field = { label: t('sshKeys.passphrase.label'), secret: true, value, error, onChangeText };
  return { value, field, checkFilled, showFailure };
}
