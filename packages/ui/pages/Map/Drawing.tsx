import type { Outline } from '@core/spatial/outline';
import type { Spatial } from '@core/spatial/spatial';
import { MAX_MAP_PARTS, whyNotOnMap } from '@core/spatial/tileMap';
import { formatCount } from '@core/values/formatCount';
import { useTheme } from '@react-navigation/native';
import { counted } from '@ui/assets/i18n/counted';
import { Banner } from '@ui/components/Banner';
import { Block } from '@ui/components/Block';
import { Text } from '@ui/components/Text';
import { useNativeViews } from '@ui/nativeViews';
import { useChangeSettings, useSettings } from '@ui/service/settings';
import { useColors } from '@ui/theme/useColors';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Axes } from './Axes';

/** A fifth, as the last two digits of a colour. */
const FILL_ALPHA = '33';

/** A shape on the map where that suits it and the user has agreed, and on plain axes otherwise. */
export function Drawing({ spatial, outline }: { spatial: Spatial; outline: Outline }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isDark = useTheme().dark;
  const { TileMap } = useNativeViews();
  const hasAgreed = useSettings().data?.allowsMapTiles;
  const obstacle = whyNotOnMap(spatial, outline) ?? (TileMap ? undefined : 'noMap');
  const drawn = { outline, stroke: colors.accent, fill: colors.accent + FILL_ALPHA };

  return (
    <>
      <Block>
        <View>
          <Text variant="caption">
            {t('map.facts', { shape: spatial.root.type, srid: spatial.srid, ...counted(spatial.pointCount) })}
          </Text>
          {obstacle && (
            <Text variant="caption" color="textMuted">
              {t(`map.onAxes.${obstacle}`, { limit: formatCount(MAX_MAP_PARTS) })}
            </Text>
          )}
        </View>
        {spatial.isLargerThanHemisphere && <Banner tone="warning" message={t('map.largerThanHemisphere')} />}
        {!obstacle && !hasAgreed && <MapOffer />}
      </Block>
      <View style={[styles.canvas, { backgroundColor: colors.surface }]}>
        {TileMap && !obstacle && hasAgreed ? <TileMap {...drawn} isDark={isDark} /> : <Axes {...drawn} />}
      </View>
    </>
  );
}

function MapOffer() {
  const { t } = useTranslation();
  const change = useChangeSettings();
  return (
    <Banner
      tone="info"
      message={t('map.offer.message', { provider: Platform.OS === 'ios' ? 'Apple' : 'Google' })}
      action={{ label: t('map.offer.agree'), onPress: () => change.mutate({ allowsMapTiles: true }) }}
    />
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
