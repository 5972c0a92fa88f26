import { toHex } from '@exodus/bytes/hex.js';
import { isText } from './pages';

export interface BlobFormat {
  kind: 'image' | 'text' | 'other';
  extension: string;
  mimeType: string;
}

const SIGNATURE_BYTES = 16;

/** Formats by their first bytes, in hex. */
const SIGNATURES = [
  { start: /^89504e470d0a1a0a/, extension: 'png', mimeType: 'image/png' },
  { start: /^ffd8ff/, extension: 'jpg', mimeType: 'image/jpeg' },
  { start: /^47494638(37|39)61/, extension: 'gif', mimeType: 'image/gif' },
  { start: /^52494646.{8}57454250/, extension: 'webp', mimeType: 'image/webp' },
  { start: /^424d.{8}0{8}/, extension: 'bmp', mimeType: 'image/bmp' },
  { start: /^.{8}66747970686569(63|78)/, extension: 'heic', mimeType: 'image/heic' },
  { start: /^.{8}6674797061766966/, extension: 'avif', mimeType: 'image/avif' },
  { start: /^(49492a00|4d4d002a)/, extension: 'tiff', mimeType: 'image/tiff' },
  { start: /^255044462d/, extension: 'pdf', mimeType: 'application/pdf' },
  { start: /^504b0304/, extension: 'zip', mimeType: 'application/zip' },
  { start: /^1f8b08/, extension: 'gz', mimeType: 'application/gzip' },
];

/** What a value's first bytes suggest. It picks the first view and an export's extension, and changes no byte. */
export function formatOf(bytes: Uint8Array): BlobFormat {
  const hex = toHex(bytes.subarray(0, SIGNATURE_BYTES));
  const known = SIGNATURES.find(({ start }) => start.test(hex));
  if (known) {
    const { extension, mimeType } = known;
    return { kind: mimeType.startsWith('image/') ? 'image' : 'other', extension, mimeType };
  }
  if (isText(bytes)) return { kind: 'text', extension: 'txt', mimeType: 'text/plain' };
  return { kind: 'other', extension: 'bin', mimeType: 'application/octet-stream' };
}
