import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { BUILD, readBuilt } from './build';

/** A property list of the generated iOS project, such as `Culvert/Info.plist`. */
export function readPlist(file: string) {
  return plist.parse(readBuilt(`ios/${file}`));
}

export async function readAndroidManifest() {
  const file = path.join(BUILD, 'android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
}
