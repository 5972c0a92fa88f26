import { unquoteName } from '@core/tsql/quoteName';
import { RESERVED_WORDS } from '@core/tsql/reservedWords';
import type { Token } from '@core/tsql/tokenize';
import { words } from '@core/tsql/words';

/** A table that a statement reads or writes, as it is written there. */
export interface Source {
  parts: string[];
  alias?: string;
}

export interface Surroundings {
  expects: 'table' | 'procedure' | 'anything';
  /** Those of the query around the cursor, then those of the queries around that. */
  sources: Source[];
}

/** The text between a pair of brackets, or outside all of them. */
interface Level {
  /** The sources of its query and of each outer one. The lists fill as the text is read. */
  scopes: Source[][];
  inFromClause: boolean;
}

const STARTS_A_QUERY = words('SELECT INSERT UPDATE DELETE MERGE EXEC EXECUTE DECLARE IF WHILE BEGIN CREATE PRINT');
const LEADS_TO_A_TABLE = words('FROM JOIN APPLY INTO INSERT UPDATE DELETE MERGE USING TABLE');
const ENDS_A_FROM_CLAUSE = words('WHERE GROUP HAVING ORDER OPTION FOR');
const CURSOR: Token = { kind: 'variable', text: '', start: 0, end: 0 };

export const isName = (token?: Token) => token?.kind === 'word' || token?.kind === 'quotedName';
export const keywordOf = (token?: Token) => token?.text.toUpperCase() ?? '';
const isOwnName = (token?: Token) => isName(token) && !RESERVED_WORDS.has(keywordOf(token));
const queryInside = (outer?: Level): Level => ({ scopes: [[], ...(outer?.scopes ?? [])], inFromClause: false });

/** What the code before and after a name says about it. */
export function surroundingsOf(before: Token[], after: Token[]): Surroundings {
  const tokens = [...before, CURSOR, ...after];
  const terms = tokens.map(keywordOf);
  let outerLevels: Level[] = [];
  let level = queryInside();
  let atCursor = { level, wantsTable: false };

  terms.forEach((term, at) => {
    const wantsTable = LEADS_TO_A_TABLE.has(terms[at - 1]) || (terms[at - 1] === ',' && level.inFromClause);
    if (at === before.length) atCursor = { level, wantsTable };
    if (wantsTable && isOwnName(tokens[at])) level.scopes[0].push(readSource(tokens, at));

    if (term === '(') {
      outerLevels.push(level);
      level = { ...level, inFromClause: false };
    } else if (term === ')') {
      level = outerLevels.pop() ?? level;
    } else if (term === ';' || term === 'GO') {
      outerLevels = [];
      level = queryInside();
    } else if (STARTS_A_QUERY.has(term) && terms[at - 1] !== 'THEN' && terms[at + 1] !== 'JOIN') {
      level = queryInside(outerLevels.at(-1));
    } else if (term === 'FROM' || ENDS_A_FROM_CLAUSE.has(term)) {
      level.inFromClause = term === 'FROM';
    }
  });

  const sources = atCursor.level.scopes.flat();
  if (atCursor.wantsTable) return { expects: 'table', sources };
  const isCall = /(^| )EXEC(UTE)?( @\S+ =)?$/.test(before.slice(-3).map(keywordOf).join(' '));
  return { expects: isCall ? 'procedure' : 'anything', sources };
}

function readSource(tokens: Token[], start: number): Source {
  const parts = [unquoteName(tokens[start].text)];
  let at = start + 1;
  for (; keywordOf(tokens[at]) === '.' && isName(tokens[at + 1]); at += 2) parts.push(unquoteName(tokens[at + 1].text));
  if (keywordOf(tokens[at]) === 'AS') at += 1;
  const hasAlias = isOwnName(tokens[at]) && !['GO', 'USING', 'OUTPUT'].includes(keywordOf(tokens[at]));
  return { parts, alias: hasAlias ? unquoteName(tokens[at].text) : undefined };
}
