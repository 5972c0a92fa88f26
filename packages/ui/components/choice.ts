/** What every control that picks one of several values takes. */
export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Undefined while nothing is chosen. */
  value: Value | undefined;
  onChange(value: Value): void;
}
