import { hasCode, hintOf, messageOf } from '@core/ports/errors';
import { radius, space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from './Banner';
import { useOpenSettingsAction } from './ErrorBanner';

const DURATIONS_MS = { success: 2000, danger: 7000, warning: 10_000 };

export function showSuccess(message: string): void {
  show('success', message);
}

/** Shows a failure, unless it is only the user's own Cancel. A refusal by the phone leads to its Settings. */
export function showError(error: unknown): void {
  if (hasCode(error, 'cancelled')) return;
  show(hasCode(error, 'permissionDenied') ? 'warning' : 'danger', messageOf(error), hintOf(error));
}

function show(type: keyof typeof DURATIONS_MS, message: string, description?: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({ type, message, description, duration: DURATIONS_MS[type] });
}

export function ToastHost() {
  return <FlashMessage position="top" MessageComponent={Toast} />;
}

function Toast({ message: { type, message, description } }: MessageComponentProps) {
  const colors = useColors();
  const openSettings = useOpenSettingsAction();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.toast, { marginTop: top + space.md, borderColor: colors.outline }]}>
      <Banner
        tone={type === 'success' || type === 'warning' ? type : 'danger'}
        title={message}
        message={description}
        action={type === 'warning' ? openSettings : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: space.lg, borderRadius: radius.control + 1, borderWidth: 1 },
});
