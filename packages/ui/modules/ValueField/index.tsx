import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Choice, Choices } from './Choices';
import { Control, type ControlProps } from './Control';
import { takesEmptyText } from './entry';
import { FieldFrame } from './FieldFrame';
import { PATTERNS } from './typing';

interface Props extends ControlProps {
  offersNull?: boolean;
  offersDefault?: boolean;
  hint?: string;
  error?: string;
  /** A button beside the control. */
  accessory?: ReactNode;
}

/** Takes a value of a SQL type, with a control that fits it. `readText` turns what was typed into the value. */
export function ValueField({ offersNull, offersDefault, hint, error, accessory, ...control }: Props) {
  const { name, type, entry, onChange } = control;
  const choices: Choice[] = [];
  if (takesEmptyText(type) && (offersNull || offersDefault)) choices.push('empty');
  if (offersNull) choices.push('null');
  if (offersDefault) choices.push('default');

  return (
    <FieldFrame
      name={name}
      type={type}
      choices={<Choices name={name} choices={choices} entry={entry} onChange={onChange} />}
      hint={hint ?? PATTERNS[type.name]}
      error={error}
    >
      <View style={styles.fill}>
        <Control {...control} />
      </View>
      {accessory}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
