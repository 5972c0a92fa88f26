import { bastionLogin } from '@dev/logins';
import { LOOPBACK } from '@dev/network/listenOnLoopback';
import { hopTo } from '@test/support/ssh/hops';
import { newSigner } from '@test/support/ssh/signers';
import { setUpTunnels } from '@test/support/ssh/tunnels';
import { type DemoBastion, startDemoBastion } from '.';
import { DEMO_FINGERPRINT } from './hostKey';

const { create } = setUpTunnels();

let bastion: DemoBastion;
beforeEach(async () => {
  bastion = await startDemoBastion({ routes: [] });
});
afterEach(() => bastion.close());

function signInWith(signer) {
  const address = { host: LOOPBACK, port: bastion.port };
  const hop = hopTo({ ...bastionLogin, address, hostKeys: [{ fingerprint: DEMO_FINGERPRINT }] }, { signer });
  return create().open({ hops: [hop] });
}

it('lets in a key that it has never seen', async () => {
  await signInWith(newSigner());

  expect(bastion.signIns).toEqual([bastionLogin.user]);
});

it('refuses a key that another key signed for', async () => {
  const signer = { ...newSigner(), publicKey: newSigner().publicKey };

  await expect(signInWith(signer)).rejects.toMatchObject({ code: 'signInRefused' });
});
