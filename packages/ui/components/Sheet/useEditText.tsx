import { hintOf, messageOf } from '@core/ports/errors';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Block } from '../Block';
import { Button } from '../Button';
import { Field, type FieldProps } from '../Field/Field';
import { FormSheet } from './FormSheet';
import { useOpenSheet } from './useOpenSheet';

interface TextEdit extends Pick<FieldProps, 'label' | 'hint' | 'mono' | 'secret' | 'inputMode' | 'autoCapitalize'> {
  title: string;
  initial: string;
  /** What is wrong with the text, if anything. */
  check?(text: string): string | undefined;
  save(text: string): Promise<unknown>;
}

/** Edits one line of text in a sheet, which stays open with the typing and the error if saving fails. */
export function useEditText() {
  const openSheet = useOpenSheet();
  return (edit: TextEdit) => openSheet((close) => <TextSheet {...edit} onSaved={() => close()} />);
}

function TextSheet({ title, initial, check, save, onSaved, ...field }: TextEdit & { onSaved(): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  const saving = useMutation({
    mutationFn: () => save(text),
    onSuccess: onSaved,
    onError: (failure) => setError([messageOf(failure), hintOf(failure)].filter(Boolean).join('\n')),
    meta: { showsOwnError: true },
  });

  function submit() {
    const problem = check?.(text);
    setError(problem);
    if (!problem && !saving.isPending) saving.mutate();
  }

  return (
    <FormSheet
      title={title}
      hasChanges={text !== initial && !saving.isPending}
      footer={<Button grow kind="primary" label={t('common.save')} busy={saving.isPending} onPress={submit} />}
    >
      <Block>
        <Field {...field} value={text} onChangeText={setText} error={error} onSubmitEditing={submit} />
      </Block>
    </FormSheet>
  );
}
