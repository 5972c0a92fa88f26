import { Input, type InputProps } from './Input';
import { Labelled, type LabelledProps } from './Labelled';

export type FieldProps = InputProps & LabelledProps;

export function Field({ hint, error, ...input }: FieldProps) {
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <Input {...input} invalid={error !== undefined} />
    </Labelled>
  );
}
