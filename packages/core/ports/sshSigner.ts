/** A private key, wherever it is kept: in a key file, in the secure chip or on a security key. */
export interface SshSigner {
  /** In SSH's wire form (RFC 4253 section 6.6). */
  readonly publicKey: Uint8Array;
  /** The signature algorithms that the key can make, best first, such as `rsa-sha2-512` and `rsa-sha2-256`. */
  readonly algorithms: readonly string[];
  /**
   * Gives the whole signature in wire form: the algorithm's name, the signature, and whatever the algorithm adds, such
   * as a security key's flags and counter. It may wait for the user, until `signal` aborts.
   */
  sign(data: Uint8Array, algorithm: string, signal?: AbortSignal): Promise<Uint8Array>;
}
