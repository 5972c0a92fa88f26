import { DEFAULT_PORTS, type DevPorts } from '../addresses';

const overrides = [...new URLSearchParams(window.location.search)].map(([name, port]) => [name, Number(port)]);

/** Where this page finds the dev servers. A browser test starts its own and names their ports in the address. */
export const devPorts: DevPorts = { ...DEFAULT_PORTS, ...Object.fromEntries(overrides) };
