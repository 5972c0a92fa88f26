import { CulvertError } from '@core/ports/errors';
import type { ServerInfo, SqlEvent, SqlMessage } from '@core/ports/sqlClient';
import { malformed } from '../errors';
import { type Login, login7Message, MAX_FIELD_LENGTH } from '../messages/login7';
import { INITIAL_PACKET_SIZE } from '../packets/packet';
import type { Transport } from '../packets/transport';
import { Reply } from '../session/reply';
import { DEFAULT_COLLATION } from '../text/collation';
import type { Environment } from '../tokens/envChange';
import type { EncryptionScope } from './encryption';

const MAX_HOST_LENGTH = 255;
const CANNOT_OPEN_DATABASE = [4060, 4063, 4064];
/** "Login failed" and its variants: an untrusted, disabled or locked login, and a password that has to change. */
const LOGIN_FAILED = [18452, 18456, 18470, 18486, 18487, 18488];

export interface LoggedIn {
  transport: Transport;
  environment: Environment;
  server: ServerInfo;
}

export function checkLogin({ serverName, database, user, password }: Login): void {
  const fields: [label: string, text: string, longest: number][] = [
    ['host', serverName, MAX_HOST_LENGTH],
    ['database name', database, MAX_FIELD_LENGTH],
    ['user name', user, MAX_FIELD_LENGTH],
    ['password', password, MAX_FIELD_LENGTH],
  ];
  for (const [label, text, longest] of fields) {
    if (text.length > longest) throw new CulvertError('invalid', `The ${label} is longer than ${longest} characters.`);
  }
}

function errorsIn(events: SqlEvent[]): SqlMessage[] {
  return events.flatMap((event) => (event.kind === 'message' && event.message.kind === 'error' ? [event.message] : []));
}

function refusal(errors: SqlMessage[]): CulvertError {
  if (errors.length === 0) return malformed('it neither accepts nor refuses the login');
  const text = errors.map((error) => error.text).join(' ');
  const hasAny = (numbers: number[]) => errors.some(({ number }) => numbers.includes(number));
  const code = hasAny(LOGIN_FAILED) ? 'signInRefused' : 'server';
  if (hasAny(CANNOT_OPEN_DATABASE)) {
    return new CulvertError(code, text, { hint: 'Check the database name, and that this login may open it.' });
  }
  return new CulvertError(code, text, { hint: hasAny(LOGIN_FAILED) ? 'Check the user and the password.' : undefined });
}

export async function logIn(transport: Transport, login: Login, scope: EncryptionScope): Promise<LoggedIn> {
  await transport.writeMessage(login7Message(login));
  if (scope === 'login') transport.stopEncrypting();

  const environment = { database: login.database, packetSize: INITIAL_PACKET_SIZE, collation: DEFAULT_COLLATION };
  const reply = new Reply(environment);
  const errors = errorsIn(reply.push([await transport.readMessage()]));
  // A logon trigger's refusal comes after the acknowledgement.
  if (!reply.loginAck || errors.length > 0) throw refusal(errors);
  reply.requireWhole();

  const { product, version } = reply.loginAck;
  return { transport, environment, server: { product, version, sessionId: transport.spid } };
}
