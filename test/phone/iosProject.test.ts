import { readBuilt } from './support/build';
import { readPlist } from './support/projects';

const info = readPlist('Culvert/Info.plist');

it('is named Culvert', () => {
  expect(info.CFBundleDisplayName).toBe('Culvert');
});

it('has the release’s id', () => {
  expect(readBuilt('ios/Culvert.xcodeproj/project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.culvert"?;/);
});

it('opens culvert: links, and those named for its id', () => {
  expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual(['culvert', 'app.culvert']);
});

const USES = {
  NFCReaderUsageDescription: 'security key',
  NSLocalNetworkUsageDescription: 'SQL Server',
  NSPhotoLibraryAddUsageDescription: 'Save to Photos',
  NSPhotoLibraryUsageDescription: 'photo that you pick',
};

it('asks for no permission that Culvert does not use', () => {
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

  expect(asked.sort()).toEqual(Object.keys(USES));
});

it.each(Object.entries(USES))('has its own words for %s', (key, use) => {
  expect(info[key]).toContain(use);
});

it('is entitled to iCloud Documents, NFC tags and the widgets’ group, and nothing else', () => {
  expect({ ...readPlist('Culvert/Culvert.entitlements') }).toEqual({
    'com.apple.developer.icloud-container-environment': 'Production',
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.culvert'],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.nfc.readersession.formats': ['TAG'],
    'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.culvert'],
    'com.apple.security.application-groups': ['group.app.culvert'],
  });
});

it('entitles the widgets to their group alone', () => {
  const entitlements = readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements');

  expect(Object.keys(entitlements)).toEqual(['com.apple.security.application-groups']);
});

it('may select only FIDO’s applet over NFC', () => {
  expect(info['com.apple.developer.nfc.readersession.iso7816.select-identifiers']).toEqual(['A0000006472F0001']);
});

it('may reach a self-hosted AI server over plain HTTP', () => {
  expect({ ...info.NSAppTransportSecurity }).toEqual({ NSAllowsArbitraryLoads: true });
});

it('may refresh in the background, and do nothing else there', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['processing'],
    NSSupportsLiveActivities: false,
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
  });
});

it('stays upright on an iPhone', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
});
