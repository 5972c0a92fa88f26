import type { ChartLayout, Position } from '@core/chart/marks';
import type { ChartPoint } from '@core/chart/model';
import { nearestTarget } from '@core/chart/nearestTarget';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Less than a scroll view waits for, so that a sideways drag is the chart's first. */
const DRAG_AFTER = 5;
const SCROLL_AFTER = 8;
const HOLD_MS = 200;

interface Props {
  layout: ChartLayout;
  touched?: ChartPoint;
  onTouch(point: ChartPoint | undefined): void;
}

/**
 * A tap picks a value, and a second one lets it go. A sideways drag follows the finger, and so does any drag after a
 * short hold. A quick drag up or down is left to the scroll view.
 */
export function Touchpad({ layout, touched, onTouch }: Props) {
  const pointAt = (touch: Position) => nearestTarget(layout, touch)?.point;
  const follow = (touch: Position) => onTouch(pointAt(touch));
  const toggle = (touch: Position) => onTouch(pointAt(touch) === touched ? undefined : pointAt(touch));
  const drag = () => Gesture.Pan().runOnJS(true).onStart(follow).onUpdate(follow);

  const gesture = Gesture.Race(
    drag().activeOffsetX([-DRAG_AFTER, DRAG_AFTER]).failOffsetY([-SCROLL_AFTER, SCROLL_AFTER]),
    drag().activateAfterLongPress(HOLD_MS),
    Gesture.Tap().runOnJS(true).maxDistance(SCROLL_AFTER).onStart(toggle),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
