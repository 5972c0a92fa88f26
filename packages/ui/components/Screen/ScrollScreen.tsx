import { space } from '@ui/theme/metrics';
import { useState } from 'react';
import { type NativeScrollEvent, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Footer } from './Footer';
import { Header } from './Header';
import type { ScreenProps } from './Screen';

/** Keeps a field's error in sight below it. */
const ROOM_BELOW_FIELD = 48;

interface Props extends ScreenProps, Pick<ScrollViewProps, 'refreshControl'> {
  /** Called while the user scrolls within a screen's height of the end. */
  onNearEnd?(): void;
}

/** A screen of sections, rows and blocks that scrolls, and keeps the focused field above the keyboard. */
export function ScrollScreen({ children, footer, refreshControl, onNearEnd, ...header }: Props) {
  const [footerHeight, setFooterHeight] = useState(0);

  function watchForEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    if (contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height) onNearEnd?.();
  }

  return (
    <View style={styles.fill}>
      <Header {...header} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_BELOW_FIELD}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onNearEnd && ((event) => watchForEnd(event.nativeEvent))}
        style={styles.fill}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.xl },
});
