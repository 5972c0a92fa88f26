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
const LABEL_START = 60;
const LABEL_END = 20;

function characterWidth(character: string): number {
  return WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? WIDE;
}

export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += characterWidth(character);
  return ems * fontSize;
}

/** The first of the characters, as many as fit. */
function fitting(characters: string[], width: number, fontSize: number): string[] {
  let room = width;
  return characters.filter((character) => {
    room -= textWidth(character, fontSize);
    return room >= 0;
  });
}

/** The text, cut short with an ellipsis if need be. It is empty when not even a letter fits. */
export function fitText(text: string, width: number, fontSize: number): string {
  if (textWidth(text, fontSize) <= width) return text;
  const kept = fitting([...text], width - textWidth(ELLIPSIS, fontSize), fontSize).join('');
  return kept && kept.trimEnd() + ELLIPSIS;
}

/** As much of the text's end as fits. */
export function fitEnd(text: string, width: number, fontSize: number): string {
  return fitting([...text].reverse(), width, fontSize)
    .reverse()
    .join('')
    .trimStart();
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

/**
 * One short line that keeps both ends of a long text. It has no character that XML forbids, half of a pair included,
 * and none that turns the text after it around.
 */
export function tidyLabel(text: string): string {
  const whole = text.trim();
  const isLong = whole.length > LABEL_START + LABEL_END;
  const short = isLong ? whole.slice(0, LABEL_START) + ELLIPSIS + whole.slice(-LABEL_END) : whole;
  return short.replace(/[\s\p{Cc}\p{Cs}\p{Bidi_Control}\ufffe\uffff]+/gu, ' ').trim();
}
