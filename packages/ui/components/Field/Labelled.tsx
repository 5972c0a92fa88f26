import { space } from '@ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: LabelledProps & { children: ReactNode }) {
  const note = error ?? hint;
  return (
    <View style={styles.stack}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {note ? (
        <Text variant="caption" color={error ? 'danger' : 'textMuted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs },
});
