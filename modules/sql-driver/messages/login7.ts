import { ByteWriter } from '../bytes/byteWriter';
import { totalLength } from '../bytes/concat';
import { type Message, PacketType } from '../packets/packet';
import { encodeUtf16 } from '../text/utf16';

// [MS-TDS] 2.2.6.4

export const MAX_FIELD_LENGTH = 128;
const FIXED_LENGTH = 94;
const TDS_7_4 = 0x74000004;
/** The default of Microsoft's SqlClient: a larger packet no longer fits one page of the server's memory. */
const REQUESTED_PACKET_SIZE = 8000;
const CLIENT_NAME = 'Culvert';
const CLIENT_VERSION = 1;
const LCID_EN_US = 0x0409;
const CLIENT_ID_LENGTH = 6;
const EXTENSION_POINTER_LENGTH = 4;

const Flags1 = { USE_DB_ON: 0x20, INIT_DB_FATAL: 0x40, SET_LANG_ON: 0x80 };
/** ODBC_ON has the server turn on the ANSI options that filtered indexes need, so no SET batch follows the login. */
const Flags2 = { INIT_LANG_FATAL: 0x01, ODBC_ON: 0x02 };
const Flags3 = { UNKNOWN_COLLATION_HANDLING: 0x08, EXTENSION: 0x10 };

const FEATURE_UTF8_SUPPORT = 0x0a;
const FEATURE_TERMINATOR = 0xff;

export interface Login {
  serverName: string;
  database: string;
  user: string;
  password: string;
}

function scramble(password: string): Uint8Array {
  return encodeUtf16(password).map((byte) => ((byte << 4) | (byte >> 4)) ^ 0xa5);
}

export function login7Message({ serverName, database, user, password }: Login): Message {
  const fixed = new ByteWriter()
    .uint32(TDS_7_4)
    .uint32(REQUESTED_PACKET_SIZE)
    .uint32(CLIENT_VERSION)
    .uint32(0) // ClientPID
    .uint32(0) // ConnectionID
    .uint8(Flags1.USE_DB_ON | Flags1.INIT_DB_FATAL | Flags1.SET_LANG_ON)
    .uint8(Flags2.INIT_LANG_FATAL | Flags2.ODBC_ON)
    .uint8(0) // TypeFlags
    .uint8(Flags3.UNKNOWN_COLLATION_HANDLING | Flags3.EXTENSION)
    .uint32(0) // ClientTimeZone
    .uint32(LCID_EN_US);

  const data: Uint8Array[] = [];
  const endOfData = () => FIXED_LENGTH + totalLength(data);
  const addField = (length: number, bytes: Uint8Array) => {
    fixed.uint16(endOfData()).uint16(length);
    data.push(bytes);
  };
  const addText = (text: string) => addField(text.length, encodeUtf16(text));
  const extensionPointer = new Uint8Array(EXTENSION_POINTER_LENGTH);

  addText(''); // HostName: left out, since a phone is often named after its owner
  addText(user);
  addField(password.length, scramble(password));
  addText(CLIENT_NAME); // AppName
  addText(serverName.slice(0, MAX_FIELD_LENGTH)); // a host name may be longer than its field
  addField(extensionPointer.length, extensionPointer);
  addText(CLIENT_NAME); // CltIntName
  addText(''); // Language: the login's own
  addText(database);
  fixed.bytes(new Uint8Array(CLIENT_ID_LENGTH));
  addText(''); // SSPI
  addText(''); // AtchDBFile
  addText(''); // ChangePassword
  fixed.uint32(0); // cbSSPILong

  new DataView(extensionPointer.buffer).setUint32(0, endOfData(), true);
  data.push(...new ByteWriter().uint8(FEATURE_UTF8_SUPPORT).uint32(1).uint8(1).uint8(FEATURE_TERMINATOR).finish());

  const length = new ByteWriter().uint32(endOfData());
  return { type: PacketType.LOGIN7, payload: [...length.finish(), ...fixed.finish(), ...data] };
}
