import { bastion, draftConnection } from '@test/support/saveConnection';
import { checkSettings, storedConnectionSchema } from './connection';

const check = (settings) => checkSettings(draftConnection(settings).settings);

const DYNAMIC_PORT = 'Dynamic port not supported over tunnel; enter a fixed port';

it.each([
  [{ host: '  ' }, 'Enter the host.'],
  [{ host: 'Server=db01;Password=tulip' }, 'Enter only the host’s name or IP address.'],
  [{ host: 'mssql://db01' }, 'Enter only the host’s name or IP address.'],
  [{ host: 'db01,many' }, 'Enter only the host’s name or IP address.'],
  [{ host: 'db01,70000' }, 'Enter a port from 1 to 65535.'],
  [{ port: 0 }, 'Enter a port from 1 to 65535.'],
  [{ port: 65_536 }, 'Enter a port from 1 to 65535.'],
  [{ port: Number.NaN }, 'Enter a port from 1 to 65535.'],
  [{ port: 1433, instance: 'LEDGER' }, 'Enter a port or an instance name, not both.'],
  [{ user: '' }, 'Enter the user.'],
  [{ database: 'd'.repeat(129) }, 'Use at most 128 characters.'],
  [{ timeoutSec: 4 }, 'Enter a timeout from 5 to 120 seconds.'],
  [{ timeoutSec: 121 }, 'Enter a timeout from 5 to 120 seconds.'],
  [{ instance: 'LEDGER', ssh: bastion }, DYNAMIC_PORT],
  [{ host: 'db01\\LEDGER', port: 1433, ssh: bastion }, DYNAMIC_PORT],
  [{ ssh: { ...bastion, method: 'keyFile' } }, 'Choose an SSH key.'],
  [{ ssh: { ...bastion, host: '' } }, 'Enter the host.'],
  [{ ssh: { ...bastion, jump: { ...bastion, port: 0 } } }, 'Enter a port from 1 to 65535.'],
])('refuses %j', (settings, message) => {
  expect(() => check(settings)).toThrow(expect.objectContaining({ stage: 'validate', message }));
});

it.each([{ port: 1 }, { port: 65_535 }, { timeoutSec: 5 }, { timeoutSec: 120 }, { instance: 'LEDGER' }])(
  'accepts %j',
  (settings) => {
    expect(check(settings)).toMatchObject(settings);
  },
);

it.each([
  ['db01\\LEDGER', 'db01', undefined, 'LEDGER'],
  ['tcp:db01,14330', 'db01', 14_330, undefined],
  ['db01\\LEDGER,14330', 'db01', 14_330, undefined],
  [' TCP:sales.example.test, 1444; ', 'sales.example.test', 1444, undefined],
  ['db01:14330', 'db01', 14_330, undefined],
  ['[fd00::7]:14330', 'fd00::7', 14_330, undefined],
  ['fd00::7,14330', 'fd00::7', 14_330, undefined],
  ['fd00::7', 'fd00::7', 1433, undefined],
  ['tcp:db01', 'db01', 1433, undefined],
])('takes the server name %s apart', (text, ...expected) => {
  const { host, port, instance } = check({ host: text, port: 1433 });

  expect([host, port, instance]).toEqual(expected);
});

it.each(['tcp:db01,14330', 'db01\\LEDGER,14330'])('allows %s with a tunnel', (host) => {
  expect(check({ host, ssh: bastion })).toMatchObject({ host: 'db01', port: 14_330, ssh: bastion });
});

it('names a connection after its host when it has no name', () => {
  expect(check({ name: ' ', host: 'tcp:db01,14330' }).name).toBe('db01');
});

it('reads a connection in the first stored format whole', () => {
  const jump = { host: 'gate', port: 2222, user: 'gate', method: 'password' };
  const stored = {
    id: '5d0c1c52-7f0e-4c0b-9d55-0d4f3f6f2a11',
    name: 'Ledger',
    host: 'db01',
    port: 14_330,
    database: 'books',
    user: 'clerk',
    encrypt: true,
    trustCert: false,
    timeoutSec: 15,
    colorTag: 'red',
    keychainScope: 'local',
    secretAccess: 'whenUnlocked',
    ssh: { host: 'bastion', port: 22, user: 'ops', method: 'keyFile', keyRef: 'key-1', jump },
    createdAt: '2026-02-01T08:00:00.000Z',
  };

  expect(storedConnectionSchema.parse(stored)).toEqual(stored);
});

it.each([
  ['gate:2222', { host: 'gate', port: 2222, user: 'ops' }],
  ['ssh ana@corp.test@gate', { host: 'gate', port: 22, user: 'ana@corp.test' }],
  ['ssh://ana@[2001:db8::7]:2222', { host: '2001:db8::7', port: 2222, user: 'ana' }],
  ['2001:db8::7', { host: '2001:db8::7', port: 22, user: 'ops' }],
])('takes the SSH host %s apart', (host, parts) => {
  expect(check({ ssh: { ...bastion, host, jump: { ...bastion, host } } }).ssh).toMatchObject({ ...parts, jump: parts });
});
