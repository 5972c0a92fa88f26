import { randomBytes } from 'node:crypto';
import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { hopByPassword, hopTo } from '@test/support/ssh/hops';
import { newSigner, publicLineOf } from '@test/support/ssh/signers';
import { setUpTunnels } from '@test/support/ssh/tunnels';
import { startDropbear } from './support/dropbear';

const { create, open, carries, serveEcho } = setUpTunnels();
const signer = newSigner();

let dropbear: Awaited<ReturnType<typeof startDropbear>>;
afterEach(() => dropbear.stop());

async function start(...options: string[]) {
  dropbear = await startDropbear(options, [publicLineOf(signer)]);
  return dropbear;
}

describe('a tunnel to Dropbear', () => {
  it('signs in by key at the first try', async () => {
    expect(await carries(await open(hopTo(await start('-T', '1'), { signer })))).toBe(true);
  });

  it('signs in by password at the first try', async () => {
    expect(await carries(await open(hopByPassword(await start('-T', '1'))))).toBe(true);
  });

  it('signs in by key and password when both are demanded', async () => {
    expect(await carries(await open(hopByPassword(await start('-t'), { signer })))).toBe(true);
  });

  it('reports a wrong password as refused, also when it was the last try', async () => {
    const hop = hopTo(await start('-T', '1'), { password: 'wrong' });
    await expect(open(hop)).rejects.toMatchObject({ code: 'signInRefused' });
  });

  it('reports that forwarding is not allowed', async () => {
    const tunnel = await open(hopTo(await start('-j'), { signer }));
    await expect(tunnel.localPort(await serveEcho())).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('carries 10 MB through its small window, across renewed keys', async () => {
    const tunnel = create(nodeCrypto, 1_000_000);
    await tunnel.open({ hops: [hopTo(await start(), { signer })] });
    expect(await carries(tunnel, randomBytes(10_000_000))).toBe(true);
  });
});
