import { type Cells, resultSets } from './fakeAdmin';

export const MONITOR_ID = 51;

export function sessionRow(id: number, cells: Cells = {}): Cells {
  return {
    session_id: id,
    login_time: '2026-03-08 02:30:00.003',
    login_name: 'webshop',
    host_name: 'WEB-01',
    program_name: 'Checkout',
    database_name: 'shop',
    status: 'sleeping',
    cpu_time: 100,
    is_user_process: 1,
    ...cells,
  };
}

/** A request, or one of its parallel workers, that waits for a lock. */
export function waitRow(id: number, blocker: number, cells: Cells = {}): Cells {
  return {
    session_id: id,
    status: 'suspended',
    command: 'UPDATE',
    cpu_time: 20,
    blocking_session_id: blocker,
    wait_type: 'LCK_M_U',
    wait_time: 9000,
    wait_resource: 'KEY: 5:72057594045792256 (8194443284a0)',
    ...cells,
  };
}

export interface Activity {
  sessions: Cells[];
  requests?: Cells[];
  tasks?: Cells[];
  transactions?: Cells[];
  isAzure?: boolean;
}

export function sessionsReply({ sessions, requests = [], tasks = [], transactions = [], isAzure }: Activity) {
  const monitor = { session_id: MONITOR_ID, program_name: 'Culvert', is_azure: isAzure ? 1 : 0 };
  return resultSets([monitor], sessions, requests, tasks, transactions);
}
