import { Block } from '@ui/components/Block';
import { EmptyState } from '@ui/components/EmptyState';
import { ErrorBanner } from '@ui/components/ErrorBanner';
import { useViewableImage } from '@ui/service/blobs';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

export function Picture({ bytes, column }: { bytes: Uint8Array; column: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { uri, error } = useViewableImage(bytes);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (error) {
    return (
      <Block>
        <ErrorBanner error={error} />
      </Block>
    );
  }
  if (isUnreadable) {
    return <EmptyState failed icon={ImageOff} title={t('blob.badImage.title')} message={t('blob.badImage.message')} />;
  }
  return (
    <View style={[styles.ground, { backgroundColor: colors.field }]}>
      {uri && (
        <Image
          accessible
          aria-label={t('blob.imageOf', { column })}
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
          onError={() => setIsUnreadable(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, padding: space.lg },
  image: { flex: 1 },
});
