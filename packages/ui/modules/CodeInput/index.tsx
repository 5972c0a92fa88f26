import { verbatim } from '@ui/components/Field/verbatim';
import { space } from '@ui/theme/metrics';
import { textStyles } from '@ui/theme/typography';
import { useColors } from '@ui/theme/useColors';
import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyRow } from './KeyRow';
import type { CodeText } from './useCodeText';

interface Props {
  /** From `useCodeText`. */
  code: CodeText;
  /** What a screen reader says. */
  label: string;
  placeholder: string;
  /** The key row's keys. */
  symbols: readonly string[];
  /** A row between the text and the keys, while editing. */
  accessory?: ReactNode;
  /** A button at the end of the key row. */
  keyAction?: ReactNode;
}

/** A text area for code that fills its parent. Put nothing under it while the keyboard is up, so its keys sit on it. */
export function CodeInput({ code, label, placeholder, symbols, accessory, keyAction }: Props) {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const { isEditing, setIsEditing } = code;
  const { wantedCursor, onType, onSelect } = code.input;

  // `insert` changes with the text, and would otherwise draw every key again on each keystroke.
  const insert = useRef(code.insert);
  const typeSymbol = (symbol: string) => insert.current(symbol);
  useLayoutEffect(() => {
    insert.current = code.insert;
  });

  useEffect(() => {
    if (!isEditing) input.current?.blur();
    else if (wantedCursor) input.current?.focus();
  }, [isEditing, wantedCursor]);

  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <TextInput
        {...verbatim}
        ref={input}
        multiline
        disableFullscreenUI
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        value={code.text}
        selection={wantedCursor}
        onChangeText={onType}
        onSelectionChange={(event) => onSelect(event.nativeEvent.selection)}
        onFocus={() => setIsEditing(true)}
        style={[styles.fill, styles.text, { color: colors.text }]}
      />
      {isEditing && accessory}
      {isEditing && (
        <KeyRow symbols={symbols} action={keyAction} onKey={typeSymbol} onHide={() => setIsEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  text: {
    ...textStyles.mono,
    fontSize: 14,
    lineHeight: 22,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
