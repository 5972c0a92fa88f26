import { createTestPorts } from '@test/support/testPorts';
import { HostKeyService } from './HostKeyService';

const server = { host: 'bastion.example.test', port: 22, via: { host: 'gate.example.test', port: 22 } };
const keyA = { type: 'ssh-ed25519', fingerprint: 'SHA256:aaa' };
const keyB = { type: 'ssh-ed25519', fingerprint: 'SHA256:bbb' };
const agree = async () => true;

async function setUpWithKeyA() {
  const ports = createTestPorts();
  const hostKeys = new HostKeyService(ports);
  await hostKeys.verify(server, keyA, agree);
  const fingerprints = async () => (await hostKeys.list()).records.map(({ fingerprint }) => fingerprint);
  return { ports, hostKeys, fingerprints, ask: jest.fn(agree) };
}

it('accepts a trusted key unasked after a restart', async () => {
  const { ports, ask } = await setUpWithKeyA();

  await new HostKeyService(ports).verify(server, keyA, ask);

  expect(ask).not.toHaveBeenCalled();
});

it('gives the type of the trusted key, to ask the server for first', async () => {
  const { hostKeys } = await setUpWithKeyA();

  expect(await hostKeys.trustedKeyTypes(server)).toEqual(['ssh-ed25519']);
});

it.each([
  ['another port', { ...server, port: 2222 }],
  ['the same name behind another jump host', { ...server, via: { host: 'door.example.test', port: 22 } }],
  ['the same name reached directly', { ...server, via: undefined }],
])('takes %s for a first contact', async (_, other) => {
  const { hostKeys, ask } = await setUpWithKeyA();

  await hostKeys.verify(other, keyA, ask);

  expect(ask).toHaveBeenCalledWith({ server: other, offered: keyA, hasChanged: false });
});

it.each([
  ['another key', server, keyB],
  ['a key of a new type', server, { ...keyB, type: 'ssh-rsa' }],
  ['another key under another spelling', { ...server, host: 'Bastion.Example.Test.' }, keyB],
])('takes %s for a changed key, and names both fingerprints', async (_, same, offered) => {
  const { hostKeys } = await setUpWithKeyA();

  await expect(hostKeys.verify(same, offered)).rejects.toMatchObject({
    code: 'hostKeyChanged',
    hint: expect.stringMatching(/SHA256:aaa.*SHA256:bbb/s),
  });
});

it.each([
  ['the user declines', async () => false, 'cancelled'],
  ['nobody can be asked', undefined, 'needsUser'],
])('trusts no new host when %s', async (_, ask, code) => {
  const { hostKeys, fingerprints } = await setUpWithKeyA();

  await expect(hostKeys.verify({ host: 'new', port: 22 }, keyB, ask)).rejects.toMatchObject({ code });

  expect(await fingerprints()).toEqual([keyA.fingerprint]);
});

it('replaces the one entry that changed', async () => {
  const { hostKeys, fingerprints } = await setUpWithKeyA();
  await hostKeys.verify({ host: 'twin.example.test', port: 22 }, keyA, agree);

  await hostKeys.verify(server, keyB, agree);

  expect(await fingerprints()).toEqual([keyB.fingerprint, keyA.fingerprint]);
});

it('does not take a record that it cannot read for a first contact', async () => {
  const { hostKeys, ports } = await setUpWithKeyA();
  for (const key of ports.storage.items.keys()) ports.storage.items.set(key, '{');

  await expect(hostKeys.verify(server, keyB)).rejects.toMatchObject({ code: 'hostKeyChanged' });
});

it('does not let an answer to a first contact replace a key that was trusted meanwhile', async () => {
  const hostKeys = new HostKeyService(createTestPorts());
  async function trustOnlyFirstContact({ hasChanged }) {
    await hostKeys.verify(server, keyA, agree);
    return !hasChanged;
  }

  await expect(hostKeys.verify(server, keyB, trustOnlyFirstContact)).rejects.toMatchObject({ code: 'hostKeyChanged' });
});
