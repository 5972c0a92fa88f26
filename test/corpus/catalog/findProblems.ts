import { parseSqlType } from '@core/ports/values/parseSqlType';
import { tokenize } from '@core/tsql/tokenize';
import { hasColumn, hasView, type Release } from './releases';

const SYSTEM_VIEW = /^(sys|msdb\.dbo|information_schema)\.(?!sp_)/i;
const DATE_PARTS = ['day', 'hour', 'minute', 'second', 'millisecond'];

/**
 * Lists the system views and columns in `sql` that the release lacks. It relies on the way that the app writes SQL, and
 * lists what breaks that too: statements end in `;`, keywords and functions are in capitals, each system view has
 * `AS alias`, and each column has its alias.
 */
export function findProblems(sql: string, release: Release): string[] {
  return statementsOf(sql).flatMap((terms) => checkStatement(terms, release));
}

/** The terms of each statement, with a dotted name as one term. */
function statementsOf(sql: string): string[][] {
  const text = tokenize(sql)
    .filter(({ kind }) => kind === 'word' || kind === 'symbol' || kind === 'quotedName')
    .map(({ kind, text }) => (kind === 'quotedName' ? text.slice(1, -1) : text))
    .join(' ');
  return text
    .replaceAll(' . ', '.')
    .split(';')
    .map((statement) => statement.trim().split(' '));
}

function checkStatement(terms: string[], release: Release): string[] {
  const views = terms.flatMap((name, at) => (SYSTEM_VIEW.test(name) ? { name, alias: aliasAfter(terms, at) } : []));
  if (views.length === 0) return [];

  const isCommonTable = (at: number) => terms[at + 1] === 'AS' && terms[at + 2] === '(';
  const declared = new Set(terms.filter((_, at) => terms[at - 1] === 'AS' || isCommonTable(at)));

  function checkView({ name, alias }: (typeof views)[number]): string[] {
    if (!hasView(release, name)) return [`no ${name}`];
    return alias ? [] : [`${name} has no alias`];
  }

  function checkName(term: string): string[] {
    const [first, column] = term.split('.');
    if (!declared.has(first)) return [`${term} belongs to no alias`];
    const owners = column ? views.filter(({ alias }) => alias === first) : [];
    return owners.filter(({ name }) => !hasColumn(release, name, column)).map(({ name }) => `no ${name}.${column}`);
  }

  return [...views.flatMap(checkView), ...terms.filter(mayNameColumn).flatMap(checkName)];
}

function mayNameColumn(term: string): boolean {
  return /[a-z.]/.test(term) && !SYSTEM_VIEW.test(term) && !parseSqlType(term) && !DATE_PARTS.includes(term);
}

/** Looks past the arguments of a table function. */
function aliasAfter(terms: string[], start: number): string | undefined {
  let at = start + 1;
  for (let depth = 0; at < terms.length && (depth > 0 || terms[at] === '('); at++) {
    if (terms[at] === '(') depth++;
    if (terms[at] === ')') depth--;
  }
  return terms[at] === 'AS' ? terms[at + 1] : undefined;
}
