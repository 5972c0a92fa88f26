import type { Batch } from './splitBatches';
import { words } from './words';

/** T-SQL needs no semicolon between statements, so outside brackets these words are what gives a second one away. */
const OTHER_STATEMENTS = words(`
  ADD ALTER BACKUP BEGIN BREAK BULK CHECKPOINT CLOSE COMMIT CONTINUE CONVERSATION CREATE DBCC DEALLOCATE DECLARE DELETE
  DENY DROP DUMP EXEC EXECUTE FETCH GOTO GRANT IF INSERT KILL LINENO LOAD MERGE OPEN PRINT RAISERROR READTEXT RECEIVE
  RECONFIGURE RESTORE RETURN REVERT REVOKE ROLLBACK SAVE SET SETUSER SHUTDOWN THROW TRIGGER TRUNCATE UPDATE UPDATETEXT
  USE WAITFOR WHILE WRITETEXT
`);

/** A SELECT with one of these makes a table, or has another server run text that is not read here. */
const SIDE_EFFECTS = words('INTO OPENQUERY OPENROWSET OPENDATASOURCE');

const JOINS_TWO_QUERIES = words('UNION ALL EXCEPT INTERSECT');

const LEADS_TO_A_SUBQUERY = words(`
  SELECT DISTINCT TOP PERCENT TIES FROM JOIN APPLY ON WHERE BY HAVING OFFSET NEXT FIRST AS UNION ALL EXCEPT INTERSECT
  AND OR NOT IN EXISTS ANY SOME BETWEEN LIKE CASE WHEN THEN ELSE ZONE , = < > + - * / % & | ^ ~
  CAST TRY_CAST COALESCE ISNULL NULLIF IIF ROUND ABS CONCAT FORMAT STUFF JSON_QUERY
`);

/**
 * Whether a batch is one SELECT, with or without a WITH clause, that only reads. Stopping such a batch early skips
 * nothing but rows. In doubt the answer is no.
 */
export function isPlainSelect(batch: Batch): boolean {
  const terms = withoutOuterSemicolons(batch.terms);
  if (!['SELECT', 'WITH', '('].includes(terms[0]) || terms.includes(';')) return false;

  let depth = 0;
  let queries = 0;
  for (const [at, term] of terms.entries()) {
    if (hasSideEffect(terms, at)) return false;
    if (depth === 0) {
      if (startsOtherStatement(terms, at)) return false;
      if (startsQuery(terms, at)) queries += 1;
    }
    if (term === '(') depth += 1;
    if (term === ')') depth -= 1;
    if (depth < 0) return false;
  }
  return queries === 1 && depth === 0;
}

function withoutOuterSemicolons(terms: string[]): string[] {
  const isCode = (term: string) => term !== ';';
  return terms.slice(terms.findIndex(isCode), terms.findLastIndex(isCode) + 1);
}

function hasSideEffect(terms: string[], at: number): boolean {
  const advancesSequence = terms[at] === 'NEXT' && terms[at + 1] === 'VALUE';
  return advancesSequence || SIDE_EFFECTS.has(terms[at]);
}

function startsOtherStatement(terms: string[], at: number): boolean {
  const endsOffsetClause = terms[at] === 'FETCH' && ['ROW', 'ROWS'].includes(terms[at - 1]);
  return OTHER_STATEMENTS.has(terms[at]) && !endsOffsetClause;
}

function startsQuery(terms: string[], at: number): boolean {
  if (terms[at] === 'SELECT') return !JOINS_TWO_QUERIES.has(terms[at - 1]);
  let inner = at;
  while (terms[inner] === '(') inner += 1;
  return terms[inner] === 'SELECT' && !LEADS_TO_A_SUBQUERY.has(terms[at - 1]) && !followsTop(terms, at);
}

/** After `TOP 5` or `TOP (5)` comes the first column. */
function followsTop(terms: string[], at: number): boolean {
  return terms[at - 2] === 'TOP' || (terms[at - 4] === 'TOP' && terms[at - 3] === '(');
}
