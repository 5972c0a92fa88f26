import type { TextInputProps } from 'react-native';

/** Keeps the keyboard from changing what was typed. For SQL, hosts, values and secrets. */
export const verbatim = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;
