import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Block } from '../Block';
import { Button } from '../Button';
import { Field } from '../Field/Field';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useOpenSheet } from './useOpenSheet';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Text that the user has to type, exactly, before they can confirm. */
  mustType?: string;
}

/** Asks before an action, and resolves with whether the user agreed. */
export function useConfirm() {
  const openSheet = useOpenSheet();
  return async (question: Question) =>
    (await openSheet<boolean>((close) => <ConfirmSheet question={question} onAnswer={close} />)) === true;
}

function ConfirmSheet({ question, onAnswer }: { question: Question; onAnswer(agreed: boolean): void }) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, destructive, mustType } = question;
  const [typed, setTyped] = useState('');
  const footer = (
    <>
      <Button grow label={cancelLabel ?? t('common.cancel')} onPress={() => onAnswer(false)} />
      <Button
        grow
        kind={destructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        disabled={mustType !== undefined && typed !== mustType}
        onPress={() => onAnswer(true)}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      <Block>
        <Text color="textMuted">{message}</Text>
        {mustType !== undefined && (
          <Field mono label={t('common.typeToConfirm', { text: mustType })} value={typed} onChangeText={setTyped} />
        )}
      </Block>
    </Sheet>
  );
}
