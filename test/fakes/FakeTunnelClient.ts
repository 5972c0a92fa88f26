import { atStage, StagedError } from '@core/ports/errors';
import type { Address } from '@core/ports/network';
import { connectCancelled, linkLost, reachFailed } from '@core/ports/networkErrors';
import type { TunnelClient, TunnelHop, TunnelOptions } from '@core/ports/tunnelClient';
import type { FakeBastion } from './FakeBastion';

/** How long a slow bastion takes to be reached. */
export const SLOW_REACH_MS = 10_000;
const FIRST_LOCAL_PORT = 50_000;

/** Goes through a tunnel's stages as its `FakeBastion` says, and carries nothing. */
export class FakeTunnelClient implements TunnelClient {
  hops: TunnelHop[] = [];
  readonly targets: Address[] = [];
  isOpen = false;
  /** It still looks open but never answers again, as after a change of network. */
  isSilenced = false;
  private hasEnded = false;
  private announceEnd: (failure?: StagedError) => void = () => undefined;
  readonly ended = new Promise<StagedError | undefined>((resolve) => {
    this.announceEnd = resolve;
  });

  constructor(private readonly bastion: FakeBastion) {}

  async open({ hops }: TunnelOptions) {
    this.hops = hops;
    this.bastion.tunnels.push(this);
    for (const hop of hops) await this.signIn(hop);
    this.isOpen = !this.hasEnded;
  }

  async localPort(target: Address) {
    if (!this.isOpen || this.isSilenced) throw atStage('forward', linkLost());
    return FIRST_LOCAL_PORT + this.targets.push(target);
  }

  async checkAlive(timeoutMs: number) {
    if (this.isSilenced) {
      await pass(timeoutMs);
      this.loseLink();
    }
    return this.isOpen;
  }

  close() {
    this.end();
  }

  loseLink() {
    this.end(atStage('forward', linkLost()));
  }

  private end(failure?: StagedError) {
    this.isOpen = false;
    this.hasEnded = true;
    this.announceEnd(failure);
  }

  private async signIn(hop: TunnelHop) {
    const { state, hostKey, banner, challenge, verdictAfterMs, signIns } = this.bastion;
    hop.onStage?.('reach');
    if (state === 'unreachable') throw atStage('reach', reachFailed('unreachable', hop));
    if (state === 'slow') await pass(SLOW_REACH_MS);

    hop.onStage?.('hostKey');
    if (this.hasEnded || !(await hop.checkHostKey(hostKey))) throw atStage('hostKey', connectCancelled());

    hop.onStage?.('sshSignIn');
    signIns.push(`${hop.user}@${hop.host}`);
    if (banner) hop.onBanner?.(banner);
    await hop.signer?.sign(new Uint8Array(), hop.signer.algorithms[0]);
    if (state === 'refusing') throw new StagedError('sshSignIn', 'signInRefused', `${hop.host} refused ${hop.user}.`);
    if (challenge) await hop.answerChallenge(challenge);
    if (verdictAfterMs) await pass(verdictAfterMs);
  }
}

function pass(milliseconds: number) {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}
