import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { DeviceNet } from '@modules/device-net/src/deviceNet';

const SOURCES = path.join(__dirname, '../../../modules/device-net/android/src/main/java/app/culvert/devicenet');
const EXPO_WRAPPER = 'DeviceNetModule.kt';
const STORE_PASSWORD = 'changeit';

function compile(jar: string): void {
  const sources = readdirSync(SOURCES)
    .filter((name) => name !== EXPO_WRAPPER)
    .map((name) => path.join(SOURCES, name));
  const harness = path.join(__dirname, 'Harness.kt');
  execFileSync('kotlinc', [...sources, harness, '-include-runtime', '-d', jar], { stdio: 'pipe' });
}

function createTrustStore(store: string, certificates: string[]): void {
  const options = ['-importcert', '-noprompt', '-keystore', store, '-storepass', STORE_PASSWORD];
  for (const [index, input] of certificates.entries()) {
    execFileSync('keytool', [...options, '-alias', String(index)], { input, stdio: 'pipe' });
  }
}

const toWord = (argument: unknown) =>
  argument instanceof Uint8Array ? Buffer.from(argument).toString('base64') : String(argument);

const reviveBytes = (_key: string, value) =>
  value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64');

/** Compiles the Android half of device-net and runs it on a JVM whose system trusts only these certificates. */
export function startJvmDeviceNet(trustedCertificates: string[]): { deviceNet: DeviceNet; stop(): Promise<void> } {
  const folder = mkdtempSync(path.join(tmpdir(), 'culvert-device-net-'));
  const jar = path.join(folder, 'harness.jar');
  const store = path.join(folder, 'trusted.p12');
  compile(jar);
  createTrustStore(store, trustedCertificates);

  const trust = [`-Djavax.net.ssl.trustStore=${store}`, `-Djavax.net.ssl.trustStorePassword=${STORE_PASSWORD}`];
  const jvm = spawn('java', [...trust, '-jar', jar], { stdio: ['pipe', 'pipe', 'inherit'] });
  const calls: { resolve(value: unknown): void; reject(error: Error): void }[] = [];
  createInterface(jvm.stdout).on('line', (line) => {
    const { id, value, code, cause } = JSON.parse(line, reviveBytes);
    if (code) calls[id].reject(Object.assign(new Error(String(cause)), { code }));
    else calls[id].resolve(value);
  });

  function call(name: string, parameters: unknown[]): Promise<unknown> {
    jvm.stdin.write(`${[calls.length, name, ...parameters].map(toWord).join(' ')}\n`);
    return new Promise((resolve, reject) => calls.push({ resolve, reject }));
  }

  return {
    deviceNet: new Proxy(
      {},
      {
        get:
          (_target, name: string) =>
          (...parameters) =>
            call(name, parameters),
      },
    ),
    async stop() {
      jvm.stdin.end();
      await once(jvm, 'close');
      rmSync(folder, { recursive: true });
    },
  };
}
