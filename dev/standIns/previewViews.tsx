import type { TileMapProps } from '@core/spatial/tileMap';
import { Tag } from '@ui/components/Tag';
import type { NativeViews } from '@ui/nativeViews';
import { Axes } from '@ui/pages/Map/Axes';
import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import { StyleSheet, View } from 'react-native';
import { SandboxFrame } from './SandboxFrame';

export const previewViews: NativeViews = { TileMap: MapWithoutTiles, ScriptSandbox: SandboxFrame };

function MapWithoutTiles(props: TileMapProps) {
  const colors = useColors();
  return (
    <View style={[styles.ground, { backgroundColor: colors.successSoft }]}>
      <Axes {...props} />
      <View>
        <Tag label="A phone shows map tiles here" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'flex-end', padding: space.sm },
});
