import { Text } from '@ui/components/Text';
import { space, TOUCH_TARGET } from '@ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_NAME_WIDTH = 120;

interface Props {
  name: string;
  typeName: string;
  /** At the right of the name, or below it when they would leave it too little room. */
  choices?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A value's controls in a row, with its name and type above, and its error or hint below. */
export function FieldFrame({ name, typeName, choices, hint, error, children }: Props) {
  const note = error ?? hint;
  return (
    <View>
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="label">{name}</Text>
          <Text variant="mono" color="textMuted" style={styles.type}>
            {typeName}
          </Text>
        </View>
        {choices}
      </View>
      <View style={styles.controls}>{children}</View>
      {note ? (
        <Text
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          role={error ? 'alert' : undefined}
          style={styles.note}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  names: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH, minWidth: 0, paddingVertical: space.xs },
  type: { fontSize: 11, lineHeight: 16 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  note: { marginTop: space.xs },
});
