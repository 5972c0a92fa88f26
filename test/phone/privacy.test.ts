import path from 'node:path';
import plist from '@expo/plist';
import { ROOT, readBuilt } from './support/build';
import { nativeLibraries, readInEach } from './support/libraries';
import { readAndroidManifest, readPlist } from './support/projects';

const manifest = readPlist('Culvert/PrivacyInfo.xcprivacy');

function reasonsIn({ NSPrivacyAccessedAPITypes: apis = [] }): string[] {
  return apis.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`),
  );
}

describe('the privacy manifest', () => {
  it('ships with the app', () => {
    expect(readBuilt('ios/Culvert.xcodeproj/project.pbxproj')).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  it('declares no tracking and no collected data', () => {
    expect(manifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('gives the reasons that the libraries give, and the one for the widgets’ data', () => {
    const folders = [
      ...nativeLibraries('ios').map((library) => path.join(library, 'ios')),
      path.join(ROOT, 'node_modules/react-native/React/Resources'),
      path.join(ROOT, 'node_modules/react-native/ReactCommon/react/timing'),
    ];
    const needed = readInEach(folders, 'PrivacyInfo.xcprivacy').flatMap((text) => reasonsIn(plist.parse(text)));

    expect(new Set(reasonsIn(manifest))).toEqual(
      new Set([...needed, 'NSPrivacyAccessedAPICategoryUserDefaults 1C8F.1']),
    );
  });
});

it('has no update service on iOS', () => {
  expect(readPlist('Culvert/Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
});

it('has no update service on Android', async () => {
  const settings = (await readAndroidManifest()).application[0]['meta-data'].map((setting) => setting.$);

  expect(settings).toContainEqual({ 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' });
});
