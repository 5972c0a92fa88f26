import type { Ports } from '@core/ports/ports';
import { createServices } from '@core/services/createServices';
import { BEHIND_BASTION } from '@dev/addresses';
import keychainSample from '@dev/keys/release1Keychain.json';
import { LOOPBACK } from '@dev/network/listenOnLoopback';
import { DeviceSecretStore } from '@device/keychain/DeviceSecretStore';
import { createAgreeablePrompts } from '@test/support/agreeablePrompts';
import { setUpDemoBastion } from '@test/support/demoBastion';
import { setUpDemoServer } from '@test/support/demoServer';
import records from './release1/records.json';
import secretNames from './release1/secretNames.json';
import syncFile from './release1/syncFile.json';

/** Both of a phone's keychains, by item name. */
function keychainOf(items: Map<string, string>) {
  return {
    names: async () => [...items.keys()].filter((name) => name.startsWith('synced.')),
    read: async (name) => items.get(name) ?? null,
    write: async (name, value) => void items.set(name, value),
    remove: async (name) => void items.delete(name),
  };
}

/**
 * Gives the function that opens a phone which holds all the samples, with the real driver and tunnel. The samples' hosts
 * lead to the demo servers, and no other host is dialled. Call it outside any test.
 */
export function setUpSamplePhone() {
  const demo = setUpDemoServer();
  const startBastion = setUpDemoBastion(demo);

  return async (overrides: Partial<Ports> = {}, wrapSocket = (socket) => socket) => {
    const bastion = await startBastion();
    const gate = await startBastion({ routes: [{ host: 'bastion.shop.test', port: 22, localPort: bastion.port }] });
    const portOf = { [BEHIND_BASTION.host]: demo.port, 'bastion.shop.test': bastion.port, 'gate.shop.test': gate.port };
    const loopback = demo.createNetwork();
    const connect = async ({ host, port }, signal) => {
      if (host === LOOPBACK) return loopback.connect({ host, port }, signal);
      if (!portOf[host]) throw new Error(`No demo server stands in for ${host}.`);
      return wrapSocket(await loopback.connect({ host: LOOPBACK, port: portOf[host] }, signal));
    };

    const keychain = new Map<string, string>(Object.entries(keychainSample));
    const secrets = new DeviceSecretStore(keychainOf(keychain), keychainOf(keychain));
    const ports = demo.createPorts({ secrets, ...overrides }, { ...loopback, connect });
    const stored = { ...records, ...secretNames };
    for (const [key, value] of Object.entries(stored)) ports.storage.items.set(key, JSON.stringify(value));
    ports.cloudFile.text ??= JSON.stringify(syncFile);

    const services = createServices(ports);
    const prompts = createAgreeablePrompts();
    services.links.promptWith(prompts);
    return { ...services, ports, keychain, prompts, stored: ports.storage.items };
  };
}
