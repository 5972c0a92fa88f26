import { untilAborted } from '@core/ports/abort';
import { type NfcReader, type Transceive, tapCancelled } from '@core/ports/nfcReader';
import { SoftwareU2fToken } from './SoftwareU2fToken';

/** A reader to which `token` is held as soon as `waitForTap` resolves. */
export class SoftwareNfcReader implements NfcReader {
  token = new SoftwareU2fToken('the usual token');

  constructor(public waitForTap: () => Promise<void> = async () => undefined) {}

  async withCard<Result>(exchange: (transceive: Transceive) => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    await untilAborted(this.waitForTap(), signal, tapCancelled);
    try {
      return await exchange(async (command) => this.token.answer(command));
    } finally {
      this.token.leaveField();
    }
  }
}
