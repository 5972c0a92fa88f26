import { connect } from 'node:net';
import type { Address } from '@core/ports/network';
import { LOOPBACK } from '@dev/network/listenOnLoopback';
import type { Connection } from 'ssh2';

/** An address that a client may ask for, and the port on loopback that stands for it. */
export interface Route extends Address {
  localPort: number;
}

export function forwardAlong(routes: Route[], client: Connection): void {
  // With no listener, ssh2 answers "administratively prohibited", as `AllowTcpForwarding no` does.
  if (routes.length === 0) return;

  client.on('tcpip', (accept, reject, { destIP, destPort }) => {
    const route = routes.find(({ host, port }) => host === destIP && port === destPort);
    if (!route) return reject();

    const target = connect({ host: LOOPBACK, port: route.localPort, noDelay: true });
    const closeTarget = () => target.destroy();
    client.once('close', closeTarget);
    target.once('close', () => client.off('close', closeTarget));
    target.once('error', reject);
    target.once('connect', () => {
      const channel = accept();
      target.off('error', reject).on('error', () => channel.close());
      channel.once('close', closeTarget);
      channel.pipe(target).pipe(channel);
    });
  });
}
