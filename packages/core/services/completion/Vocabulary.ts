import { group } from 'd3-array';
import { type DatabaseObject, hasRows, type ObjectKind } from '../catalog/databaseObject';
import type { Source } from './surroundings';

const DEFAULT_SCHEMA = 'dbo';

/** A database's objects, prepared once so that a keystroke only compares. Case never matters. */
export class Vocabulary {
  readonly schemas: string[];
  private readonly entries;
  private readonly tablesByName;

  constructor(objects: DatabaseObject[]) {
    this.schemas = [...new Set(objects.map(({ schema }) => schema))];
    this.entries = objects.map((object) => ({
      object,
      schema: object.schema.toLowerCase(),
      name: object.name.toLowerCase(),
    }));
    this.tablesByName = group(
      this.entries.filter(({ object }) => hasRows(object)),
      ({ name }) => name,
    );
  }

  /** A bare name is taken as `dbo`'s, if that has one. The objects of other databases are not known. */
  tableOf({ parts }: Source): DatabaseObject | undefined {
    const [name, schema, database] = parts.map((part) => part.toLowerCase()).reverse();
    const namesakes = database ? [] : (this.tablesByName.get(name) ?? []);
    const inSchema = namesakes.find((entry) => entry.schema === (schema ?? DEFAULT_SCHEMA));
    return (schema ? inSchema : (inSchema ?? namesakes[0]))?.object;
  }

  startingWith(typed: string, filter: { kinds: ObjectKind[]; schema?: string; most: number }): DatabaseObject[] {
    const start = typed.toLowerCase();
    const schema = filter.schema?.toLowerCase();
    const found: DatabaseObject[] = [];
    for (const entry of this.entries) {
      if (!entry.name.startsWith(start) || (schema && entry.schema !== schema)) continue;
      if (filter.kinds.includes(entry.object.kind)) found.push(entry.object);
      if (found.length === filter.most) break;
    }
    return found;
  }
}
