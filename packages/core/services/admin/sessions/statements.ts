import { StagedError } from '@core/ports/errors';
import type { SqlCall, SqlParameter } from '@core/ports/sqlClient';
import { IS_AZURE_DATABASE, impatientCall, partlyOptionalCall } from '../calls';
import type { SessionIdentity } from './sessionState';

export const MAX_SQL_LENGTH = 20_000;

/** As text, since a datetime's thirds of a millisecond do not survive every conversion. */
const LOGIN_TIME = 'CONVERT(varchar(23), s.login_time, 121)';
const IS_SAME_SESSION = `s.session_id = @id AND ${LOGIN_TIME} = @loginTime`;

const MONITOR = `
  SELECT @@SPID AS session_id, APP_NAME() AS program_name,
         CASE WHEN ${IS_AZURE_DATABASE} THEN 1 ELSE 0 END AS is_azure;`;

const SESSIONS = `
  SELECT s.session_id, ${LOGIN_TIME} AS login_time, s.login_name, s.host_name, s.program_name,
         DB_NAME(NULLIF(s.database_id, 0)) AS database_name, s.status, s.cpu_time, s.is_user_process
  FROM sys.dm_exec_sessions AS s
  ORDER BY s.session_id;`;

const REQUESTS = `
  SELECT r.session_id, r.status, r.command, r.cpu_time,
         r.blocking_session_id, r.wait_type, r.wait_time, r.wait_resource
  FROM sys.dm_exec_requests AS r;`;

// A parallel request shows only its coordinator's wait. A worker that waits for a lock shows here.
const BLOCKED_TASKS = `
  SELECT w.session_id, w.blocking_session_id, w.wait_type,
         w.wait_duration_ms AS wait_time, w.resource_description AS wait_resource
  FROM sys.dm_os_waiting_tasks AS w
  WHERE w.blocking_session_id <> w.session_id AND w.exec_context_id > 0;`;

const TRANSACTIONS = `
  SELECT st.session_id, DATEDIFF(second, MIN(t.transaction_begin_time), GETDATE()) AS age_seconds
  FROM sys.dm_tran_session_transactions AS st
  JOIN sys.dm_tran_active_transactions AS t ON t.transaction_id = st.transaction_id
  GROUP BY st.session_id;`;

/** For a login without the right, the required views show its own session alone, and the optional ones fail. */
export const LIST_SESSIONS = partlyOptionalCall({
  required: [MONITOR, SESSIONS, REQUESTS],
  optional: [BLOCKED_TASKS, TRANSACTIONS],
});

// Offsets count bytes, and an end of -1 is the batch's end. One character over the limit shows that a text was cut.
const LAST_SQL = `
  SELECT LEFT(CASE
                WHEN r.statement_end_offset > r.statement_start_offset
                THEN SUBSTRING(t.text, r.statement_start_offset / 2 + 1,
                               (r.statement_end_offset - r.statement_start_offset) / 2 + 1)
                ELSE SUBSTRING(t.text, COALESCE(r.statement_start_offset, 0) / 2 + 1, ${MAX_SQL_LENGTH + 1})
              END, ${MAX_SQL_LENGTH + 1}) AS sql_text
  FROM sys.dm_exec_sessions AS s
  LEFT JOIN sys.dm_exec_requests AS r ON r.session_id = s.session_id AND r.sql_handle IS NOT NULL
  LEFT JOIN sys.dm_exec_connections AS c ON c.session_id = s.session_id AND r.session_id IS NULL
  CROSS APPLY sys.dm_exec_sql_text(COALESCE(r.sql_handle, c.most_recent_sql_handle)) AS t
  WHERE ${IS_SAME_SESSION} AND t.text IS NOT NULL;`;

export function lastSqlCall(session: SessionIdentity): SqlCall {
  return impatientCall([LAST_SQL], identityParameters(session));
}

/** KILL takes no parameter, so the id goes into the text. */
export function killCall(session: SessionIdentity): SqlCall {
  if (!Number.isSafeInteger(session.id) || session.id < 1) {
    throw new StagedError('validate', 'invalid', `${session.id} is not a session id.`);
  }
  const sql = `
    DECLARE @found int;

    SELECT @found = COUNT(*) FROM sys.dm_exec_sessions AS s WHERE ${IS_SAME_SESSION};
    IF @found > 0 KILL ${session.id};
    SELECT @found AS found;`;
  return { sql, parameters: identityParameters(session) };
}

function identityParameters({ id, loginTime }: SessionIdentity): SqlParameter[] {
  return [
    { name: '@id', type: { name: 'int' }, value: String(id) },
    { name: '@loginTime', type: { name: 'varchar', length: 23 }, value: loginTime },
  ];
}
