import { CulvertError } from './errors';

/** Sends one ISO 7816-4 command. The response ends with its two status bytes. */
export type Transceive = (command: Uint8Array) => Promise<Uint8Array>;

export interface NfcReader {
  /** Waits until a card is held to the phone, and runs `exchange` with it. */
  withCard<Result>(exchange: (transceive: Transceive) => Promise<Result>, signal?: AbortSignal): Promise<Result>;
}

export function tapCancelled(): CulvertError {
  return new CulvertError('cancelled', 'Reading the security key was cancelled.');
}

export function pulledAway(cause?: unknown): CulvertError {
  return new CulvertError('linkLost', 'The security key was taken away too soon.', {
    hint: 'Try again, and hold it still against the phone.',
    cause,
  });
}
