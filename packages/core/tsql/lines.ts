export interface TextRange {
  start: number;
  end: number;
}

const LINE_BREAKS = /\r\n|\r|\n/g;

export function countLineBreaks(text: string): number {
  return text.match(LINE_BREAKS)?.length ?? 0;
}

export function lineStarts(text: string): number[] {
  return [0, ...Array.from(text.matchAll(LINE_BREAKS), (lineBreak) => lineBreak.index + lineBreak[0].length)];
}

/** Where a line starts, counting lines from 1. A line past the last starts at the end of the text. */
export function startOfLine(text: string, line: number): number {
  return line <= 1 ? 0 : (lineStarts(text)[line - 1] ?? text.length);
}
