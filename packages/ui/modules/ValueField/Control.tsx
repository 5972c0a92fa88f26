import type { SqlType } from '@core/ports/sqlType';
import { Input, type InputProps } from '@ui/components/Field/Input';
import { Segmented } from '@ui/components/Segmented';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { type Entry, shownText, takesEmptyText } from './entry';
import { keypadFor, needsSeveralLines } from './typing';

const BITS = ['1', '0'] as const;

export interface ControlProps extends Pick<InputProps, 'ref' | 'autoFocus' | 'invalid'> {
  name: string;
  type: SqlType;
  entry: Entry;
  onChange(entry: Entry): void;
  /** The default's expression, where it is known. */
  defaultText?: string;
}

export function Control({ name, type, entry, onChange, defaultText, ...input }: ControlProps) {
  const { t } = useTranslation();
  // Decided once, because a box that changes its kind loses the keyboard.
  const [multiline] = useState(() => needsSeveralLines(type, entry.text));
  const setText = (text: string) => onChange({ choice: 'text', text });

  if (type.name === 'bit') {
    const options = BITS.map((value) => ({ value, label: t(`valueField.bit.${value}`) }));
    return <Segmented<string> label={name} options={options} value={shownText(entry)} onChange={setText} />;
  }

  const placeholders = {
    text: takesEmptyText(type) ? t('valueField.emptyText') : undefined,
    missing: t('valueField.required'),
    empty: t('valueField.emptyText'),
    null: t('valueField.choice.null'),
    default: defaultText ? t('valueField.defaultOf', { expression: defaultText }) : t('valueField.choice.default'),
  };
  return (
    <Input
      {...input}
      mono
      label={name}
      value={shownText(entry)}
      onChangeText={setText}
      placeholder={placeholders[entry.choice]}
      keyboardType={keypadFor(type, Platform.OS)}
      multiline={multiline}
    />
  );
}
