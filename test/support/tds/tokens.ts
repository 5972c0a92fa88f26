import { bVarchar, bytes, integer, type Part, slices, usVarchar, withLength } from './bytes';

// The tokens of [MS-TDS] 2.2.7, as a server writes them.

export const LATIN1 = '0904d00034';
export const INT_TYPE = '26 04';
export const VARBINARY_MAX_TYPE = 'a5 ffff';
export const Done = { MORE: 0x01, ERROR: 0x02, COUNT: 0x10, ATTN: 0x20, SRVERROR: 0x100 };
export const Command = { SELECT: 0xc1, UPDATE: 0xc5, EXECUTE: 0xe0, THROW: 0xf6, CATCH: 0x15e };

const USER_TYPE_AND_FLAGS = '00000000 0100';

/** Each column is its name and its TYPE_INFO. */
export function colMetadata(...columns: [name: string, typeInfo: Part][]): Buffer {
  const described = columns.map(([name, typeInfo]) => bytes(USER_TYPE_AND_FLAGS, typeInfo, bVarchar(name)));
  return bytes(0x81, integer(columns.length, 2), ...described);
}

export const row = (...values: Part[]) => bytes(0xd1, ...values);
export const intValue = (value: number) => withLength(1, integer(value, 4));

export function plpValue(data: Uint8Array, { chunkSize = 8000, total = data.length } = {}): Buffer {
  const chunks = slices(data, chunkSize).map((chunk) => withLength(4, chunk));
  return Buffer.concat([integer(total, 8), ...chunks, integer(0, 4)]);
}

export function done(status = 0, count = 0, command = 0): Buffer {
  return bytes(0xfd, integer(status, 2), integer(command, 2), integer(count, 8));
}

export const attentionAck = () => done(Done.ATTN);

/** The whole reply to a SELECT of one int column, `n`. */
export function selectInts(values: number[]): Buffer {
  const rows = values.map((value) => row(intValue(value)));
  return Buffer.concat([colMetadata(['n', INT_TYPE]), ...rows, done(Done.COUNT, values.length, Command.SELECT)]);
}

function message(token: number, number: number, severity: number, text: string, line: number, procedure: string) {
  const origin = bytes(bVarchar('server'), bVarchar(procedure), integer(line, 4));
  return bytes(token, withLength(2, integer(number, 4), 1, severity, usVarchar(text), origin));
}

export const info = (text: string) => message(0xab, 0, 0, text, 1, '');

export function error(number: number, text: string, { severity = 16, line = 1, procedure = '' } = {}): Buffer {
  return message(0xaa, number, severity, text, line, procedure);
}

export function returnValue(name: string, typeInfoAndValue: Part): Buffer {
  return bytes(0xac, integer(0, 2), bVarchar(name), 1, USER_TYPE_AND_FLAGS, typeInfoAndValue);
}

const envChange = (type: number, ...values: Part[]) => bytes(0xe3, withLength(2, type, ...values));

export const databaseChange = (name: string) => envChange(1, bVarchar(name), 0);
export const packetSizeChange = (size: number) => envChange(4, bVarchar(String(size)), bVarchar('4096'));
export const collationChange = (collation: string) => envChange(7, withLength(1, collation), 0);
export const beginTransaction = (descriptor: string) => envChange(8, withLength(1, descriptor), 0);
export const rollBackTransaction = (descriptor: string) => envChange(10, 0, withLength(1, descriptor));

/** A reply that accepts the login as version 16.0.4135, with any further tokens before its DONE. */
export function loginAccepted(...tokens: Part[]): Buffer {
  const loginAck = bytes(0xad, withLength(2, 1, '74000004', bVarchar('Microsoft SQL Server\0\0'), '10 00 1027'));
  return bytes(databaseChange('shop'), collationChange(LATIN1), loginAck, ...tokens, done());
}

/** A reply that sends the client on to another server, as Azure SQL's gateway does. */
export function loginRedirected(serverName: string, port: number): Buffer {
  return loginAccepted(envChange(20, withLength(2, 0, integer(port, 2), usVarchar(serverName)), '0000'));
}

export const loginRefused = (text: string) => bytes(error(18456, text, { severity: 14 }), done(Done.ERROR));

export const Encryption = { OFF: 0, ON: 1, NOT_SUP: 2, REQ: 3 };

export const preloginReply = (encryption: number) => bytes('00 000b 0006 01 0011 0001 ff 100010270000', encryption);
