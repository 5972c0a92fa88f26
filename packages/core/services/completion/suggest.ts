import { quoteWhereNeeded } from '@core/tsql/quoteName';
import type { DatabaseObject, ObjectKind } from '../catalog/databaseObject';
import { KEYWORDS } from './keywords';
import type { Place } from './placeAt';
import type { Source } from './surroundings';
import type { Vocabulary } from './Vocabulary';

const MOST_SUGGESTIONS = 30;

const KINDS: Record<Place['expects'], ObjectKind[]> = {
  table: ['table', 'view', 'tableFunction'],
  procedure: ['procedure'],
  anything: ['scalarFunction'],
};

export interface Suggestion {
  /** Ready to go in the place's range. */
  text: string;
  isKeyword: boolean;
}

/** The columns of a table, or none while they are not known. */
type ColumnsOf = (table: DatabaseObject) => string[];

/** The tables whose columns `suggest` may ask for. */
export function tablesOf(sources: Source[], vocabulary: Vocabulary): DatabaseObject[] {
  return [...new Set(sources.flatMap((source) => vocabulary.tableOf(source) ?? []))];
}

export function suggest(place: Place, vocabulary: Vocabulary, columnsOf: ColumnsOf): Suggestion[] {
  const { typed, qualifiers, expects } = place;
  const qualifier = qualifiers.at(-1);
  const start = typed.toLowerCase();
  const fits = (name: string) => name.toLowerCase().startsWith(start);

  const sources = expects === 'anything' ? place.sources.filter((source) => answersTo(source, qualifier)) : [];
  const columns = tablesOf(sources, vocabulary).flatMap(columnsOf);
  const aliases = qualifier ? [] : sources.map(nameInQuery);
  const schemas = qualifier ? [] : vocabulary.schemas;
  const keywords = qualifier || (expects !== 'anything' && !typed) ? [] : KEYWORDS.filter(fits);
  const filter = { kinds: KINDS[expects], schema: qualifier, most: MOST_SUGGESTIONS };
  const objects = qualifiers.length > 1 ? [] : vocabulary.startingWith(typed, filter);

  const inStatement = [...columns, ...aliases].filter(fits).map((name) => quoteWhereNeeded(name));
  const inDatabase = [
    ...objects.map(({ schema, name }) => (qualifier ? quoteWhereNeeded(name) : quoteWhereNeeded(schema, name))),
    ...schemas.filter(fits).map((name) => quoteWhereNeeded(name)),
  ];
  const likeliestFirst =
    expects === 'anything' ? [...inStatement, ...keywords, ...inDatabase] : [...inDatabase, ...keywords];
  return [...new Set(likeliestFirst)]
    .slice(0, MOST_SUGGESTIONS)
    .map((text) => ({ text, isKeyword: keywords.includes(text) }));
}

const nameInQuery = ({ alias, parts }: Source) => alias ?? parts[parts.length - 1];

function answersTo(source: Source, qualifier?: string): boolean {
  return qualifier === undefined || nameInQuery(source).toLowerCase() === qualifier.toLowerCase();
}
