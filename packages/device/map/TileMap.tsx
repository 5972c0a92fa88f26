import { nearestLongitude } from '@core/spatial/curves';
import type { Position } from '@core/spatial/spatial';
import { regionAround, type TileMapProps } from '@core/spatial/tileMap';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';

/** Apple's map on iOS and Google's on Android. It fetches tiles as soon as it is mounted. */
export function TileMap({ outline, stroke, fill, isDark }: TileMapProps) {
  const pen = { strokeColor: stroke, strokeWidth: 2 };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={regionAround(outline.bounds)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false} // Android's toolbar offers directions.
    >
      {Array.from(outline.areas.entries(), ([key, [outer, ...holes]]) => (
        <Polygon key={key} coordinates={toPath(outer)} holes={holes.map(toPath)} fillColor={fill} {...pen} />
      ))}
      {Array.from(outline.lines.entries(), ([key, line]) => (
        <Polyline key={key} coordinates={toPath(line)} {...pen} />
      ))}
      {Array.from(outline.dots.entries(), ([key, dot]) => (
        <Marker key={key} coordinate={toCoordinate(dot)} pinColor={stroke} />
      ))}
    </MapView>
  );
}

function toCoordinate({ x, y }: Position) {
  return { longitude: nearestLongitude(x, 0), latitude: y };
}

function toPath(positions: Position[]) {
  return positions.map(toCoordinate);
}
