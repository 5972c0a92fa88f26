export const PREVIEW_PORT = 8081;
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;

/** Fixed, so that connections saved in the preview still work after a restart. */
export const DEFAULT_PORTS = { relay: 8082, sql: 14333, ssh: 2222 };

/** The demo SQL server as the demo bastion knows it. No other machine can resolve the name. */
export const BEHIND_BASTION = { host: 'db.shop.test', port: 1433 };

export type DevPorts = typeof DEFAULT_PORTS;

/** The preview's address, for servers on other ports than the usual ones. */
export function previewUrl(ports: DevPorts) {
  const query = new URLSearchParams(Object.entries(ports).map(([name, port]) => [name, String(port)]));
  return `${PREVIEW_ORIGIN}/?${query}`;
}
