export interface Address {
  host: string;
  port: number;
}

/** A byte stream. Nothing is read until `read` is called, so a slow reader slows the sender. */
export interface Socket {
  /** The next bytes, which are the caller's to keep, or null once the other side has closed. One call at a time. */
  read(): Promise<Uint8Array | null>;
  /** Writes go out in the order of the calls. `bytes` must not be a Buffer, and may be reused once it resolves. */
  write(bytes: Uint8Array): Promise<void>;
  /** Fails pending calls with `linkLost`. Safe to call twice. */
  close(): void;
}

/** A port on 127.0.0.1 that accepts one connection and then stops listening. */
export interface LoopbackListener {
  port: number;
  accept(): Promise<Socket>;
  close(): void;
}

export interface TlsOptions {
  /** The server's real name, for SNI and the certificate check, whichever address was dialled. */
  serverName: string;
  trustCertificate: boolean;
}

/** The system's TLS 1.2 client as bytes in, bytes out, because TDS wraps the handshake in packets of its own. */
export interface TlsEngine {
  /**
   * Takes the server's handshake bytes (none on the first call) and gives the bytes to send.
   * Fails with `certificateUntrusted`, `certificateName`, `certificateExpired`, `tlsVersion` or `protocol`.
   */
  handshake(incoming: Uint8Array): Promise<{ outgoing: Uint8Array; done: boolean }>;
  encrypt(plain: Uint8Array): Promise<Uint8Array>;
  /** Keeps an unfinished record for the next call, so the result may be empty. */
  decrypt(records: Uint8Array): Promise<Uint8Array>;
  close(): void;
}

/** The thin transport under the TDS driver and the SSH client. Every failure is a `CulvertError`. */
export interface Network {
  /** TCP with no send delay. Fails with `hostNotFound`, `portClosed`, `unreachable`, `permissionDenied` or `cancelled`. */
  connect(address: Address, signal?: AbortSignal): Promise<Socket>;
  listenOnce(): Promise<LoopbackListener>;
  /** Sends one UDP datagram and gives the first reply. Fails with `timeout` when none comes. */
  exchangeDatagram(address: Address, request: Uint8Array, timeoutMs: number): Promise<Uint8Array>;
  startTls(options: TlsOptions): Promise<TlsEngine>;
}
