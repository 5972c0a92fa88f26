import type { AdminService } from '@core/services/admin/AdminService';
import type { SessionIdentity } from '@core/services/admin/sessions/sessionState';
import type { PrincipalName } from '@core/services/admin/users/principal';
import type { ObjectName } from '@core/services/catalog/databaseObject';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from './useServices';

function useAdminQuery<Data>(key: unknown[], load: (admin: AdminService, signal: AbortSignal) => Promise<Data>) {
  const { admin } = useServices();
  return useQuery({ queryKey: ['admin', ...key], queryFn: ({ signal }) => load(admin, signal) });
}

export function useDatabaseInfo(connectionId: string) {
  return useAdminQuery(['database', connectionId], (admin, signal) => admin.databaseInfo(connectionId, signal));
}

export function useTableInfo(connectionId: string, table: ObjectName) {
  return useAdminQuery(['table', connectionId, table], (admin, signal) => admin.tableInfo(connectionId, table, signal));
}

export function useSessions(connectionId: string) {
  return useAdminQuery(['sessions', connectionId], (admin, signal) => admin.listSessions(connectionId, signal));
}

export function useLastSql(connectionId: string, session: SessionIdentity) {
  const key = ['lastSql', connectionId, session.id, session.loginTime];
  return useAdminQuery(key, (admin, signal) => admin.lastSql(connectionId, session, signal));
}

/** Reloads the list after a failure too, since most failures mean that it is out of date. */
export function useKillSession(connectionId: string) {
  const { admin } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (session: SessionIdentity) => admin.kill(connectionId, session),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['admin', 'sessions', connectionId] }),
  });
}

export function useJobs(connectionId: string) {
  return useAdminQuery(['jobs', connectionId], (admin, signal) => admin.listJobs(connectionId, signal));
}

export function useJobHistory(connectionId: string, jobId: string) {
  return useAdminQuery(['job', connectionId, jobId], (admin, signal) => admin.jobHistory(connectionId, jobId, signal));
}

export function usePrincipals(connectionId: string) {
  return useAdminQuery(['principals', connectionId], (admin, signal) => admin.listPrincipals(connectionId, signal));
}

export function usePrivileges(connectionId: string, principal: PrincipalName) {
  const key = ['privileges', connectionId, principal];
  return useAdminQuery(key, (admin, signal) => admin.privileges(connectionId, principal, signal));
}
