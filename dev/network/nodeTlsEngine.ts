import { isIP } from 'node:net';
import { Duplex } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import tls from 'node:tls';
import type { TlsEngine, TlsOptions } from '@core/ports/network';
import { linkLost, platformCodeOf, tlsFailed } from '@core/ports/networkErrors';
import { plainBytes } from '@modules/ssh-tunnel/crypto/plainBytes';

const FAILURES: Record<string, string> = {
  CERT_HAS_EXPIRED: 'certificateExpired',
  CERT_NOT_YET_VALID: 'certificateExpired',
  ERR_TLS_CERT_ALTNAME_INVALID: 'certificateName',
  ERR_SSL_UNSUPPORTED_PROTOCOL: 'tlsVersion',
  ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION: 'tlsVersion',
};

/** Node's TLS client over a wire in memory. */
export class NodeTlsEngine implements TlsEngine {
  private readonly records: Buffer[] = [];
  private readonly plain: Buffer[] = [];
  private readonly wire = new Duplex({
    read: () => {},
    write: (record, _encoding, done) => {
      this.records.push(record);
      done();
    },
  });
  private readonly socket: tls.TLSSocket;
  private isSecure = false;
  private failure?: Error;

  constructor({ serverName, trustCertificate }: TlsOptions, secureContext: tls.SecureContext) {
    this.socket = tls.connect({
      socket: this.wire,
      secureContext,
      host: serverName,
      servername: isIP(serverName) ? undefined : serverName, // RFC 6066 allows no address in SNI
      rejectUnauthorized: !trustCertificate,
    });
    this.socket.on('data', (chunk) => this.plain.push(chunk));
    this.socket.on('secureConnect', () => {
      this.isSecure = true;
    });
    this.socket.on('error', (error) => {
      const isRefusal = !trustCertificate && this.socket.authorizationError;
      const code = FAILURES[platformCodeOf(error) ?? ''] ?? (isRefusal ? 'certificateUntrusted' : 'protocol');
      this.failure ??= tlsFailed(code, serverName, error);
    });
  }

  async handshake(incoming: Uint8Array): Promise<{ outgoing: Uint8Array; done: boolean }> {
    await this.receive(incoming);
    return { outgoing: this.drain(this.records), done: this.isSecure };
  }

  async encrypt(plain: Uint8Array): Promise<Uint8Array> {
    const error = await new Promise((resolve) => this.socket.write(plain, resolve));
    if (error) throw this.failure ?? linkLost(error);
    return this.drain(this.records);
  }

  async decrypt(records: Uint8Array): Promise<Uint8Array> {
    await this.receive(records);
    return this.drain(this.plain);
  }

  close(): void {
    this.failure ??= linkLost();
    this.socket.destroy();
  }

  /** Node never says that it wants more bytes, but it has finished once a turn of the event loop writes nothing. */
  private async receive(bytes: Uint8Array): Promise<void> {
    if (bytes.length > 0) this.wire.push(bytes);
    let written: number;
    do {
      written = this.records.length;
      await nextTurn();
    } while (this.records.length > written);
  }

  private drain(chunks: Buffer[]): Uint8Array {
    if (this.failure) throw this.failure;
    return plainBytes(Buffer.concat(chunks.splice(0)));
  }
}
