import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { ROOT, readBuilt } from './support/build';
import { readAndroidManifest } from './support/projects';

const securityConfig = (sourceSet: string) =>
  readBuilt(`android/app/src/${sourceSet}/res/xml/network_security_config.xml`);

async function applicationAttributes() {
  return (await readAndroidManifest()).application[0].$;
}

/** Gradle merges these into the app's own. */
function permissionsOfLibraries(): string[] {
  return Object.keys(dependencies)
    .map((library) => path.join(ROOT, 'node_modules', library, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]+name="([^"]+)"/g)])
    .map((match) => match[1]);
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
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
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

it.each(['system', 'user'])('trusts the %s’s certificate authorities', async (source) => {
  expect((await applicationAttributes())['android:networkSecurityConfig']).toBe('@xml/network_security_config');
  expect(securityConfig('main')).toContain(`<certificates src="${source}" />`);
});

it.each(['debug', 'debugOptimized'])('lets a %s build load its bundle over plain HTTP', (sourceSet) => {
  expect(securityConfig(sourceSet)).toContain('cleartextTrafficPermitted="true"');
});
