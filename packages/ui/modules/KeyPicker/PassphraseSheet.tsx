import type { PassphraseAnswer, PassphraseQuestion } from '@core/services/sshKeys/sshKey';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Field } from '@ui/components/Field/Field';
import { FormSheet } from '@ui/components/Sheet/FormSheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RememberSwitch } from './RememberSwitch';
import { usePassphraseField } from './usePassphraseField';

interface Props {
  question: PassphraseQuestion;
  onAnswer(answer: PassphraseAnswer): void;
}

/** Asks for a key's passphrase while connecting. */
export function PassphraseSheet({ question: { keyName, wasWrong }, onAnswer }: Props) {
  const { t } = useTranslation();
  const passphrase = usePassphraseField(wasWrong);
  const [remember, setRemember] = useState(false);

  function submit() {
    if (passphrase.checkFilled()) onAnswer({ passphrase: passphrase.value, remember });
  }

  return (
    <FormSheet
      firm
      hasChanges={passphrase.value !== ''}
      title={t('sshKeys.passphrase.unlockTitle', { name: keyName })}
      footer={<Button grow kind="primary" label={t('sshKeys.passphrase.unlock')} onPress={submit} />}
    >
      <Block>
        <Field {...passphrase.field} onSubmitEditing={submit} />
      </Block>
      <RememberSwitch value={remember} onChange={setRemember} />
    </FormSheet>
  );
}
