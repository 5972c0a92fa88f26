/**
 * Gives empty and repeated names ones of their own, and leaves the others as they are. Names that differ only in case
 * count as repeats, as they do in SQLite and Access.
 */
export function distinctNames(names: string[]): string[] {
  const original = new Set(names.map((name) => name.toLowerCase()));
  const given = new Set<string>();
  return names.map((name, index) => {
    const isFree = (candidate: string) =>
      !given.has(candidate.toLowerCase()) && (candidate === name || !original.has(candidate.toLowerCase()));
    const stem = name || `Column${index + 1}`;
    let candidate = stem;
    for (let number = 2; !isFree(candidate); number++) candidate = `${stem}_${number}`;
    given.add(candidate.toLowerCase());
    return candidate;
  });
}
