import type { ServerInfo } from '@core/ports/sqlClient';
import type { Reply } from '@core/results/fetchReply';
import type { ResultSet } from '@core/results/resultSet';
import { type Fields, readRecords } from '@core/services/catalog/readRecords';
import { group, sum } from 'd3-array';
import satisfies from 'semver/functions/satisfies';
import { refusalIn } from '../calls';
import type { Gap } from '../gap';
import { arrangeSessions } from './arrangeSessions';
import {
  DEFERRED_RECOVERY,
  ORPHANED_TRANSACTION,
  type SessionList,
  type SessionState,
  type Wait,
} from './sessionState';
import { MAX_SQL_LENGTH } from './statements';

const SINCE_2022 = '>=16';

export function readSessions(reply: Reply, server: ServerInfo, ownIds: number[]): SessionList {
  const [monitorRow, sessionRows, requestRows, taskRows, transactionRows] = reply.resultSets;
  const refusal = refusalIn(reply);
  const [monitor] = readRecords(monitorRow, (fields) => ({
    id: fields.number('session_id'),
    program: fields.optionalText('program_name'),
    isAzure: fields.flag('is_azure'),
  }));
  const requests = bySession(requestRows);
  const tasks = refusal ? undefined : bySession(taskRows);
  const transactions = refusal ? undefined : bySession(transactionRows);

  const sessions = readRecords(sessionRows, (fields): SessionState => {
    const id = fields.number('session_id');
    const program = fields.optionalText('program_name');
    const running = requests.get(id) ?? [];
    const waits = readWaits([...running, ...(tasks?.get(id) ?? [])]);
    return {
      id,
      program,
      loginTime: fields.text('login_time'),
      login: fields.optionalText('login_name'),
      host: fields.optionalText('host_name'),
      database: fields.optionalText('database_name'),
      status: distinctTexts(running, 'status').join(', ') || fields.text('status'),
      command: distinctTexts(running, 'command').join(', '),
      // A session's own count grows only when a request ends.
      cpuMilliseconds: sum([fields, ...running], (row) => row.optionalNumber('cpu_time')),
      transactionSeconds: transactions?.get(id)?.[0].number('age_seconds'),
      waits,
      blockedBy: [...new Set(waits.flatMap((wait) => wait.blocker ?? []))],
      isSystem: !fields.flag('is_user_process'),
      // One of ours may have ended unnoticed, and its id gone to another program.
      isOwn: id === monitor.id || (ownIds.includes(id) && program === monitor.program),
      isMonitor: id === monitor.id,
    };
  });
  const gap = refusal ? explainRefusal(sessions, server, monitor.isAzure) : undefined;
  return { ...arrangeSessions(sessions), gap, refusal };
}

function explainRefusal(sessions: SessionState[], server: ServerInfo, isAzure: boolean): Gap {
  if (sessions.some((session) => !session.isMonitor)) return isAzure ? 'noSessionDetailsOnAzure' : 'noSessionDetails';
  if (isAzure) return 'noViewDatabaseState';
  return satisfies(server.version, SINCE_2022) ? 'noViewServerPerformanceState' : 'noViewServerState';
}

/** The workers of one request often all wait for the same thing, which is listed once. */
function readWaits(rows: Fields[]): Wait[] {
  const waits = new Map<string, Wait>();
  for (const fields of rows) {
    const type = fields.optionalText('wait_type');
    if (!type) continue;
    const blocker = readBlocker(fields);
    const resource = fields.optionalText('wait_resource');
    waits.set(`${type} ${blocker}`, { type, blocker, resource, milliseconds: fields.number('wait_time') });
  }
  return [...waits.values()];
}

/** 0 is nobody. -4 and -5 are a latch whose owner is not tracked, which is routine and no blocking. */
function readBlocker(fields: Fields): number | undefined {
  const blocker = fields.optionalNumber('blocking_session_id') ?? 0;
  const isOtherSession = blocker > 0 && blocker !== fields.number('session_id');
  return isOtherSession || blocker === ORPHANED_TRANSACTION || blocker === DEFERRED_RECOVERY ? blocker : undefined;
}

/** The statements that a session is running, or else its last batch. Empty if the server has no text to give. */
export function readLastSql({ resultSets: [texts] }: Reply): { sql: string; isCut: boolean } {
  const sql = [...new Set(readRecords(texts, (fields) => fields.text('sql_text')))].join('\n\n');
  return { sql: sql.slice(0, MAX_SQL_LENGTH).trim(), isCut: sql.length > MAX_SQL_LENGTH };
}

function bySession(resultSet: ResultSet): Map<number, Fields[]> {
  const rows = readRecords(resultSet, (fields) => fields);
  return group(rows, (fields) => fields.number('session_id'));
}

function distinctTexts(rows: Fields[], column: string): string[] {
  return [...new Set(rows.map((fields) => fields.text(column)))];
}
