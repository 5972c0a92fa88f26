import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RESOURCE = 'network_security_config';

/** This file overrides the manifest's `usesCleartextTraffic`, and a debug build loads its bundle over plain HTTP. */
const ALLOWS_CLEARTEXT = { main: false, debug: true, debugOptimized: true };

function securityConfig(allowsCleartext: boolean): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsCleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

/** Makes Android trust a company's certificate authority that the user has installed, as iOS does. */
const withUserCertificates: ConfigPlugin = (config) => {
  const withManifest = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE}`;
    return mod;
  });
  return withDangerousMod(withManifest, [
    'android',
    async (mod) => {
      for (const [sourceSet, allowsCleartext] of Object.entries(ALLOWS_CLEARTEXT)) {
        const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(path.join(folder, `${RESOURCE}.xml`), securityConfig(allowsCleartext));
      }
      return mod;
    },
  ]);
};

export default withUserCertificates;
