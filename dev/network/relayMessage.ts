import type { DeviceNet } from '@modules/device-net/src/deviceNet';
import { concatBytes } from '@noble/hashes/utils.js';

/** A call of one of device-net's functions. Bytes are not among its fields, because they follow it in the frame. */
export type RelayCall =
  | { name: 'connect'; handle: number; host: string; port: number }
  | { name: 'accept'; handle: number; socket: number }
  | { name: 'exchangeDatagram'; host: string; port: number; timeoutMs: number }
  | { name: 'startTls'; handle: number; serverName: string; trustCertificate: boolean }
  | { name: Exclude<keyof DeviceNet, 'connect' | 'accept' | 'exchangeDatagram' | 'startTls'>; handle: number };

export interface RelayReply {
  port?: number;
  done?: boolean;
  error?: { code?: string; message: string };
}

/** A reply has the id of its call. */
export type RelayMessage<Fields> = Fields & { id: number; bytes: Uint8Array };

export const NO_BYTES = new Uint8Array(0);

const NEWLINE = 0x0a;

/** A frame is one line of JSON and then the bytes. */
export function encodeFrame({ bytes, ...fields }: RelayMessage<RelayCall | RelayReply>): Uint8Array<ArrayBuffer> {
  return concatBytes(new TextEncoder().encode(`${JSON.stringify(fields)}\n`), bytes);
}

export function decodeFrame<Fields>(frame: Uint8Array): RelayMessage<Fields> {
  const lineEnd = frame.indexOf(NEWLINE);
  const fields = JSON.parse(new TextDecoder().decode(frame.subarray(0, lineEnd)));
  return { ...fields, bytes: frame.subarray(lineEnd + 1) };
}
