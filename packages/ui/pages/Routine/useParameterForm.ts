import { messageOf } from '@core/ports/errors';
import type { Argument } from '@core/services/routines/callOf';
import type { RoutineParameter } from '@core/services/routines/routine';
import { fitToColumn } from '@core/services/rows/columnValue';
import { DEFAULT } from '@core/services/rows/row';
import { showError } from '@ui/components/Toast';
import { type Entry, MISSING_ENTRY, shownText } from '@ui/modules/ValueField/entry';
import { type Control, type FieldErrors, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface Fields {
  /** By name, so that what was typed stays with its parameter when the routine is altered. */
  entries: Record<string, Entry>;
}

export type ParameterControl = Control<Fields>;

export function useParameterForm(parameters: RoutineParameter[], onValid: (values: Argument[]) => void) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<Fields>({
    defaultValues: { entries: Object.fromEntries(parameters.map((each) => [each.name, firstEntry(each)])) },
  });

  /** A text box with an error takes the focus, which scrolls it into view. A bit's control cannot. */
  function reportBit({ entries }: FieldErrors<Fields>) {
    const bit = parameters.find(({ name, type }) => type.name === 'bit' && entries?.[name]);
    if (bit) showError(t('routines.check', { name: bit.name }));
  }

  return {
    control,
    isDirty: formState.isDirty,
    submit: () =>
      handleSubmit(({ entries }) => onValid(parameters.map(({ name }) => argumentOf(entries[name]))), reportBit)(),
  };
}

export function useParameterEntry(control: ParameterControl, parameter: RoutineParameter) {
  const { t } = useTranslation();

  function validate(entry: Entry): string | undefined {
    if (entry.choice === 'missing') return t('routines.required');
    const value = argumentOf(entry);
    try {
      if (value !== DEFAULT) fitToColumn(parameter, value);
      return undefined;
    } catch (error) {
      return messageOf(error);
    }
  }

  const { field, fieldState } = useController({
    control,
    name: `entries.${parameter.name}`,
    defaultValue: firstEntry(parameter),
    rules: { validate },
  });
  const { ref, value, onChange } = field;
  return { ref, entry: value, onChange, error: fieldState.error?.message };
}

function firstEntry({ isOutput, hasDefault }: RoutineParameter): Entry {
  if (isOutput) return { choice: 'null', text: '' };
  return hasDefault ? { choice: 'default', text: '' } : MISSING_ENTRY;
}

function argumentOf(entry: Entry): Argument {
  if (entry.choice === 'default') return DEFAULT;
  return entry.choice === 'null' ? null : shownText(entry);
}
