import { Chart, RoundedRectangle, Text, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  opacity,
  padding,
  privacySensitive,
  rotationEffect,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { Block, Ring, Shape, SlotProps, Snapshot, Words } from './snapshot';

/**
 * Babel turns this function into a string, which the widget extension runs with SwiftUI's parts as its only globals. So
 * it can use no import or constant of ours, and no syntax that needs a Babel helper, such as spreading an array.
 */
export function slotLayout(props: SlotProps, environment: WidgetEnvironment) {
  'widget';
  const VERSION: Snapshot['version'] = 1;
  const isBeforeIos17 = environment.widgetContentMargins === undefined;
  const fillWidget = frame({ maxWidth: Number.POSITIVE_INFINITY, maxHeight: Number.POSITIVE_INFINITY });

  function drawBlock(block: Block, palette: Record<string, string>) {
    const modifiers = [
      foregroundStyle(palette[block.ink]),
      opacity(block.opacity ?? 1),
      frame({ width: block.width, height: block.height }),
      rotationEffect(block.degrees ?? 0),
      offset({ x: block.x, y: block.y }),
    ];
    return <RoundedRectangle cornerRadius={block.radius} modifiers={modifiers} />;
  }

  // In a widget, a Text's modifiers are applied twice, so its offset goes on a stack around it.
  function drawWords(words: Words, palette: Record<string, string>) {
    const { x, y, width, height, alignment } = words;
    const style = [
      font({ size: words.fontSize, weight: words.weight }),
      foregroundStyle(palette[words.ink]),
      lineLimit(1),
      minimumScaleFactor(0.5),
    ];
    return (
      <ZStack modifiers={[frame({ width, height, alignment }), offset({ x, y })]}>
        <Text modifiers={style}>{words.text}</Text>
      </ZStack>
    );
  }

  function drawRing({ x, y, width, height, hole, slices }: Ring, palette: Record<string, string>) {
    return (
      <Chart
        type="pie"
        data={slices.map(({ ink, percent }) => ({ x: ink, y: percent, color: palette[ink] }))}
        pieStyle={{ innerRadius: hole, angularInset: 0.75, opacity: 1 }}
        showGrid={false}
        animate={false}
        modifiers={[frame({ width, height }), offset({ x, y })]}
      />
    );
  }

  /** iOS 16 has no pie, so its slices are stacked in a column. */
  function drawColumn({ x, y, width, height, slices }: Ring, palette: Record<string, string>) {
    const unit = height / 100;
    return slices.map(({ start, percent, ink }) => {
      const middle = y + (start + percent / 2 - 50) * unit;
      return drawBlock(
        { kind: 'block', x, y: middle, width: width / 2, height: percent * unit, radius: 0, ink },
        palette,
      );
    });
  }

  function drawShapes(shapes: Shape[], palette: Record<string, string>) {
    return shapes.map((shape) => {
      if (shape.kind === 'block') return drawBlock(shape, palette);
      if (shape.kind === 'words') return drawWords(shape, palette);
      return isBeforeIos17 ? drawColumn(shape, palette) : drawRing(shape, palette);
    });
  }

  function drawSnapshot({ link, summary, palettes, pictures }: Snapshot) {
    const picture = pictures[environment.widgetFamily];
    const theme = environment.colorScheme === 'dark' ? 'dark' : 'light';
    const palette = palettes[environment.widgetRenderingMode === 'accented' ? 'tinted' : theme];
    const modifiers = [
      fillWidget,
      isBeforeIos17 ? background(palette.ground) : containerBackground(palette.ground, 'widget'),
      widgetURL(link),
    ];
    const asPrivate = [fillWidget, accessibilityElement('ignore'), accessibilityLabel(summary), privacySensitive()];
    return (
      <ZStack modifiers={modifiers}>
        <ZStack modifiers={asPrivate}>{drawShapes(picture.values, palette)}</ZStack>
        {drawShapes(picture.frame, palette)}
      </ZStack>
    );
  }

  function drawFallback() {
    const ground = containerBackground({ type: 'hierarchical', style: 'quaternary' }, 'widget');
    return (
      <ZStack modifiers={[padding({ all: 16 }), fillWidget, ground]}>
        <Text modifiers={[font({ size: 13, weight: 'semibold' }), multilineTextAlignment('center')]}>
          Open Culvert to show a chart here.
        </Text>
      </ZStack>
    );
  }

  // A throw would leave the widget blank.
  try {
    const snapshot: Snapshot = JSON.parse(props.json ?? '');
    return snapshot.version === VERSION ? drawSnapshot(snapshot) : drawFallback();
  } catch {
    return drawFallback();
  }
}
