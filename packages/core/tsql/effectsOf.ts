import { scratchWriteTest } from './scratchTables';
import type { Batch } from './splitBatches';
import { words } from './words';

export type EffectKind =
  | 'write' // to data, objects or the server
  | 'transaction'
  | 'hiddenSql' // runs text that is not read here
  | 'session' // outlives both its batch and a rollback
  | 'bareName' // a batch that starts with a name calls it as a procedure
  | 'procedure';

export interface Effect {
  kind: EffectKind;
  /** The words that give it away. */
  sign: string;
}

const TABLE_VERBS = words('INSERT UPDATE DELETE INTO CREATE DROP TRUNCATE');

const SIGNS: [EffectKind, string[]][] = [
  ['write', [...words('ADD ALTER BACKUP BULK CHECKPOINT DBCC DENY GRANT KILL MERGE RECEIVE RECONFIGURE RESTORE')]],
  ['write', [...words('REVOKE SHUTDOWN UPDATETEXT WRITETEXT'), 'NEXT VALUE FOR', 'ENABLE TRIGGER', 'DISABLE TRIGGER']],
  ['write', ['BEGIN DIALOG', 'BEGIN CONVERSATION', 'END CONVERSATION', 'MOVE CONVERSATION', 'SEND ON CONVERSATION']],
  ['transaction', ['BEGIN TRAN', 'BEGIN TRANSACTION', 'BEGIN DISTRIBUTED', 'COMMIT', 'ROLLBACK', 'SAVE']],
  ['hiddenSql', ['OPENQUERY', 'OPENROWSET', 'OPENDATASOURCE']],
  ['session', ['EXEC AS', 'EXECUTE AS', 'SETUSER', 'REVERT', 'SET CONTEXT_INFO', 'CURSOR', 'OPEN']],
];

const KIND_OF_SIGN = new Map(SIGNS.flatMap(([kind, signs]) => signs.map((sign) => [sign, kind] as const)));
const STARTS_A_SIGN = new Set([...KIND_OF_SIGN.keys()].map((sign) => sign.split(' ')[0]));
const LONGEST_SIGN = 3;

/** These words are not reserved, so a column may have them as its name. */
const MAY_BE_NAMES = words('RECEIVE CONVERSATION');
const FOLLOWS_A_NAME = words(', ) ; = < > / AS FROM ASC DESC IS IN');

const HARMLESS_OPENINGS = words('SELECT WITH ( DECLARE SET USE IF WHILE BEGIN PRINT RAISERROR THROW RETURN WAITFOR');

/** System procedures that take SQL, a script or a command as text. */
const RUNS_TEXT =
  /^[["]?(sp_(execute|sqlexec|prep|cursor|msforeach|oa[cms]|invoke_external)|xp_(cmdshell|execresultset))/i;

/**
 * What a batch does besides reading and filling its own temporary tables. It goes by the words alone, so it cannot see
 * into a procedure, a function or a view.
 */
export function effectsOf({ terms }: Batch): Effect[] {
  const writesScratch = scratchWriteTest(terms);
  const opening = terms.findIndex((term) => term !== ';');
  return terms.flatMap((term, at): Effect | Effect[] => {
    if (TABLE_VERBS.has(term)) return writesScratch(at) ? [] : { kind: 'write', sign: term };
    if (term === 'ALTER' && terms[at + 3] === 'ADD' && writesScratch(at)) return [];
    if (term === 'ADD' && terms[at - 3] === 'ALTER') return [];
    if (term === 'MERGE' && ['JOIN', 'UNION'].includes(terms[at + 1])) return [];
    const effect = STARTS_A_SIGN.has(term) && signAt(terms, at);
    if (effect) return effect;
    if (term === 'EXEC' || term === 'EXECUTE') return effectOfCall(terms, at);
    return at === opening && !HARMLESS_OPENINGS.has(term) ? { kind: 'bareName', sign: term } : [];
  });
}

function signAt(terms: string[], at: number): Effect | undefined {
  for (let length = 1; length <= LONGEST_SIGN; length++) {
    const sign = terms.slice(at, at + length).join(' ');
    const kind = KIND_OF_SIGN.get(sign);
    const isName = MAY_BE_NAMES.has(terms[at + length - 1]) && FOLLOWS_A_NAME.has(terms[at + length] ?? ';');
    if (kind && !isName) return { kind, sign };
  }
  return undefined;
}

function effectOfCall(terms: string[], execAt: number): Effect {
  const keepsReturnValue = terms[execAt + 2] === '=';
  let at = execAt + (keepsReturnValue ? 3 : 1);
  if (/^[(@]/.test(terms[at] ?? '')) return { kind: 'hiddenSql', sign: terms[execAt] };
  while (terms[at] === '.' || terms[at + 1] === '.') at += 1;
  const name = terms[at] ?? '';
  return RUNS_TEXT.test(name) ? { kind: 'hiddenSql', sign: name.toLowerCase() } : { kind: 'procedure', sign: name };
}
