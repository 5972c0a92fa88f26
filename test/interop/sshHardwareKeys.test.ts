import { createServices, type Services } from '@core/services/createServices';
import { authorizedKeysLine } from '@core/services/sshKeys/sshKey';
import { createAgreeablePrompts } from '@test/support/agreeablePrompts';
import { setUpDemoServer } from '@test/support/demoServer';
import { keyFiles, passphrase } from '@test/support/sampleKeys';
import { rowsOf } from '@test/support/tds/events';
import { setUpKeyTools } from './support/keyTools';
import { setUpSshd } from './support/sshd';

const demo = setUpDemoServer();
const startSshd = setUpSshd();
const { run, importKey, signsIn } = setUpKeyTools();

describe.each([
  ['a secure-chip key', 'ECDSA', ({ sshKeys }: Services) => sshKeys.generateInChip('Mine')],
  ['an enrolled security key', 'ECDSA-SK', ({ sshKeys }: Services) => sshKeys.enrol('Mine')],
])('%s', (_, typeName, makeKey) => {
  async function setUp({ isAuthorized = true } = {}) {
    const services = createServices(demo.createPorts());
    services.links.promptWith(createAgreeablePrompts());
    const key = await makeKey(services);
    const authorized = isAuthorized ? key : await makeKey(services);
    const sshd = await startSshd({ authorizedKeys: [authorizedKeysLine(authorized)] });
    const { id } = await demo.saveConnection(services, {
      ssh: { ...sshd.address, user: sshd.user, method: key.kind, keyRef: key.id },
    });
    return { key, connect: () => services.links.open(id) };
  }

  it('carries a query through OpenSSH', async () => {
    const { connect } = await setUp();

    expect(await rowsOf(await connect(), 'SELECT 1')).toEqual([['1']]);
  });

  it('is refused where only another key of the same hardware is authorized', async () => {
    const { connect } = await setUp({ isAuthorized: false });

    await expect(connect()).rejects.toMatchObject({ stage: 'sshSignIn', code: 'signInRefused' });
  });

  it('has the type and fingerprint that ssh-keygen finds in its line', async () => {
    const { key } = await setUp();

    expect(run('ssh-keygen -lf -', authorizedKeysLine(key))).toBe(`256 ${key.fingerprint} Mine (${typeName})\n`);
  });
});

it.each([
  ['no passphrase', undefined],
  ['a passphrase', passphrase],
])('signs in with an id_ecdsa_sk file that ssh-keygen saved with %s', async (_, typed) => {
  run('cat > key', (await keyFiles.enrol()).plainFile);
  const line = run('ssh-keygen -yf key').trim();
  run(`ssh-keygen -p -a 1 -f key -N "${typed ? '$(cat secret)' : ''}"`);

  expect(await signsIn(await importKey(typed), line)).toBe(true);
});
