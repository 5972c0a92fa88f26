import { CulvertError } from '@core/ports/errors';
import { nobleCrypto } from '@dev/crypto/nobleCrypto';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import fc from 'fast-check';
import { NO_CIPHER } from '../ciphers/packetCipher';
import { CIPHERS, createCipher, MACS, type Suite } from '../ciphers/suites';
import { SshWriter, uint32Bytes } from '../wire/sshWriter';
import { ByteSource } from './byteSource';
import { PacketReader, PacketWriter } from './packets';

fc.configureGlobal({ seed: 4253, numRuns: 300 });

const suites = fc.constantFrom<Suite>(
  ...CIPHERS.flatMap((cipher) => (cipher.needsMac ? MACS.map((mac) => ({ cipher, mac })) : [{ cipher }])),
);
const suitesOrNone = fc.option(suites, { nil: undefined });
const payloads = fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' });

/** Counters that start at their highest value, so that they wrap round at once. */
const allOnes = (_purpose: string, size: number) => new Uint8Array(size).fill(0xff);

async function write(suite: Suite | undefined, sent: Uint8Array[]): Promise<Buffer> {
  const chunks = [];
  const writer = new PacketWriter({ write: async (bytes) => void chunks.push(bytes.slice()) }, nodeCrypto);
  writer.changeCipher(suite ? createCipher(nobleCrypto, suite, allOnes) : NO_CIPHER, true);
  await Promise.all(sent.map((payload) => writer.write(new SshWriter().raw(payload))));
  return Buffer.concat(chunks);
}

function readerOf(suite: Suite | undefined, wire: Uint8Array, chunkSize = wire.length): PacketReader {
  let position = 0;
  async function read() {
    position += chunkSize;
    return position - chunkSize < wire.length ? wire.subarray(position - chunkSize, position) : null;
  }
  const reader = new PacketReader(new ByteSource({ read }));
  reader.changeCipher(suite ? createCipher(nodeCrypto, suite, allOnes) : NO_CIPHER, true);
  return reader;
}

it('reads back what was written, however the stream is cut up', () =>
  fc.assert(
    fc.asyncProperty(suitesOrNone, fc.array(payloads), fc.integer({ min: 1, max: 400 }), async (suite, sent, size) => {
      const reader = readerOf(suite, await write(suite, sent), size);
      for (const payload of sent) expect(Buffer.compare((await reader.read()).payload, payload)).toBe(0);
    }),
  ));

it('refuses a packet with any one bit flipped', () =>
  fc.assert(
    fc.asyncProperty(suites, payloads, fc.nat(), async (suite, payload, bit) => {
      const wire = await write(suite, [payload]);
      wire[(bit >> 3) % wire.length] ^= 1 << (bit & 7);
      await expect(readerOf(suite, wire).read()).rejects.toBeInstanceOf(CulvertError);
    }),
  ));

it('refuses a packet that is played twice', () =>
  fc.assert(
    fc.asyncProperty(suites, payloads, async (suite, payload) => {
      const wire = await write(suite, [payload]);
      const reader = readerOf(suite, Buffer.concat([wire, wire]));
      await reader.read();
      await expect(reader.read()).rejects.toBeInstanceOf(CulvertError);
    }),
  ));

it('ends any stream of noise with an error of its own', () =>
  fc.assert(
    fc.asyncProperty(suitesOrNone, fc.nat(80), payloads, async (suite, quarterLength, noise) => {
      const reader = readerOf(suite, Buffer.concat([uint32Bytes(quarterLength * 4), noise]));
      const readAll = async () => {
        for (;;) await reader.read();
      };
      await expect(readAll()).rejects.toBeInstanceOf(CulvertError);
    }),
  ));
