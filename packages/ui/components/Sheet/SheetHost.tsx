import { useAtomValue } from 'jotai';
import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { TapShield } from '../TapShield';
import { sheetsAtom } from './useOpenSheet';

export const DismissSheetContext = createContext<() => void>(() => undefined);

/** Draws the open sheets above the app, and keeps screen readers within the top one. */
export function SheetHost({ children }: { children: ReactNode }) {
  const sheets = useAtomValue(sheetsAtom);
  return (
    <>
      <View style={styles.app} aria-hidden={sheets.length > 0}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <Animated.View
          key={sheet.id}
          exiting={FadeOut.duration(120)}
          aria-hidden={sheet !== sheets.at(-1)}
          style={StyleSheet.absoluteFill}
        >
          <DismissSheetContext value={sheet.dismiss}>{sheet.content}</DismissSheetContext>
        </Animated.View>
      ))}
      <TapShield scene={sheets} />
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
