import { MalformedError, type SshReader } from './sshReader';
import { SshWriter } from './sshWriter';

/** RFC 4250 section 4.1, without the prefix SSH_MSG_. */
export const Msg = {
  DISCONNECT: 1,
  IGNORE: 2,
  UNIMPLEMENTED: 3,
  DEBUG: 4,
  SERVICE_REQUEST: 5,
  SERVICE_ACCEPT: 6,
  EXT_INFO: 7,
  KEXINIT: 20,
  NEWKEYS: 21,
  KEXDH_INIT: 30,
  KEXDH_REPLY: 31,
  USERAUTH_REQUEST: 50,
  USERAUTH_FAILURE: 51,
  USERAUTH_SUCCESS: 52,
  USERAUTH_BANNER: 53,
  USERAUTH_PASSWD_CHANGEREQ: 60, // each sign-in method has its own meaning for 60
  USERAUTH_INFO_REQUEST: 60,
  USERAUTH_INFO_RESPONSE: 61,
  GLOBAL_REQUEST: 80,
  REQUEST_SUCCESS: 81,
  REQUEST_FAILURE: 82,
  CHANNEL_OPEN: 90,
  CHANNEL_OPEN_CONFIRMATION: 91,
  CHANNEL_OPEN_FAILURE: 92,
  CHANNEL_WINDOW_ADJUST: 93,
  CHANNEL_DATA: 94,
  CHANNEL_EXTENDED_DATA: 95,
  CHANNEL_EOF: 96,
  CHANNEL_CLOSE: 97,
  CHANNEL_REQUEST: 98,
  CHANNEL_FAILURE: 100,
} as const;

export interface Message {
  type: number;
  /** Reads what follows the type. */
  body: SshReader;
  payload: Uint8Array;
}

/** Sends a message, and resolves when there is room for more. It never rejects: reading reports a lost link. */
export type Send = (message: SshWriter) => Promise<void>;

export function message(type: number): SshWriter {
  return new SshWriter().byte(type);
}

export function outOfOrder(type: number): MalformedError {
  return new MalformedError(`message ${type} came out of order`);
}
