import type { HomeScreen } from '@core/ports/homeScreen';
import { USUAL_SIZES } from '@core/services/widgets/face/face';
import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';
import names from '../names.json';
import { drawWidget } from './drawWidget';

/** A widget is a picture that the app draws, so the picture is all that it stores. */
export function createAndroidHomeScreen(now: () => Date): HomeScreen {
  return {
    arrangement: 'picked',
    widgetIds: async () => (await getWidgetInfo(names.android)).map(({ widgetId }) => widgetId),
    show: (widgetId, content) =>
      requestWidgetUpdateById({
        widgetName: names.android,
        widgetId,
        // A launcher may report a size only later, as a resize.
        renderWidget: (size) =>
          drawWidget(content, size.width > 0 && size.height > 0 ? size : USUAL_SIZES.medium, now()),
      }),
  };
}
