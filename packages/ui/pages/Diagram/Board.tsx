import { type Camera, fitCamera, zoomCamera } from '@core/diagram/camera';
import { boundsOf, type Diagram, moveBox, type Point, type Size } from '@core/diagram/model';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { useOpenSheet } from '@ui/components/Sheet/useOpenSheet';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import Maximize from 'lucide-react-native/icons/maximize';
import Share from 'lucide-react-native/icons/share';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Canvas } from './Canvas';
import { useKeptArrangement } from './kept';
import { ResetButton } from './ResetButton';
import { ShareSheet } from './ShareSheet';

const ZOOM_STEP = 1.6;

/** The diagram as the user has arranged it, with its controls. */
export function Board({ id, laidOut }: { id: string; laidOut: Diagram }) {
  const { t } = useTranslation();
  const colors = useColors();
  const openSheet = useOpenSheet();
  const [diagram, setDiagram] = useKeptArrangement(id, laidOut);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [camera, setCamera] = useState<Camera>();
  const fitted = fitCamera(boundsOf(diagram), size);
  const middle = { x: size.width / 2, y: size.height / 2 };
  const names = Object.values(laidOut.boxes).map(({ title }) => title);

  const zoom = (factor: number, focus: Point) =>
    setCamera((last = fitted) => zoomCamera(last, factor, focus, fitted.scale / ZOOM_STEP));
  const pan = (by: Point) => setCamera((last = fitted) => ({ ...last, x: last.x + by.x, y: last.y + by.y }));

  function resize(next: Size) {
    setSize(next);
    if (!camera && next.width > 0 && next.height > 0) setCamera(fitCamera(boundsOf(diagram), next));
  }

  function reset() {
    setDiagram(laidOut);
    setCamera(fitCamera(boundsOf(laidOut), size));
  }

  return (
    <>
      <View style={styles.frame}>
        <View
          accessible
          role="img"
          aria-label={t('diagram.canvas', { names: names.join(', ') })}
          style={styles.frame}
          onLayout={(event) => resize(event.nativeEvent.layout)}
        >
          {camera && (
            <Canvas
              diagram={diagram}
              size={size}
              camera={camera}
              onPan={pan}
              onZoom={zoom}
              onDrag={(boxId, by) => setDiagram((last) => moveBox(last, boxId, by))}
            />
          )}
        </View>
        {diagram !== laidOut && <ResetButton onReset={reset} />}
      </View>
      <View style={[styles.controls, { borderColor: colors.divider }]}>
        <Block row>
          <IconButton
            outlined
            icon={ZoomOut}
            label={t('diagram.zoomOut')}
            onPress={() => zoom(1 / ZOOM_STEP, middle)}
          />
          <IconButton outlined icon={ZoomIn} label={t('diagram.zoomIn')} onPress={() => zoom(ZOOM_STEP, middle)} />
          <IconButton outlined icon={Maximize} label={t('diagram.fit')} onPress={() => setCamera(fitted)} />
          <Button
            grow
            kind="primary"
            icon={Share}
            label={t('diagram.export.action')}
            onPress={() => openSheet((close) => <ShareSheet diagram={diagram} close={() => close()} />)}
          />
        </Block>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  controls: { paddingVertical: space.xs, borderTopWidth: StyleSheet.hairlineWidth },
});
