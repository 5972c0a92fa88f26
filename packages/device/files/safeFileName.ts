/** A name may take 255 bytes, and a character up to four. */
const MAX_STEM_CHARACTERS = 60;

/** A name that the phone, and any computer that the file is sent to, can store. */
export function safeFileName(name: string): string {
  const plain = name.replace(/[\p{Cc}/\\:*?"<>|%#]/gu, '_').replace(/^\./, '_.');
  const extension = /\.\w{1,10}$/.exec(plain)?.[0] ?? '';
  const stem = [...plain.slice(0, plain.length - extension.length)];
  return stem.slice(0, MAX_STEM_CHARACTERS).join('') + extension;
}
