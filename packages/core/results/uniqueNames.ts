/** A name for each column that no other has: an empty one becomes `column3`, and a repeat of `id` becomes `id_2`. */
export function uniqueNames(columns: { name: string }[]): string[] {
  const given = new Set(columns.map(({ name }) => name));
  const used = new Set<string>();
  return columns.map(({ name }, at) => {
    const stem = name || `column${at + 1}`;
    let unique = stem;
    for (let count = 2; used.has(unique) || (unique !== name && given.has(unique)); count++)
      unique = `${stem}_${count}`;
    used.add(unique);
    return unique;
  });
}
