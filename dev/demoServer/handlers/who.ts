import { NVARCHAR_MAX } from '../values/types';
import type { Handler } from './handler';

const WHO = `
  SELECT s.session_id AS spid, COALESCE(r.status, s.status) AS status, s.login_name AS loginame,
         s.host_name AS hostname, r.blocking_session_id AS blk, DB_NAME(s.database_id) AS dbname, r.command AS cmd
  FROM sys.dm_exec_sessions AS s
  LEFT JOIN sys.dm_exec_requests AS r ON r.session_id = s.session_id
  ORDER BY s.session_id`;

export const whoHandler: Handler = {
  takes: 'procedure',
  matches: ({ sql }) => /^sp_who2?$/i.test(sql),
  async run(request) {
    await request.callProcedure(request, ['sp_executesql'], [{ name: '', type: NVARCHAR_MAX, value: WHO }]);
  },
};
