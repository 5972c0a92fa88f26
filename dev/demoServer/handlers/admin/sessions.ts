import { SqlError } from '../../errors';
import { DATABASES } from '../../product';
import { parameterValue, type Request, sendRows } from '../../request';
import type { Cell } from '../../values/convert';
import type { Handler, SystemView } from '../handler';
import { type Activity, activitiesOn } from './activity';
import { answers } from './answers';

type Cells = Record<string, (activity: Activity) => Cell>;

function activityView(name: string, isListed: (activity: Activity) => unknown, cells: Cells): SystemView {
  const rowOf = (activity: Activity) => [activity.spid, ...Object.values(cells).map((cellOf) => cellOf(activity))];
  return {
    schema: 'sys',
    name,
    columns: ['session_id smallint', ...Object.keys(cells)].join(', '),
    rows: ({ server }) => activitiesOn(server).filter(isListed).map(rowOf),
  };
}

const commandOf = ({ lastSql }: Activity) =>
  /\b(SELECT|INSERT|UPDATE|DELETE|WAITFOR)\b/.exec(lastSql.toUpperCase())?.[0] ?? 'EXECUTE';
const lockOf = (activity: Activity) => (commandOf(activity) === 'SELECT' ? 'LCK_M_S' : 'LCK_M_U');

export const sessionViews: SystemView[] = [
  activityView('dm_exec_sessions', () => true, {
    'login_time datetime': ({ loginTime }) => loginTime,
    'login_name sysname': ({ login }) => login,
    'host_name sysname': ({ host }) => host,
    'program_name sysname': ({ program }) => program,
    'database_id smallint': ({ database }) => DATABASES.find(({ name }) => name === database)?.id,
    'status nvarchar(30)': ({ isRunning }) => (isRunning ? 'running' : 'sleeping'),
    'cpu_time int': ({ cpuMs }) => cpuMs ?? 0,
    'is_user_process bit': () => true,
  }),
  activityView('dm_exec_requests', ({ isRunning }) => isRunning, {
    'status nvarchar(30)': ({ blockedBy }) => (blockedBy ? 'suspended' : 'running'),
    'command nvarchar(32)': commandOf,
    'cpu_time int': () => 0,
    'blocking_session_id smallint': ({ blockedBy }) => blockedBy ?? 0,
    'wait_type nvarchar(60)': (activity) => (activity.blockedBy ? lockOf(activity) : null),
    'wait_time int': ({ blockedBy, lastRequestTime }) => (blockedBy ? Date.now() - lastRequestTime.getTime() : 0),
    'wait_resource nvarchar(256)': ({ blockedBy }) => (blockedBy ? 'KEY: 5:72057594045792256 (8194443284a0)' : ''),
  }),
  // Nothing runs in parallel here.
  activityView('dm_os_waiting_tasks', ({ blockedBy }) => blockedBy, {
    'exec_context_id int': () => 0,
    'blocking_session_id smallint': ({ blockedBy }) => blockedBy,
    'wait_type nvarchar(60)': lockOf,
    'wait_duration_ms bigint': ({ lastRequestTime }) => Date.now() - lastRequestTime.getTime(),
    'resource_description nvarchar(3072)': () => 'keylock',
  }),
  activityView('dm_tran_session_transactions', ({ transaction }) => transaction, {
    'transaction_id bigint': ({ spid }) => spid,
  }),
  activityView('dm_tran_active_transactions', ({ transaction }) => transaction, {
    'transaction_id bigint': ({ spid }) => spid,
    'transaction_begin_time datetime': ({ transaction }) => transaction?.startedAt,
  }),
];

function findActivity({ session }: Request, id: unknown): Activity | undefined {
  return activitiesOn(session.server).find(({ spid }) => spid === Number(id));
}

function sendLastSql(request: Request): Promise<void> {
  const activity = findActivity(request, parameterValue(request, '@id'));
  return sendRows(request, 'sql_text nvarchar(max)', activity ? [[activity.lastSql]] : []);
}

function kill(request: Request): void {
  const id = /\d+/.exec(request.sql)?.[0];
  const victim = findActivity(request, id);
  if (request.session.transaction) throw new SqlError(6115, 'KILL command cannot be used inside user transactions.');
  if (victim === request.session) throw new SqlError(6104, 'Cannot use KILL to kill your own process.');
  if (!victim) throw new SqlError(6106, `Process ID ${id} is not an active process ID.`);
  victim.end();
}

export const sessionHandlers: Handler[] = [
  answers('statement', /^KILL\s+\d+\s*;?$/i, kill),
  answers('statement', /AS sql_text\b.*\bsys\.dm_exec_sql_text\b/s, sendLastSql),
];
