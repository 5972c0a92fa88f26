import { type Message, Msg, outOfOrder } from '../wire/messages';
import { SshReader } from '../wire/sshReader';

export type Method = 'publickey' | 'keyboard-interactive' | 'password';

/** Questions come before `password`, as in OpenSSH: for that method, sshd feeds the password to every PAM prompt. */
export const METHODS: Method[] = ['publickey', 'keyboard-interactive', 'password'];

/** RFC 4252 section 5.1. A server that lists no method is taken to offer them all, as OpenSSH's client takes it. */
export function readFailure({ type, payload }: Message): { offered: string[]; hasPassed: boolean } {
  if (type !== Msg.USERAUTH_FAILURE) throw outOfOrder(type);
  const body = new SshReader(payload.subarray(1));
  const listed = body.nameList();
  return { offered: listed.length > 0 ? listed : METHODS, hasPassed: body.boolean() };
}

export function isKeyRefusal(reply: Message): boolean {
  if (reply.type !== Msg.USERAUTH_FAILURE) return false;
  const { offered, hasPassed } = readFailure(reply);
  return !hasPassed && offered.includes('publickey');
}
