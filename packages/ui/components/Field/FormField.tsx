import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Form extends FieldValues, Output> extends Omit<FieldProps, 'value' | 'onChangeText' | 'error'> {
  control: Control<Form, unknown, Output>;
  name: FieldPathByValue<Form, string>;
}

/** A text field of a react-hook-form form. */
export function FormField<Form extends FieldValues, Output>({ control, name, ...props }: Props<Form, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
