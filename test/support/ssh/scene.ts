import type { SshSigner } from '@core/ports/sshSigner';
import type { TunnelHop } from '@core/ports/tunnelClient';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { SshTunnel } from '@modules/ssh-tunnel';
import { fingerprintOf } from '@modules/ssh-tunnel/crypto/publicKey';
import { hopTo } from './hops';
import { MemoryNetwork } from './memoryNetwork';
import { type Script, ScriptedBastion } from './scriptedBastion';
import { newSigner } from './signers';

export const DATABASE = { host: 'db.example.test', port: 1433 };

export const cut = (bastion: ScriptedBastion) => bastion.socket.close();
/** Fails the client's read, where `cut` ends its stream in good order. */
export const breakLink = (bastion: ScriptedBastion) => bastion.socket.peer.close();
export const stall = () => new Promise<never>(() => {});

/** Lets everything run that needs no time to pass. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

const usualHostKey = newSigner();

/** A tunnel and a scripted bastion, joined in memory. Use it with Jest's fake timers. */
export function createScene(script: Script & { hostKey?: SshSigner; rekeyAfterBytes?: number } = {}) {
  const { hostKey = usualHostKey } = script;
  const network = new MemoryNetwork();
  const tunnel = new SshTunnel(network, nodeCrypto, script.rekeyAfterBytes);
  let bastion: ScriptedBastion;
  const port = network.serve((socket) => {
    bastion = new ScriptedBastion(socket, nodeCrypto, hostKey, script);
  });
  const server = {
    address: { host: 'gate.example.test', port },
    user: 'ops',
    hostKeys: [{ fingerprint: fingerprintOf(hostKey.publicKey) }],
  };

  return {
    network,
    tunnel,
    get bastion() {
      return bastion;
    },
    open: (hop?: Partial<TunnelHop>, signal?: AbortSignal) => tunnel.open({ hops: [hopTo(server, hop)], signal }),
    dial: async () => network.connect({ host: 'loopback', port: await tunnel.localPort(DATABASE) }),
    /** How many of the client's messages held this text. */
    timesSent: (text: string) => bastion.received.filter(({ payload }) => Buffer.from(payload).includes(text)).length,
    leftOver: () => ({ sockets: network.openCount, timers: jest.getTimerCount() }),
  };
}

export const NOTHING = { sockets: 0, timers: 0 };

export async function openScene(script?: Parameters<typeof createScene>[0]) {
  const scene = createScene(script);
  await scene.open();
  return scene;
}
