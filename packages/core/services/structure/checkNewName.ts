import { MAX_NAME_LENGTH } from '../catalog/parameters';

/** Says what is wrong with a name for a table or column, or nothing. The server would silently cut a long one. */
export function checkNewName(kind: 'table' | 'column', name: string): string | undefined {
  if (name.trim() === '') return 'Enter a name.';
  if (name.length > MAX_NAME_LENGTH) return `A name can have at most ${MAX_NAME_LENGTH} characters.`;
  if (kind === 'table' && name.startsWith('#')) return 'Only a temporary table’s name can start with #.';
  return undefined;
}
