import { readBuilt } from './support/build';
import { nativeLibraries, readInEach } from './support/libraries';
import { readAndroidManifest } from './support/projects';

/** Only Gradle fetches these libraries, so what their manifests ask for is written down here. */
const MAVEN_PERMISSIONS = {
  'androidx.work:': ['ACCESS_NETWORK_STATE', 'FOREGROUND_SERVICE', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'],
  'androidx.biometric:': ['USE_BIOMETRIC', 'USE_FINGERPRINT'],
};

const securityConfig = readBuilt('android/app/src/main/res/xml/network_security_config.xml');

async function applicationAttributes() {
  return (await readAndroidManifest()).application[0].$;
}

/** Gradle merges these into the app's own. */
function permissionsOfLibraries(): string[] {
  const libraries = nativeLibraries('android');
  const manifests = readInEach(libraries, 'android/src/main/AndroidManifest.xml').join('\n');
  const buildFiles = readInEach(libraries, 'android/build.gradle').join('\n');
  const fromManifests = [...manifests.matchAll(/<uses-permission[^>]+name="([^"]+)"/g)].map((match) => match[1]);
  const fromMaven = Object.entries(MAVEN_PERMISSIONS).flatMap(([group, names]) =>
    buildFiles.includes(group) ? names : [],
  );
  return [...fromManifests, ...fromMaven.map((name) => `android.permission.${name}`)];
}

it('has the release’s id', () => {
  expect(readBuilt('android/app/build.gradle')).toContain("applicationId 'app.culvert'");
});

it('asks for no permission that Culvert does not use', async () => {
  const own = (await readAndroidManifest())['uses-permission'].map((permission) => permission.$);
  const asked = new Set([...own.map((permission) => permission['android:name']), ...permissionsOfLibraries()]);
  for (const permission of own) if (permission['tools:node'] === 'remove') asked.delete(permission['android:name']);

  expect([...asked].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.NFC',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('opens culvert: links, and no others', async () => {
  const { activity: activities } = (await readAndroidManifest()).application[0];
  const links = activities.flatMap((activity) => activity['intent-filter'] ?? []).flatMap(({ data }) => data ?? []);

  expect(links.map((link) => link.$)).toEqual([{ 'android:scheme': 'culvert' }]);
});

it('stays upright', async () => {
  const { activity: activities } = (await readAndroidManifest()).application[0];

  expect(activities[0].$).toMatchObject({ 'android:name': '.MainActivity', 'android:screenOrientation': 'portrait' });
});

it('keeps its data out of backups and transfers', async () => {
  expect(await applicationAttributes()).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

it('does not install on Android 7, whose SSLEngine checks no host name', () => {
  expect(readBuilt('android/gradle.properties')).toContain('android.minSdkVersion=26');
});

it('has room for more than AsyncStorage’s usual 6 MB of records', () => {
  expect(readBuilt('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
});

it.each(['system', 'user'])('trusts the %s’s certificate authorities', async (source) => {
  expect((await applicationAttributes())['android:networkSecurityConfig']).toBe('@xml/network_security_config');
  expect(securityConfig).toContain(`<certificates src="${source}" />`);
});

it('may reach a self-hosted AI server over plain HTTP', () => {
  expect(securityConfig).toContain('cleartextTrafficPermitted="true"');
});
