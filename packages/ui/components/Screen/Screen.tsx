import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';

export interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Buttons that stay in sight, above the keyboard too. */
  footer?: ReactNode;
}

/** A screen whose content fills it, such as a list, a grid or a canvas. It shrinks for the keyboard. */
export function Screen({ children, footer, ...header }: ScreenProps) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Header {...header} />
      <View style={styles.fill}>{children}</View>
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
