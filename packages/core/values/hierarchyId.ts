const MAX_BYTES = 892;
const PATH = /^\/(-?\d+[./])*$/;

/**
 * The ranges of [MS-SSCLRT] 2.2. A number is written in its range's pattern, where each x is a bit of its distance from
 * `lowest`. One more bit follows: 1 for a slash, or 0 for a dot, before which the number is stored plus one.
 */
const RANGES = [
  { lowest: -281_479_271_682_120, pattern: '000100xxxxxxxxxxxxxx0xxxxxxxxxxxxxxxxxxxxx0xxxxxx0xxx0x1xxx' },
  { lowest: -4_294_971_464, pattern: '000101xxxxxxxxxxxxxxxxxxx0xxxxxx0xxx0x1xxx' },
  { lowest: -4168, pattern: '000110xxxxx0xxx0x1xxx' },
  { lowest: -72, pattern: '0010xx0x1xxx' },
  { lowest: -8, pattern: '00111xxx' },
  { lowest: 0, pattern: '01xx' },
  { lowest: 4, pattern: '100xx' },
  { lowest: 8, pattern: '101xxx' },
  { lowest: 16, pattern: '110xx0x1xxx' },
  { lowest: 80, pattern: '1110xxx0xxx0x1xxx' },
  { lowest: 1104, pattern: '11110xxxxx0xxx0x1xxx' },
  { lowest: 5200, pattern: '111110xxxxxxxxxxxxxxxxxxx0xxxxxx0xxx0x1xxx' },
  { lowest: 4_294_972_496, pattern: '111111xxxxxxxxxxxxxx0xxxxxxxxxxxxxxxxxxxxx0xxxxxx0xxx0x1xxx' },
].map(({ lowest, pattern }) => ({
  lowest,
  pattern,
  width: pattern.replace(/[01]/g, '').length,
  matcher: new RegExp(`^${pattern.replace(/x+/g, (run) => `(.{${run.length}})`)}`),
}));

/** The path of a hierarchyid, such as `/2/5/`, or undefined when the bytes are not one. */
export function hierarchyPath(bytes: Uint8Array): string | undefined {
  if (bytes.length > MAX_BYTES || bytes[bytes.length - 1] === 0) return undefined;
  const padded = Array.from(bytes, (byte) => byte.toString(2).padStart(8, '0')).join('');
  let bits = padded.slice(0, padded.lastIndexOf('1') + 1);
  let path = '/';
  while (bits !== '') {
    const level = readLevel(bits);
    if (!level) return undefined;
    path += level.text;
    bits = bits.slice(level.bitCount);
  }
  return path;
}

function readLevel(bits: string): { text: string; bitCount: number } | undefined {
  for (const { lowest, pattern, matcher } of RANGES) {
    const match = bits.length > pattern.length && matcher.exec(bits);
    if (!match) continue;
    const number = lowest + Number.parseInt(match.slice(1).join(''), 2);
    return { text: bits[pattern.length] === '1' ? `${number}/` : `${number - 1}.`, bitCount: pattern.length + 1 };
  }
  return undefined;
}

/** The hierarchyid of a path, or undefined when the text is not a path or the type cannot hold it. */
export function hierarchyBytes(path: string): Uint8Array | undefined {
  if (!PATH.test(path) || !path.endsWith('/')) return undefined;
  const levels = Array.from(path.matchAll(/(-?\d+)([./])/g), ([, digits, mark]) => writeLevel(Number(digits), mark));
  const octets = levels.join('').match(/.{1,8}/g) ?? [];
  if (levels.includes(undefined) || octets.length > MAX_BYTES) return undefined;
  return Uint8Array.from(octets, (octet) => Number.parseInt(octet.padEnd(8, '0'), 2));
}

function writeLevel(number: number, mark: string): string | undefined {
  const stored = mark === '/' ? number : number + 1;
  const range = RANGES.find(({ lowest, width }) => stored >= lowest && stored < lowest + 2 ** width);
  if (!range) return undefined;
  const distance = (stored - range.lowest).toString(2).padStart(range.width, '0');
  let next = 0;
  return range.pattern.replace(/x/g, () => distance[next++]) + (mark === '/' ? '1' : '0');
}
