import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { fromHex } from '@exodus/bytes/hex.js';
import { damaged } from '../errors';

const BEGIN_LINE = /-----BEGIN ((?:\w+ )?PRIVATE KEY)-----/;
/** RFC 1421 section 4.6. */
const ENCRYPTION_HEADERS = /^\s*Proc-Type:\s*4,ENCRYPTED\s+DEK-Info:\s*([\w-]+),(\w+)/;

/** Also as JSON escapes them, which is how secret managers show a key, and with the marks of a quoted mail. */
const LINE_BREAKS = /[\s>]|\\[rn]/g;

export interface PemBlock {
  /** From the first line to the last. */
  text: string;
  label: string;
  encryption?: { cipherName: string; iv: Uint8Array };
  bytes: Uint8Array;
}

/** RFC 7468. Any blank space serves as a line end, because mail and chat programs indent and join lines. */
export function findPrivateKeyBlock(text: string): PemBlock | undefined {
  const begin = BEGIN_LINE.exec(text);
  if (!begin) return undefined;
  const [beginLine, label] = begin;
  const endLine = `-----END ${label}-----`;
  const end = text.indexOf(endLine, begin.index);
  if (end < 0) throw damaged();

  const body = text.slice(begin.index + beginLine.length, end);
  const headers = ENCRYPTION_HEADERS.exec(body);
  return {
    text: beginLine + body + endLine,
    label,
    encryption: headers ? { cipherName: headers[1], iv: fromHex(headers[2]) } : undefined,
    bytes: fromBase64(body.replace(ENCRYPTION_HEADERS, '').replace(LINE_BREAKS, '')),
  };
}

export function writePem(label: string, bytes: Uint8Array): string {
  const lines = toBase64(bytes).replace(/.{1,64}/g, '$&\n');
  return `-----BEGIN ${label}-----\n${lines}-----END ${label}-----\n`;
}
