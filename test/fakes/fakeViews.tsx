import type { NativeViews } from '@ui/nativeViews';
import { Text } from 'react-native';

export const fakeViews: NativeViews = { TileMap: () => <Text>Map tiles</Text>, ScriptSandbox: () => null };
