import { formatSqlType } from '@core/ports/sqlType';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choices } from './Choices';
import { Control, type ControlProps } from './Control';
import { type Choice, shownText, takesEmptyText } from './entry';
import { FieldFrame } from './FieldFrame';
import { needsSeveralLines, PATTERNS } from './typing';

/** In a small phone's box. A longer value on one line is repeated below it, so that its end is never missed. */
const CHARACTERS_IN_SIGHT = 28;

interface Props extends ControlProps {
  /** Text types offer empty text besides. */
  offers: Exclude<Choice, 'empty'>[];
  hint?: string;
  error?: string;
  /** A button beside the control. */
  accessory?: ReactNode;
}

/** Takes a value of a SQL type, with a control that fits it. */
export function ValueField({ offers, hint, error, accessory, ...control }: Props) {
  const { name, type, entry, onChange } = control;
  const choices: Choice[] = takesEmptyText(type) ? ['empty', ...offers] : offers;
  const text = shownText(entry);
  const isClipped = !needsSeveralLines(type, text) && text.length > CHARACTERS_IN_SIGHT;

  return (
    <FieldFrame
      name={name}
      typeName={formatSqlType(type)}
      choices={<Choices name={name} choices={choices} entry={entry} onChange={onChange} />}
      hint={isClipped ? [text, hint].filter(Boolean).join('\n') : (hint ?? PATTERNS[type.name])}
      error={error}
    >
      <View style={styles.fill}>
        <Control {...control} invalid={error !== undefined} />
      </View>
      {accessory}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
