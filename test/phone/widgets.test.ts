import names from '@widgets/names.json';
import { bundledFiles, readBuilt } from './support/build';
import { readAndroidManifest, readPlist } from './support/projects';

const APP_GROUP = 'group.app.culvert';

describe('the iOS project', () => {
  it('has a widget extension', () => {
    expect(readPlist('ExpoWidgetsTarget/Info.plist').NSExtension.NSExtensionPointIdentifier).toBe(
      'com.apple.widgetkit-extension',
    );
    expect(readBuilt('ios/Culvert.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.culvert\.widgets"?;/,
    );
  });

  it.each(['Culvert', 'ExpoWidgetsTarget'])('puts %s in the app group', (target) => {
    expect(readPlist(`${target}/${target}.entitlements`)['com.apple.security.application-groups']).toEqual([APP_GROUP]);
    expect(readPlist(`${target}/Info.plist`).ExpoWidgetsAppGroupIdentifier).toBe(APP_GROUP);
  });

  it.each(names.iosSlots)('offers %s in three sizes, without margins', (name) => {
    expect(readBuilt('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
    expect(readBuilt(`ios/ExpoWidgetsTarget/${name}.swift`)).toMatch(
      /\[\.systemSmall, \.systemMedium, \.systemLarge\]\)\s+\.contentMarginsDisabled/,
    );
  });
});

describe('the Android project', () => {
  async function declared(kind: string) {
    return (await readAndroidManifest()).application[0][kind].map((part) => part.$);
  }

  it('has the widget’s receiver', async () => {
    expect(await declared('receiver')).toMatchObject([
      { 'android:name': `.widget.${names.android}`, 'android:exported': 'false' },
    ]);
  });

  it.each([
    'android:configure="app.culvert.WidgetConfigurationActivity"',
    'android:resizeMode="horizontal|vertical"',
    'android:updatePeriodMillis="1800000"',
  ])('describes the widget with %s', (attribute) => {
    expect(readBuilt('android/app/src/main/res/xml/widgetprovider_chart.xml')).toContain(attribute);
  });

  it('serves widgets’ pictures only through the provider that checks its caller', async () => {
    expect(await declared('provider')).toMatchObject([
      { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' },
      {
        'android:name': 'app.culvertwidgets.LauncherImageProvider',
        'android:authorities': `\${applicationId}.rnwidget.imageprovider`,
      },
    ]);
    expect(readBuilt('android/app/src/main/java/app/culvertwidgets/LauncherImageProvider.java')).toContain(
      'getCallingPackage()',
    );
  });
});

it.each([
  ['ios', 'packages/widgets/ios/createIosHomeScreen.ts'],
  ['android', 'packages/widgets/android/createAndroidHomeScreen.ts'],
] as const)('bundles for %s only its own home screen', (platform, file) => {
  expect(bundledFiles(platform).filter((name) => /create(Ios|Android)HomeScreen/.test(name))).toEqual([file]);
});
