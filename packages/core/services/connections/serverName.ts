interface ServerName {
  host: string;
  port?: number;
  instance?: string;
}

/** `[tcp:]host[\instance][,port]`, as SSMS and connection strings write it. */
const SQL_SERVER_FORM = /^(?:tcp:)?([^\\,]+)(?:\\([^\\,;]+))?(?:,\s*(\d+))?;?$/i;
/** `host:port` or `[IPv6]:port`, as URLs write it. */
const URL_FORM = /^([^:]+|\[.+\]):(\d+)$/;
/** `[ssh ][user@]host[:port]`, as a terminal or an `ssh://` address writes it. */
const SSH_FORM = /^(?:ssh(?: +|:\/\/))?(?:([^\s:]+)@)?(?:([^\s:@]+)|\[(.+)\])(?::(\d+))?$/i;

/**
 * Takes a server name apart. When it names a port or an instance, the result has both keys, so that spreading it
 * clears the other one. A port wins over an instance, as it does in Microsoft's clients.
 */
export function splitServerName(text: string): ServerName {
  const parts = SQL_SERVER_FORM.exec(text.trim().replace(URL_FORM, '$1,$2'));
  if (!parts) return { host: text };
  const [, name, instance, port] = parts;
  const host = name.trim().replace(/^\[(.+)\]$/, '$1');
  if (port) return { host, port: Number(port), instance: undefined };
  if (instance) return { host, port: undefined, instance: instance.trim() };
  return { host };
}

/** Moves a user or a port that was pasted with an SSH server's host into its own field. */
export function splitSshHost<Hop extends { host: string; port: number; user: string }>(hop: Hop): Hop {
  const parts = SSH_FORM.exec(hop.host.trim());
  if (!parts) return hop;
  const [, user = hop.user, name, ipv6, port = hop.port] = parts;
  return { ...hop, host: name ?? ipv6, port: Number(port), user };
}

export function formatServerName({ host, port, instance }: ServerName): string {
  if (instance) return `${host}\\${instance}`;
  return port ? `${host},${port}` : host;
}
