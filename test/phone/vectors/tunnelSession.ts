import { nobleCrypto } from '@dev/crypto/nobleCrypto';
import { SshTunnel } from '@modules/ssh-tunnel';
import { bothWays } from '@modules/ssh-tunnel/kex/offer';
import { ecdsaKey, ed25519Key } from '@modules/ssh-tunnel/keys/privateKey';
import { createSigner } from '@modules/ssh-tunnel/keys/signer';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { MemoryNetwork } from '@test/support/ssh/memoryNetwork';
import { banner } from '@test/support/ssh/replies';
import { ScriptedBastion } from '@test/support/ssh/scriptedBastion';

export const SESSIONS = [
  { kex: 'curve25519-sha256', key: 'ssh-ed25519', cipher: 'aes128-gcm@openssh.com', mac: 'none' },
  { kex: 'ecdh-sha2-nistp384', key: 'ecdsa-sha2-nistp256', cipher: 'aes256-ctr', mac: 'hmac-sha2-512' },
  { kex: 'ecdh-sha2-nistp521', key: 'ssh-ed25519', cipher: 'aes128-ctr', mac: 'hmac-sha2-256-etm@openssh.com' },
];

const DATA = Uint8Array.from({ length: 40_000 }, (_, index) => index % 251);

/** With nothing random, every engine must put the same bytes on the wire. */
const crypto = { ...nobleCrypto, randomBytes: (length: number) => new Uint8Array(length).fill(7) };

/** Signs in by key, sends two packets' worth of data to an echo, and sums up what passed. */
export async function runSession({ kex, key, cipher, mac }: (typeof SESSIONS)[number]) {
  const secret = crypto.randomBytes(32);
  const signer = createSigner(key === 'ssh-ed25519' ? ed25519Key(secret, crypto) : ecdsaKey(key, secret), crypto);
  const network = new MemoryNetwork();
  const wire = sha256.create();
  const port = network.serve((socket) => {
    const bastion = new ScriptedBastion(socket, crypto, signer, {
      offer: { kex: [kex], ciphers: bothWays([cipher]), macs: bothWays([mac]) },
      before: { verdict: () => bastion.send(banner('\u001b[1mGrüße')) },
    });
    bastion.transmit = (bytes) => {
      wire.update(bytes);
      return socket.write(bytes);
    };
  });

  const banners = [];
  const hop = { host: 'gate', port, user: 'ops', signer, trustedKeyTypes: [], checkHostKey: async () => true };
  const tunnel = new SshTunnel(network, crypto);
  await tunnel.open({ hops: [{ ...hop, onBanner: (text) => banners.push(text) }] });
  const socket = await network.connect({ port: await tunnel.localPort({ host: 'db', port: 1433 }) });
  await socket.write(DATA);
  let echoed = new Uint8Array(0);
  while (echoed.length < DATA.length) echoed = concatBytes(echoed, await socket.read());
  tunnel.close();
  return { banners, isEchoed: bytesToHex(echoed) === bytesToHex(DATA), wire: bytesToHex(wire.digest()) };
}
