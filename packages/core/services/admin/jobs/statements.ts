import type { SqlCall } from '@core/ports/sqlClient';
import { textParameter } from '@core/services/catalog/parameters';
import { IS_AZURE_DATABASE, IS_EXPRESS, impatientCall } from '../calls';

export const MAX_HISTORY_LINES = 1000;

const MAY_READ_TABLES = ['sysjobs', 'sysjobservers', 'sysjobactivity', 'sysjobhistory', 'syssessions']
  .map((table) => `HAS_PERMS_BY_NAME('msdb.dbo.${table}', 'OBJECT', 'SELECT') = 1`)
  .join(' AND ');

// Both texts go as values: a batch that names msdb does not compile on Azure, nor for a login that is shut out of it.
const CHOOSE_SOURCE = `
  DECLARE @source varchar(10) = CASE
    WHEN ${IS_AZURE_DATABASE} THEN 'azure'
    WHEN ${IS_EXPRESS} THEN 'express'
    WHEN COALESCE(HAS_DBACCESS('msdb'), 0) = 0 THEN 'denied'
    WHEN ${MAY_READ_TABLES} THEN 'tables'
    WHEN HAS_PERMS_BY_NAME('msdb.dbo.sp_help_job', 'OBJECT', 'EXECUTE') = 1 THEN 'procedures'
    ELSE 'denied'
  END;

  SELECT @source AS source;
  IF @source = 'tables' EXEC sys.sp_executesql @sql, N'@job uniqueidentifier', @job;
  IF @source = 'procedures' EXEC sys.sp_executesql @procedureSql, N'@job uniqueidentifier', @job;`;

/** The SQLAgent roles may call msdb's procedures, but not read its tables. Both texts give the columns that we read. */
function agentCall(texts: { tables: string; procedures: string }, jobId: string | null): SqlCall {
  return impatientCall(
    [CHOOSE_SOURCE],
    [
      textParameter('@sql', texts.tables),
      textParameter('@procedureSql', texts.procedures),
      { name: '@job', type: { name: 'uniqueidentifier' }, value: jobId },
    ],
  );
}

// A job has a row in sysjobservers for each server that it runs on. A run that was cut off by a restart of the Agent
// never gets its stop date, so only the Agent's latest session counts.
const JOBS = {
  tables: `
    SELECT 1 AS sees_all;

    SELECT j.job_id, j.name, j.enabled, latest.last_run_outcome, latest.last_run_date, latest.last_run_time
    FROM msdb.dbo.sysjobs AS j
    OUTER APPLY (
      SELECT TOP (1) js.last_run_outcome, js.last_run_date, js.last_run_time
      FROM msdb.dbo.sysjobservers AS js
      WHERE js.job_id = j.job_id
      ORDER BY js.last_run_date DESC, js.last_run_time DESC
    ) AS latest;

    SELECT a.job_id, a.start_execution_date, a.stop_execution_date, a.next_scheduled_run_date
    FROM msdb.dbo.sysjobactivity AS a
    WHERE a.session_id = (SELECT MAX(s.session_id) FROM msdb.dbo.syssessions AS s);`,
  procedures: `
    EXEC msdb.sys.sp_executesql N'SELECT IS_MEMBER(''SQLAgentReaderRole'') AS sees_all;';
    EXEC msdb.dbo.sp_help_job;
    EXEC msdb.dbo.sp_help_jobactivity;`,
};

const HISTORY = {
  tables: `
    SELECT TOP (${MAX_HISTORY_LINES + 1})
           h.instance_id, h.step_id, h.step_name, h.message, h.run_status, h.run_date, h.run_time, h.run_duration
    FROM msdb.dbo.sysjobhistory AS h
    WHERE h.job_id = @job
    ORDER BY h.instance_id DESC;`,
  procedures: `EXEC msdb.dbo.sp_help_jobhistory @job_id = @job, @oldest_first = 0, @mode = 'FULL';`,
};

export const LIST_JOBS = agentCall(JOBS, null);

export function historyCall(jobId: string): SqlCall {
  return agentCall(HISTORY, jobId);
}
