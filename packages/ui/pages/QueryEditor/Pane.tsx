import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  share: number;
  /** Takes no room, but stays mounted, so that it keeps its cursor or its scroll position. */
  folded: boolean;
  children: ReactNode;
}

export function Pane({ share, folded, children }: Props) {
  return (
    <View aria-hidden={folded} style={[styles.pane, { flexGrow: folded ? 0 : share }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flexBasis: 0, overflow: 'hidden' },
});
