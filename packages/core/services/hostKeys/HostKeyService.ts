import { hasCode, StagedError } from '@core/ports/errors';
import type { Ports } from '@core/ports/ports';
import type { HostKey } from '@core/ports/tunnelClient';
import type { Watched } from '@core/ports/watched';
import { compareNames } from '@core/values/compareNames';
import { type HoldsUnreadable, type RecordList, RecordStore } from '../storage/RecordStore';
import {
  formatSshAddress,
  type HostKeyQuestion,
  hostIdOf,
  type SshHost,
  type TrustedHost,
  trustedHostSchema,
} from './trustedHost';

type AskToTrust = (question: HostKeyQuestion) => Promise<boolean | undefined>;

/** The one key that the user trusts for each SSH server. Only the user's own answer adds or replaces one. */
export class HostKeyService {
  readonly revision: Watched<number>;
  readonly unreadable: HoldsUnreadable;
  private readonly store: RecordStore<TrustedHost>;

  constructor(private readonly ports: Pick<Ports, 'storage' | 'now'>) {
    this.store = new RecordStore(ports.storage, { name: 'trustedHost', version: 1, schema: trustedHostSchema });
    this.revision = this.store.revision;
    this.unreadable = this.store;
  }

  /** Sorted by host. */
  async list(): Promise<RecordList<TrustedHost>> {
    const { records, unreadable } = await this.store.list();
    return { records: records.sort((first, second) => compareNames(first.host, second.host)), unreadable };
  }

  forget(id: string): Promise<void> {
    return this.store.remove(id);
  }

  async trustedKeyTypes(server: SshHost): Promise<string[]> {
    const { trusted } = await this.lookUp(server);
    return trusted ? [trusted.type] : [];
  }

  /** Resolves once the key is trusted, and fails otherwise. Leave `ask` out when nobody is there to answer. */
  async verify(server: SshHost, offered: HostKey, ask?: AskToTrust): Promise<void> {
    const { isKnown, trusted } = await this.lookUp(server);
    if (trusted?.fingerprint === offered.fingerprint) return;

    const question = { server, offered, hasChanged: isKnown, trusted };
    if (!(await ask?.(question))) {
      throw isKnown ? keyChanged(question) : notTrusted(question, ask ? 'cancelled' : 'needsUser');
    }

    // Another connection may have had a key trusted for this host while the question was open.
    const latest = await this.lookUp(server);
    if (latest.trusted?.fingerprint !== trusted?.fingerprint) return this.verify(server, offered, ask);
    await this.store.put({ ...server, ...offered, id: hostIdOf(server), trustedAt: this.ports.now().toISOString() });
  }

  private async lookUp(server: SshHost): Promise<{ isKnown: boolean; trusted?: TrustedHost }> {
    try {
      const trusted = await this.store.find(hostIdOf(server));
      return { isKnown: trusted !== undefined, trusted };
    } catch (error) {
      if (hasCode(error, 'damaged')) return { isKnown: true };
      throw error;
    }
  }
}

function keyChanged({ server, offered, trusted }: HostKeyQuestion): StagedError {
  const before = trusted ? `Trusted: ${trusted.fingerprint}\n` : '';
  return new StagedError('hostKey', 'hostKeyChanged', `The host key of ${formatSshAddress(server)} has changed.`, {
    hint: `Culvert did not sign in. Ask its administrator why it changed.\n${before}Now: ${offered.fingerprint}`,
  });
}

function notTrusted({ server, offered }: HostKeyQuestion, code: 'cancelled' | 'needsUser'): StagedError {
  return new StagedError('hostKey', code, `The host key of ${formatSshAddress(server)} is not trusted yet.`, {
    hint: `Connect and trust it once you know that this fingerprint is right: ${offered.fingerprint}`,
  });
}
