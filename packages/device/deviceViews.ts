import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { TileMap } from './map/TileMap';
import { ScriptSandbox } from './sandbox/ScriptSandbox';

// Google's map crashes the app when the build has no key.
const hasMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const deviceViews = { TileMap: hasMap ? TileMap : undefined, ScriptSandbox };
