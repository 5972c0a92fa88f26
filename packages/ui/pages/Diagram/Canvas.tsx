import { type Camera, toDiagram } from '@core/diagram/camera';
import { boxAt, type Diagram, type Point, type Size } from '@core/diagram/model';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Drawing } from './Drawing';

interface Props {
  diagram: Diagram;
  size: Size;
  camera: Camera;
  onPan(by: Point): void;
  onZoom(factor: number, focus: Point): void;
  onDrag(boxId: string, by: Point): void;
}

/** One finger drags the table under it, or else the view. Two fingers always move the view, and zoom it. */
export function Canvas({ diagram, size, camera, onPan, onZoom, onDrag }: Props) {
  const dragged = useRef<string>(undefined);
  // Drawing SVG is slow, so while the view moves, the last drawing is slid and stretched instead.
  const [frozen, setFrozen] = useState<Camera>();
  const freeze = () => setFrozen((last) => last ?? camera);
  const thaw = () => setFrozen(undefined);
  const drawn = frozen ?? camera;
  const scale = camera.scale / drawn.scale;
  const transform = [{ translateX: camera.x - drawn.x * scale }, { translateY: camera.y - drawn.y * scale }, { scale }];

  const pan = Gesture.Pan()
    .withTestId('diagram pan')
    .runOnJS(true)
    .averageTouches(true)
    .onBegin((touch) => {
      dragged.current = boxAt(diagram, toDiagram(camera, touch))?.id;
    })
    .onStart(freeze)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) dragged.current = undefined;
      if (dragged.current) onDrag(dragged.current, { x: changeX / camera.scale, y: changeY / camera.scale });
      else onPan({ x: changeX, y: changeY });
    })
    .onEnd(thaw);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(freeze)
    .onChange(({ scaleChange, focalX, focalY }) => onZoom(scaleChange, { x: focalX, y: focalY }))
    .onEnd(thaw);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={[styles.drawing, { transform }]}>
          <Drawing diagram={diagram} size={size} camera={drawn} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, pointerEvents: 'none', transformOrigin: 'left top' },
});
