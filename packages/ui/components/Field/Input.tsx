import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import { fonts } from '@ui/theme/typography';
import { useColors } from '@ui/theme/useColors';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { type Glyph, Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useFieldBox } from './useFieldBox';
import { verbatim } from './verbatim';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  icon?: Glyph;
  invalid?: boolean;
  mono?: boolean;
  /** Hides the text behind a reveal button. */
  secret?: boolean;
  ref?: Ref<TextInput>;
}

/** A text box whose label only screen readers hear. It keeps text as typed unless a prop says otherwise. */
export function Input({ label, icon, invalid, mono, secret, onBlur, ...props }: InputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const calmBorder = focused ? 'accent' : 'field';
  const box = useFieldBox(invalid ? 'danger' : calmBorder);
  const readOnly = props.editable === false;
  const canClear = props.value !== '' && !readOnly && !props.multiline && !secret;

  return (
    <View style={box}>
      {icon && <Icon glyph={icon} color="textMuted" size={18} />}
      <TextInput
        {...verbatim}
        aria-label={label}
        secureTextEntry={secret && !revealed}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: readOnly ? colors.textMuted : colors.text },
          icon && styles.afterIcon,
          mono && styles.mono,
          props.multiline && styles.multiline,
        ]}
        {...props}
      />
      {canClear && (
        <IconButton
          icon={X}
          color="textMuted"
          label={t('common.field.clear', { label })}
          onPress={() => props.onChangeText('')}
        />
      )}
      {secret && (
        <IconButton
          icon={revealed ? EyeOff : Eye}
          color="textMuted"
          label={t(revealed ? 'common.field.hide' : 'common.field.show', { label })}
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: 0,
    paddingRight: space.sm,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: { paddingLeft: space.sm },
  mono: { fontFamily: fonts.mono, fontSize: 14 },
  multiline: { minHeight: 112, maxHeight: 220, paddingVertical: space.md, textAlignVertical: 'top' },
});
