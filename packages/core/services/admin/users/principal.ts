import type { Gap } from '../gap';

/** A login belongs to the server, and a user to the database. */
export type Scope = 'server' | 'database';

export type PrincipalName = { scope: Scope; name: string };

export interface Principal extends PrincipalName {
  /** The catalog's word, such as `WINDOWS_GROUP`. */
  type: string;
  isDisabled: boolean;
}

export interface PrincipalList {
  principals: Principal[];
  gap?: Gap;
}

export interface Permission {
  /** Such as `SELECT`. */
  name: string;
  /** `revoked` marks a column that is left out of a permission on its table. */
  state: 'granted' | 'denied' | 'revoked';
  mayGrant: boolean;
  /** What it applies to, much as GRANT names it. Missing for the whole server or database. */
  securable?: string;
  /** The role that holds it, unless the principal does itself. */
  role?: string;
}

export interface Privileges {
  /** A role is inherited where the principal is in it only through another role. */
  roles: { name: string; isInherited: boolean }[];
  permissions: Permission[];
  gap?: Gap;
}
