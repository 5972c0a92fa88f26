import { toSvg } from '@core/chart/toSvg';
import type { WidgetContent } from '@core/ports/homeScreen';
import { CORNER_RADIUS, drawingOf, type Size } from '@core/services/widgets/face/face';
import { layOutFace } from '@core/services/widgets/face/layOutFace';
import { describeWidget } from '@core/services/widgets/face/words';
import { linkOf } from '@core/services/widgets/widgetContent';
import { darkWidgetColors, lightWidgetColors, type WidgetColors } from '@ui/theme/widgetColors';
import { FlexWidget, type HexColor, SvgWidget, type WidgetRepresentation } from 'react-native-android-widget';

const FILL = { width: 'match_parent', height: 'match_parent' } as const;

/** The launcher picks between the two themes by itself. */
export function drawWidget(content: WidgetContent, { width, height }: Size, now: Date): WidgetRepresentation {
  const drawing = drawingOf(layOutFace(content, { width, height, now }));
  const inTheme = (colors: WidgetColors) => (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: linkOf(content) }}
      accessibilityLabel={describeWidget(content, now)}
      style={{ ...FILL, borderRadius: CORNER_RADIUS, backgroundColor: asHex(colors.ground) }}
    >
      <SvgWidget svg={toSvg(drawing, colors)} style={FILL} />
    </FlexWidget>
  );
  return { light: inTheme(lightWidgetColors), dark: inTheme(darkWidgetColors) };
}

/** The library's types want to see the `#`. */
function asHex(color: string): HexColor {
  return `#${color.slice(1)}`;
}
