import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SshKeyService } from '@core/services/sshKeys/SshKeyService';
import type { SshKey } from '@core/services/sshKeys/sshKey';
import { passphrase } from '@test/support/sampleKeys';
import { hopTo } from '@test/support/ssh/hops';
import { setUpTunnels } from '@test/support/ssh/tunnels';
import { createTestPorts, type TestPorts } from '@test/support/testPorts';
import { setUpSshd } from './sshd';

/** Gives each test an empty key library, and a folder to make keys in whose file `secret` holds the passphrase. */
export function setUpKeyTools() {
  const startSshd = setUpSshd();
  const { open, carries } = setUpTunnels();
  let folder: string;
  let ports: TestPorts;

  const library = () => new SshKeyService(ports);

  const run = (command: string, input?: string) =>
    execSync(`umask 077; ${command}`, { cwd: folder, input, stdio: 'pipe', encoding: 'utf8' });

  beforeEach(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'culvert-keys-'));
    ports = createTestPorts();
    run('cat > secret', passphrase);
  });

  afterEach(() => rmSync(folder, { recursive: true }));

  /** Picks the file `key`, as a user would. */
  async function importKey(typed?: string): Promise<SshKey> {
    ports.files.offer('key', readFileSync(path.join(folder, 'key')));
    const { file } = await library().pickFile();
    expect(file.isEncrypted).toBe(typed !== undefined);
    return library().importText(file.text, { passphrase: typed, remember: true });
  }

  /** Whether the key opens a working tunnel through an sshd that has this one line in its authorized_keys. */
  async function signsIn(key: SshKey, authorizedKey: string, config: string[] = []): Promise<boolean> {
    const sshd = await startSshd({ authorizedKeys: [authorizedKey], config });
    return carries(await open(hopTo(sshd, { signer: await library().signer(key.id) })));
  }

  return { run, library, importKey, signsIn };
}
