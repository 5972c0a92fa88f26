import { readCorpusJson } from '@test/support/corpus';
import { itNamesRealColumns } from './itNamesRealColumns';
import { systemViews } from './releases';

// The versioned list lacks these views, so their columns come from SQL Server 2025's. All of them predate 2012.
const UNVERSIONED = {
  'sys.dm_os_waiting_tasks': { azureSqlDatabase: true },
  'sys.dm_tran_session_transactions': { azureSqlDatabase: true },
  'sys.dm_tran_active_transactions': { azureSqlDatabase: true },
  'sys.trigger_events': { azureSqlDatabase: true },
  'sys.endpoints': { azureSqlDatabase: false },
};

const { objects } = readCorpusJson('catalog', 'server-2025-columns.json');
for (const [view, products] of Object.entries(UNVERSIONED)) {
  systemViews[view] = { ...products, columns: Object.keys(objects[view]).map((name) => ({ name })) };
}

const name = 'reports';

itNamesRealColumns('the database’s info', ({ admin }, id) => admin.databaseInfo(id));
itNamesRealColumns('a table’s info', ({ admin }, id) => admin.tableInfo(id, { schema: 'dbo', name }));
itNamesRealColumns('listing the sessions', ({ admin }, id) => admin.listSessions(id));
itNamesRealColumns('a session’s last SQL', ({ admin }, id) => admin.lastSql(id, { id: 61, loginTime: '' }));
itNamesRealColumns('killing a session', ({ admin }, id) => admin.kill(id, { id: 61, loginTime: '' }));
itNamesRealColumns('listing the jobs', ({ admin }, id) => admin.listJobs(id));
itNamesRealColumns('a job’s history', ({ admin }, id) => admin.jobHistory(id, crypto.randomUUID()));
itNamesRealColumns('listing the users', ({ admin }, id) => admin.listPrincipals(id));
itNamesRealColumns('a login’s privileges', ({ admin }, id) => admin.privileges(id, { scope: 'server', name }));
itNamesRealColumns('a user’s privileges', ({ admin }, id) => admin.privileges(id, { scope: 'database', name }));
