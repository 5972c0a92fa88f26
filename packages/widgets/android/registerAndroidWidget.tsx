import type { WidgetService } from '@core/services/widgets/WidgetService';
import type { ComponentType } from 'react';
import { registerWidgetConfigurationScreen, registerWidgetTaskHandler } from 'react-native-android-widget';

type SetupScreen = ComponentType<{ widgetId: number; onDone(result: 'ok' | 'cancel'): void }>;

/** Call it as the bundle loads: the launcher starts the app without a screen to add, resize or update a widget. */
export function registerAndroidWidget(widgets: WidgetService, Setup: SetupScreen): void {
  registerWidgetTaskHandler(({ widgetAction, widgetInfo: { widgetId } }) =>
    widgetAction === 'WIDGET_DELETED' ? widgets.forget(widgetId) : widgets.redraw(widgetId),
  );
  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <Setup widgetId={widgetInfo.widgetId} onDone={setResult} />
  ));
}
