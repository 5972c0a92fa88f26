import { group } from 'd3-array';
import { fitEnd, fitText, textWidth } from './text';

/** Shortens names that would read alike. It may give an empty text where it has too little room. */
type Shortening = (names: string[], width: number, fontSize: number) => string[];

const keepBothEnds: Shortening = (names, width, fontSize) =>
  names.map((name) => startThen(name, fitEnd(name, width / 2, fontSize), width, fontSize));

const keepDifference: Shortening = (names, width, fontSize) => {
  const spellings = names.map((name) => [...name]);
  const differsAt = spellings[0].findIndex((letter, at) => spellings.some((other) => other[at] !== letter));
  const shared = differsAt < 0 ? spellings[0] : spellings[0].slice(0, differsAt);
  const wordStart = /[\p{L}\p{N}]{0,3}$/u.exec(shared.join(''))?.[0];
  return names.map((name, at) => {
    const rest = wordStart + spellings[at].slice(shared.length).join('');
    return startThen(name, fitText(rest, 0.65 * width, fontSize), width, fontSize);
  });
};

const number: Shortening = (names, width, fontSize) =>
  names.map((name, at) => startThen(name, ` #${at + 1}`, width, fontSize));

function startThen(name: string, end: string, width: number, fontSize: number): string {
  const start = fitText(name, width - textWidth(end, fontSize), fontSize);
  return start && start + end;
}

/** Like `fitText` for each, but names that would then read alike keep a part that tells them apart. */
export function fitNames(names: string[], width: number, fontSize: number): string[] {
  const fitted = names.map((name) => fitText(name, width, fontSize));
  const shortened = [...names.keys()].filter((at) => fitted[at] !== names[at]);
  for (const alike of group(shortened, (at) => fitted[at]).values()) {
    if (alike.length === 1) continue;
    const wholes = alike.map((at) => names[at]);
    const others = fitted.filter((_, at) => !alike.includes(at));
    const apart = [keepBothEnds, keepDifference, number]
      .map((shorten) => shorten(wholes, width, fontSize))
      .find((texts) => new Set(texts).size === texts.length && texts.every((text) => text && !others.includes(text)));
    for (const [place, text] of (apart ?? []).entries()) fitted[alike[place]] = text;
  }
  return fitted;
}

/** Different values can tidy to one label, as when they differ only in a control character. Repeats get a number. */
export function numberRepeats(labels: string[]): string[] {
  const counts = new Map<string, number>();
  return labels.map((label) => {
    const count = (counts.get(label) ?? 0) + 1;
    counts.set(label, count);
    return count === 1 ? label : `${label} #${count}`;
  });
}
