import { words } from './words';

const LEADS_TO_A_TABLE = words('FROM JOIN INTO TABLE EXISTS INSERT UPDATE DELETE ON , (');
const BETWEEN_VERB_AND_TABLE = words('INTO FROM TABLE IF EXISTS');
const INDEX_KINDS = words('UNIQUE CLUSTERED NONCLUSTERED');
const NEEDS_THE_WORD_TABLE = words('ALTER CREATE DROP TRUNCATE');
const TAKES_AN_ALIAS = words('UPDATE DELETE');
/** After these, a FROM belongs to another statement. */
const ENDS_A_STATEMENT = words('; SELECT INSERT UPDATE DELETE FETCH GET');

/**
 * Makes a test of whether the verb at a position changes only table variables and `#temporary` tables, which no other
 * session sees. In doubt the answer is no.
 */
export function scratchWriteTest(terms: string[]): (verbAt: number) => boolean {
  const aliases = new Set(terms.filter((term, at) => term.startsWith('#') && mayBeAlias(terms, at)));
  for (const term of terms) {
    if (/^[["]#/.test(term)) aliases.add(term.slice(1, -1).trimEnd().toUpperCase());
  }

  const isScratch = (at: number) =>
    /^(#[^#]|@)/.test(terms[at] ?? '') && !aliases.has(terms[at]) && terms[at + 1] !== '.';

  return (verbAt) => {
    let at = targetOf(terms, verbAt);
    if (at === undefined) return false;
    while (terms[verbAt] === 'DROP' && isScratch(at) && terms[at + 1] === ',') at += 2;
    if (isScratch(at)) return true;
    const table = TAKES_AN_ALIAS.has(terms[verbAt]) ? tableWithAlias(terms, at) : undefined;
    return table !== undefined && isScratch(table);
  };
}

function targetOf(terms: string[], verbAt: number): number | undefined {
  const verb = terms[verbAt];
  let at = verbAt + 1;
  while (INDEX_KINDS.has(terms[at])) at += 1;
  if (verb === 'CREATE' && terms[at] === 'INDEX' && terms[at + 2] === 'ON') return at + 3;
  if (NEEDS_THE_WORD_TABLE.has(verb) && terms[at] !== 'TABLE') return undefined;
  while (BETWEEN_VERB_AND_TABLE.has(terms[at])) at += 1;
  return at;
}

/** Where `#totals` is in `UPDATE t SET … FROM #totals AS t`, given where the first `t` is. */
function tableWithAlias(terms: string[], aliasAt: number): number | undefined {
  if (terms[aliasAt + 1] === '.') return undefined;
  let depth = 0;
  for (let at = aliasAt + 1; at < terms.length; at++) {
    if (terms[at] === '(') depth += 1;
    if (terms[at] === ')') depth -= 1;
    if (depth > 0) continue;
    if (depth < 0 || ENDS_A_STATEMENT.has(terms[at])) return undefined;
    const alias = terms[at + 2] === 'AS' ? terms[at + 3] : terms[at + 2];
    if (['FROM', 'JOIN'].includes(terms[at]) && alias === terms[aliasAt]) return at + 1;
  }
  return undefined;
}

/** An alias or a WITH clause may give a real table a name that starts with `#`. */
function mayBeAlias(terms: string[], at: number): boolean {
  if (terms[at + 1] === '.') return false;
  const opensDefinition = terms[at + 1] === '(' || (terms[at + 1] === 'AS' && terms[at + 2] === '(');
  return !LEADS_TO_A_TABLE.has(terms[at - 1]) || (terms[at - 1] === ',' && opensDefinition);
}
