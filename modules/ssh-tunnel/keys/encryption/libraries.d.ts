// These libraries ship no types.

declare module 'bcrypt-pbkdf' {
  export const HASHSIZE: number;
  export function hash(hashedPassphrase: Uint8Array, hashedSalt: Uint8Array, output: Uint8Array): void;
}

declare module 'des.js' {
  interface Algorithm {
    create(options: { type: 'decrypt'; key: Uint8Array; iv: Uint8Array; padding: boolean }): {
      final(bytes: Uint8Array): number[];
    };
  }
  export const EDE: Algorithm;
  export const CBC: { instantiate(algorithm: Algorithm): Algorithm };
}
