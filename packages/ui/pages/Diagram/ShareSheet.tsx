import { diagramSvg, pictureSize } from '@core/diagram/documents';
import type { Diagram } from '@core/diagram/model';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Button } from '@ui/components/Button';
import { Sheet } from '@ui/components/Sheet/Sheet';
import { Text } from '@ui/components/Text';
import { useSharePdf } from '@ui/service/diagram';
import { useSharePicture } from '@ui/service/pictures';
import { lightColors } from '@ui/theme/colors';
import { fonts } from '@ui/theme/typography';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const ON_PAPER = { colors: lightColors, fontFamily: fonts.mono };

export function ShareSheet({ diagram, close }: { diagram: Diagram; close(): void }) {
  const { t } = useTranslation();
  const picture = useRef<View>(null);
  const png = useSharePicture(picture);
  const pdf = useSharePdf(diagram, ON_PAPER);
  // The picture is a second, whole drawing out of sight. It is mounted only to be captured.
  const [isCapturing, setIsCapturing] = useState(false);
  const pixels = pictureSize(diagram);
  const size = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };
  const name = t('diagram.title');
  const capture = () => png.mutate(name, { onSuccess: close, onError: () => setIsCapturing(false) });

  const footer = (
    <>
      <Button
        grow
        icon={FileImage}
        label={t('diagram.export.png')}
        busy={isCapturing}
        disabled={pdf.isPending}
        onPress={() => setIsCapturing(true)}
      />
      <Button
        grow
        kind="primary"
        icon={FileText}
        label={t('diagram.export.pdf')}
        busy={pdf.isPending}
        disabled={isCapturing}
        onPress={() => pdf.mutate(name, { onSuccess: close })}
      />
    </>
  );

  return (
    <Sheet title={t('diagram.export.title')} footer={footer}>
      <Block>
        <Text color="textMuted">{t('diagram.export.message')}</Text>
        {!pixels.isReadable && <Banner tone="warning" message={t('diagram.export.unreadable')} />}
      </Block>
      {isCapturing && (
        <View aria-hidden style={styles.outOfSight}>
          <View
            ref={picture}
            testID="whole diagram"
            collapsable={false}
            style={[styles.paper, size]}
            onLayout={capture}
          >
            <SvgXml xml={diagramSvg(diagram, ON_PAPER)} {...size} />
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outOfSight: { position: 'absolute', width: 1, height: 1, left: -1, overflow: 'hidden' },
  paper: { backgroundColor: lightColors.surface },
});
