/** "Sales copy", or "Sales copy 2" when that is taken. */
export function nameForCopy(name: string, takenNames: string[]): string {
  const taken = new Set(takenNames);
  let candidate = `${name} copy`;
  for (let number = 2; taken.has(candidate); number++) candidate = `${name} copy ${number}`;
  return candidate;
}
