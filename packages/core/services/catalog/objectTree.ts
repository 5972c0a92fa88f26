import { quoteName } from '@core/tsql/quoteName';
import { group } from 'd3-array';
import type { DatabaseObject, ObjectKind } from './databaseObject';

const FOLDERS = ['tables', 'views', 'functions', 'procedures'] as const;
export type Folder = (typeof FOLDERS)[number];

const FOLDER_OF_KIND: Record<ObjectKind, Folder> = {
  table: 'tables',
  view: 'views',
  scalarFunction: 'functions',
  tableFunction: 'functions',
  procedure: 'procedures',
};

/** A database with more objects starts folded, so that its schemas and folders are in sight. */
export const MOST_OBJECTS_UNFOLDED = 100;

export interface Branch {
  key: string;
  count: number;
  isOpen: boolean;
}

export interface ObjectLine {
  type: 'object';
  /** The object's quoted name. */
  key: string;
  object: DatabaseObject;
  searchText: string;
}

export type TreeLine =
  (Branch & { type: 'schema'; name: string }) | (Branch & { type: 'folder'; folder: Folder }) | ObjectLine;

/** Done once for a list of objects, so that a keystroke in the search only compares. */
export function toObjectLines(objects: DatabaseObject[]): ObjectLine[] {
  return objects.map((object) => ({
    type: 'object',
    key: quoteName(object.schema, object.name),
    object,
    searchText: `${object.schema}.${object.name}`.toLowerCase(),
  }));
}

/**
 * The lines in sight: schemas, their folders and the objects that match every word of the search. `opened` has the
 * branches that the user has opened or closed, by key. Each search has keys of its own, so it starts unfolded.
 */
export function layOutTree(objects: ObjectLine[], search: string, opened: ReadonlyMap<string, boolean>): TreeLine[] {
  const words = search.toLowerCase().match(/\S+/g) ?? [];
  const matches = objects.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
  const schemas = group(matches, ({ object }) => object.schema);
  const startsUnfolded = words.length > 0 || objects.length <= MOST_OBJECTS_UNFOLDED;

  function branchAt(path: string[], count: number, startsOpen: boolean): Branch {
    const key = JSON.stringify([words, path]);
    return { key, count, isOpen: opened.get(key) ?? startsOpen };
  }

  function folderLines(schema: string, folder: Folder, inSchema: ObjectLine[]): TreeLine[] {
    const inFolder = inSchema.filter(({ object }) => FOLDER_OF_KIND[object.kind] === folder);
    if (inFolder.length === 0) return [];
    const branch = branchAt([schema, folder], inFolder.length, startsUnfolded);
    return [{ type: 'folder', folder, ...branch }, ...(branch.isOpen ? inFolder : [])];
  }

  return [...schemas].flatMap(([name, inSchema]): TreeLine[] => {
    const branch = branchAt([name], inSchema.length, startsUnfolded || schemas.size === 1);
    const folders = branch.isOpen ? FOLDERS.flatMap((folder) => folderLines(name, folder, inSchema)) : [];
    return [{ type: 'schema', name, ...branch }, ...folders];
  });
}
