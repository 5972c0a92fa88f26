import { Touchable } from '@ui/components/Touchable';
import { space } from '@ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Room for two lines of text. */
const LINE_HEIGHT = 56;

/** Every line has this height, so the list can place any of thousands without measuring. */
export function useLineHeight(): number {
  return Math.ceil(LINE_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
}

interface Props {
  depth: number;
  children: ReactNode;
  /** What a screen reader says, where that is not the line's text. */
  label?: string;
  isOpen?: boolean;
  onPress?(): void;
  /** A control of its own at the right. */
  trailing?: ReactNode;
}

export function LineFrame({ depth, children, label, isOpen, onPress, trailing }: Props) {
  const height = useLineHeight();
  const style = [styles.content, { paddingLeft: space.lg + depth * space.lg }];
  return (
    <View style={[styles.line, { height }]}>
      {onPress ? (
        <Touchable aria-label={label} aria-expanded={isOpen} onPress={() => onPress()} style={style}>
          {children}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={style}>
          {children}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.lg },
  trailing: { justifyContent: 'center', paddingRight: space.sm },
});
