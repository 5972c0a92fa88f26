/** Leaves out the middle of a name of more than `most` characters, since long names often differ only at the end. */
export function shortenName(name: string, most: number): string {
  const characters = [...name];
  if (characters.length <= most) return name;
  const endLength = Math.floor((most - 1) / 2);
  return [...characters.slice(0, most - 1 - endLength), '…', ...characters.slice(-endLength)].join('');
}
