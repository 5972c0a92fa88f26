import { readBuilt } from './support/build';
import { readPlist } from './support/projects';

const info = readPlist('Culvert/Info.plist');

it('is named Culvert', () => {
  expect(info.CFBundleDisplayName).toBe('Culvert');
});

it('has the release’s id', () => {
  expect(readBuilt('ios/Culvert.xcodeproj/project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.culvert"?;/);
});

it('opens culvert: links', () => {
  expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('culvert');
});

it('asks for no permission that Culvert does not use', () => {
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

  expect(asked.sort()).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('says in its own words why it wants the local network', () => {
  expect(info.NSLocalNetworkUsageDescription).toContain('SQL Server');
});

it('claims no push entitlement', () => {
  expect(Object.keys(readPlist('Culvert/Culvert.entitlements'))).not.toContain('aps-environment');
});

it('may refresh in the background, and do nothing else there', () => {
  expect(info).toMatchObject({
    UIBackgroundModes: ['fetch', 'processing'],
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
  });
});
