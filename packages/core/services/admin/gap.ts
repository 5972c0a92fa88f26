/** A right or a feature whose lack leaves something out of a screen, which then says so. */
export type Gap =
  | 'noViewServerState'
  | 'noViewServerPerformanceState'
  | 'noViewDatabaseState'
  | 'noSessionDetails'
  | 'noSessionDetailsOnAzure'
  | 'noAgentOnAzure'
  | 'noAgentOnExpress'
  | 'noMsdbAccess'
  | 'onlyOwnJobs'
  | 'noLoginsOnAzure'
  | 'noViewAnyDefinition'
  | 'noViewDefinition';
