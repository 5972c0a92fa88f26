import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { HopError, itSaid } from '../errors';
import type { ByteSource } from './byteSource';

const VERSION = 'SSH-2.0-Culvert';
export const CLIENT_VERSION = utf8fromString(VERSION);
export const CLIENT_VERSION_LINE = utf8fromString(`${VERSION}\r\n`);

export const MAX_GREETING_BYTES = 64 * 1024;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

function notSsh(firstLine: string): HopError {
  return new HopError('protocol', `did not answer as an SSH server.${itSaid(firstLine)}`, {
    hint: 'Check the SSH host and port. A busy server, or one that has blocked this address, may also answer so.',
  });
}

function requireSsh2(version: string): void {
  // 1.99 is a server that speaks both versions (RFC 4253 section 5.1).
  if (/^SSH-(2\.0|1\.99)-/.test(version)) return;
  throw new HopError('unsupported', `does not speak version 2 of SSH.${itSaid(version)}`, {
    hint: 'Ask its administrator to update it.',
  });
}

/** RFC 4253 section 4.2: other lines may come first. Gives the version's exact bytes, which the key exchange signs. */
export async function readVersion(source: ByteSource): Promise<Uint8Array> {
  let firstLine = '';
  let line: number[] = [];
  for (let count = 0; count < MAX_GREETING_BYTES; count++) {
    const [byte] = await source.read(1).catch((error) => Promise.reject(firstLine ? notSsh(firstLine) : error));
    if (byte !== LINE_FEED) {
      if (byte !== CARRIAGE_RETURN) line.push(byte);
      continue;
    }
    const bytes = Uint8Array.from(line);
    const text = utf8toStringLoose(bytes);
    if (text.startsWith('SSH-')) {
      requireSsh2(text);
      return bytes;
    }
    firstLine ||= text;
    line = [];
  }
  throw notSsh(firstLine);
}
