import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import type { Network, TlsOptions } from '@core/ports/network';
import { type Certificates, SERVER_ADDRESS, SERVER_NAME } from './certificates';
import { readBytes, setUpPeers } from './peers';

const NO_BYTES = new Uint8Array(0);
/** A fatal `protocol_version` alert (RFC 5246, 7.2). */
const VERSION_ALERT = Uint8Array.of(0x15, 3, 1, 0, 2, 2, 70);

type Split = (bytes: Uint8Array) => Uint8Array[];
const whole: Split = (bytes) => [bytes];
const byteByByte: Split = (bytes) => Array.from(bytes, (byte) => Uint8Array.of(byte));

/** What every Network must do with TLS. The network trusts the certificates' authority. */
export function describeTlsContract(network: () => Network, certificates: () => Certificates): void {
  describe('a TLS engine', () => {
    const { closeLater, serve } = setUpPeers();

    function echoServer(kind = 'valid', options: tls.TlsOptions = {}) {
      const settings = { ...certificates()[kind], ciphers: 'DEFAULT:@SECLEVEL=0', ...options };
      return tls.createServer(settings, (peer) => peer.on('error', () => {}).pipe(peer));
    }

    async function secure(server: net.Server, options: Partial<TlsOptions> = {}, split = whole) {
      const socket = closeLater(await network().connect(await serve(server)));
      const engine = closeLater(
        await network().startTls({ serverName: SERVER_NAME, trustCertificate: false, ...options }),
      );
      const pieces: Uint8Array[] = [];
      async function nextPiece() {
        if (pieces.length === 0) pieces.push(...split(await socket.read()));
        return pieces.shift();
      }

      for (let step = await engine.handshake(NO_BYTES); ; step = await engine.handshake(await nextPiece())) {
        if (step.outgoing.length > 0) await socket.write(step.outgoing);
        if (step.done) break;
      }
      return {
        socket,
        engine,
        send: async (plain: Uint8Array) => socket.write(await engine.encrypt(plain)),
        read: async () => engine.decrypt(await nextPiece()),
      };
    }

    it('carries many records both ways', async () => {
      const link = await secure(echoServer());
      const sent = randomBytes(1_000_000);

      const [echoed] = await Promise.all([readBytes(link, sent.length), link.send(sent)]);

      expect(echoed.equals(sent)).toBe(true);
    });

    it('keeps the order of calls that overlap', async () => {
      const link = await secure(echoServer());

      await Promise.all(['one ', 'two ', 'three'].map((word) => link.send(Buffer.from(word))));

      expect(String(await readBytes(link, 13))).toBe('one two three');
    });

    it('takes records that are split at every byte', async () => {
      const link = await secure(echoServer(), {}, byteByByte);

      await link.send(Buffer.from('hello'));

      expect(String(await readBytes(link, 5))).toBe('hello');
    });

    it('agrees on TLS 1.2 with a server that also has 1.3', async () => {
      const server = echoServer();

      const [[peer]] = await Promise.all([once(server, 'secureConnection'), secure(server)]);

      expect(peer.getProtocol()).toBe('TLSv1.2');
    });

    it('goes on without a certificate when the server asks for one, as Azure does', async () => {
      const link = await secure(echoServer('valid', { requestCert: true, rejectUnauthorized: false }));

      await link.send(Buffer.from('hello'));

      expect(String(await readBytes(link, 5))).toBe('hello');
    });

    it.each([
      [SERVER_NAME, SERVER_NAME],
      ['node7.pool.example.test', 'node7.pool.example.test'],
      [SERVER_ADDRESS, false],
    ])('accepts the certificate for %s, and sends %s as SNI', async (serverName, sni) => {
      const server = echoServer();

      const [[peer]] = await Promise.all([once(server, 'secureConnection'), secure(server, { serverName })]);

      expect(peer.servername).toBe(sni);
    });

    const faultyCertificates = [
      ['selfSigned', SERVER_NAME, 'certificateUntrusted'],
      ['fallback', 'SQL_01', 'certificateUntrusted'],
      ['valid', 'other.example.test', 'certificateName'],
      ['valid', '192.0.2.7', 'certificateName'],
      ['expired', SERVER_NAME, 'certificateExpired'],
      ['notYetValid', SERVER_NAME, 'certificateExpired'],
    ];

    it.each(faultyCertificates)('refuses the %s certificate for %s with %s', async (kind, serverName, code) => {
      await expect(secure(echoServer(kind), { serverName })).rejects.toMatchObject({
        code,
        message: expect.stringContaining(serverName),
        hint: expect.stringContaining('Trust certificate'),
      });
    });

    it.each(faultyCertificates)('takes the %s certificate for %s when told to trust it', async (kind, serverName) => {
      const link = await secure(echoServer(kind), { serverName, trustCertificate: true });

      await link.send(Buffer.from('hello'));

      expect(String(await readBytes(link, 5))).toBe('hello');
    });

    it('checks a certificate that an earlier connection was told to trust', async () => {
      const resumable = { ticketKeys: randomBytes(48) };
      await secure(echoServer('selfSigned', resumable), { trustCertificate: true });

      await expect(secure(echoServer('selfSigned', resumable))).rejects.toMatchObject({ code: 'certificateUntrusted' });
    });

    it.each([
      ['offers only TLS 1.0', () => echoServer('valid', { minVersion: 'TLSv1', maxVersion: 'TLSv1' })],
      ['offers only TLS 1.1', () => echoServer('valid', { minVersion: 'TLSv1.1', maxVersion: 'TLSv1.1' })],
      ['refuses the version', () => net.createServer((peer) => peer.once('data', () => peer.end(VERSION_ALERT)))],
    ])('says that a server that %s needs its TLS 1.2 update', async (_behaviour, createServer) => {
      await expect(secure(createServer(), { trustCertificate: true })).rejects.toMatchObject({
        code: 'tlsVersion',
        message: expect.stringContaining('TLS 1.2 update'),
      });
    });

    it('refuses a server that does not speak TLS', async () => {
      const server = net.createServer((peer) => peer.resume().write('HTTP/1.1 400 Bad Request\r\n\r\n'));

      await expect(secure(server)).rejects.toMatchObject({ code: 'protocol' });
    });

    it('refuses a record that was changed on the way', async () => {
      const { socket, engine, send } = await secure(echoServer());
      await send(Buffer.from('hello'));
      const record = await socket.read();

      record[record.length - 1] ^= 1;

      await expect(engine.decrypt(record)).rejects.toMatchObject({ code: 'protocol' });
    });

    it('gives the last bytes that come together with the server’s goodbye', async () => {
      const server = tls.createServer(certificates().valid, (peer) => peer.once('data', () => peer.end('goodbye')));
      const { socket, engine, send } = await secure(server);
      await send(Buffer.from('hello'));

      const plain = await engine.decrypt(await readBytes(socket));

      expect(String(Buffer.from(plain))).toBe('goodbye');
    });

    it.each(['encrypt', 'decrypt'] as const)('refuses to %s once it is closed', async (call) => {
      const { engine } = await secure(echoServer());

      engine.close();

      await expect(engine[call](Uint8Array.of(1))).rejects.toMatchObject({ code: 'linkLost' });
    });
  });
}
