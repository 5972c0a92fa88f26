export interface TextRange {
  start: number;
  end: number;
}

const LINE_BREAKS = /\r\n|\r|\n/g;

export function countLineBreaks(text: string): number {
  return text.match(LINE_BREAKS)?.length ?? 0;
}

/** Where a line starts, counting lines from 1. A line past the last starts at the end of the text. */
export function startOfLine(text: string, line: number): number {
  if (line <= 1) return 0;
  const lineBreak = [...text.matchAll(LINE_BREAKS)][line - 2];
  return lineBreak ? lineBreak.index + lineBreak[0].length : text.length;
}
