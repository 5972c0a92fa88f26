import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps, BottomSheetView } from '@gorhom/bottom-sheet';
import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Block } from '../Block';
import { SheetHeader } from './SheetHeader';
import { DismissSheetContext } from './SheetHost';

/** Room for the handle, and for a strip of the screen behind. */
const TOP_CLEARANCE = 56;

interface Props {
  title: string;
  /** Rows and blocks. */
  children: ReactNode;
  /** Buttons that stay in sight below the content. */
  footer?: ReactNode;
  /** Takes the whole height and leaves scrolling to a list among the children. */
  tall?: boolean;
  /** Leaves scrolling to a list among the children, and is only as tall as they need. */
  hasList?: boolean;
  /** A stray tap beside the sheet, or a drag, does not close it. */
  firm?: boolean;
}

/** The frame of a sheet that `useOpenSheet` shows. */
export function Sheet({ title, children, footer, tall, hasList, firm }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dismiss = use(DismissSheetContext);
  const [roomAboveKeyboard, setRoomAboveKeyboard] = useState(useSafeAreaFrame().height);
  const [height, setHeight] = useState(0);
  const maxHeight = roomAboveKeyboard - insets.top - TOP_CLEARANCE;
  const isFull = Math.ceil(height) >= Math.floor(maxHeight);

  // The newest listener is asked first, so each sheet subscribes only once and the top one hears the button.
  const onBack = useEffectEvent(dismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill} onLayout={(event) => setRoomAboveKeyboard(event.nativeEvent.layout.height)}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose={!firm}
          enableContentPanningGesture={false}
          // Over-dragging pads the sheet's foot, and a focused field would scroll that padding into sight.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          onClose={dismiss}
          backdropComponent={firm ? FirmBackdrop : Backdrop}
          backgroundStyle={[styles.ground, { backgroundColor: colors.surface }]}
          handleIndicatorStyle={{ backgroundColor: colors.outlineMuted }}
        >
          <BottomSheetView>
            <View
              role="dialog"
              aria-label={title}
              onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
              style={[{ maxHeight, paddingBottom: insets.bottom + space.sm }, tall && { height: maxHeight }]}
            >
              <SheetHeader title={title} onClose={dismiss} />
              {tall || hasList ? (
                <View style={tall ? styles.fill : styles.shrink}>{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                  {children}
                </ScrollView>
              )}
              {footer ? (
                <View style={[styles.footer, { borderTopColor: isFull ? colors.divider : colors.surface }]}>
                  <Block row>{footer}</Block>
                </View>
              ) : null}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }) {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function FirmBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="none" />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  ground: { borderRadius: 0, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
});
