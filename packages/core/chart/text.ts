// No font is at hand when a widget is laid out, so widths are estimates, in ems. Each is an upper bound for its class in
// Sora, which is wider than the system fonts of both phones.
const WIDTHS: [characters: RegExp, ems: number][] = [
  [/[ .,:;'·]/, 0.28],
  [/[!ijlI/]/, 0.34],
  [/[frt()|]/, 0.44],
  [/[acekszvxy17+−-]/, 0.61],
  [/[mwMW@%æÆœŒ]/, 1.12],
  [/[a-z2-9$€£]/, 0.7],
  [/[0BEFJKLPRSTVXYZ]/, 0.74],
  [/[ -~\u00a0-\u052f…’“”]/, 0.86],
  [/\p{Extended_Pictographic}/u, 1.35],
];
const WIDE = 1.05;
const ELLIPSIS = '…';
const MAX_LABEL_CHARACTERS = 60;

function characterWidth(character: string): number {
  return WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? WIDE;
}

export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += characterWidth(character);
  return ems * fontSize;
}

/** The text, cut short with an ellipsis if need be. It is empty when not even a letter fits. */
export function fitText(text: string, width: number, fontSize: number): string {
  if (textWidth(text, fontSize) <= width) return text;
  let room = width - textWidth(ELLIPSIS, fontSize);
  let kept = '';
  for (const character of text) {
    room -= textWidth(character, fontSize);
    if (room < 0) break;
    kept += character;
  }
  return kept && kept.trimEnd() + ELLIPSIS;
}

/** Breaks text between words. The last line takes what is left, cut short. */
export function wrapText(text: string, width: number, fontSize: number, maxLines: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`;
    const joins = lines.length > 0 && (lines.length >= maxLines || textWidth(longer, fontSize) <= width);
    if (joins) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines.slice(0, maxLines).map((line) => fitText(line, width, fontSize));
}

/** One short line, without the characters that XML forbids or that turn the text after them around. */
export function tidyLabel(text: string): string {
  const start = text.trim().slice(0, 4 * MAX_LABEL_CHARACTERS);
  const characters = [...start.replace(/[\s\p{Cc}\p{Cs}\p{Bidi_Control}\ufffe\uffff]+/gu, ' ').trim()];
  const isLong = characters.length > MAX_LABEL_CHARACTERS;
  return characters.slice(0, MAX_LABEL_CHARACTERS).join('') + (isLong ? ELLIPSIS : '');
}
