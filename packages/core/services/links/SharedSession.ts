import { untilAborted } from '@core/ports/abort';
import { stoppedWaiting } from './linkErrors';
import type { Session } from './Session';

interface Opening {
  session: Promise<Session>;
  controller: AbortController;
  waiters: number;
}

type Open = (signal: AbortSignal) => Promise<Session>;

/** One session for many callers. They share its login too, which is given up only when all of them have cancelled. */
export class SharedSession {
  private session?: Session;
  private opening?: Opening;

  async get(open: Open, signal?: AbortSignal): Promise<Session> {
    const known = this.session;
    if (known && (await untilAborted(known.isAlive(), signal, stoppedWaiting))) return known;

    this.opening ??= this.startOpening(open);
    const opening = this.opening;
    opening.waiters += 1;
    try {
      return await untilAborted(opening.session, signal, stoppedWaiting);
    } finally {
      opening.waiters -= 1;
      if (opening.waiters === 0) {
        this.opening = undefined;
        opening.controller.abort();
      }
    }
  }

  private startOpening(open: Open): Opening {
    const controller = new AbortController();
    const session = open(controller.signal).then((opened) => {
      this.session = opened;
      return opened;
    });
    return { session, controller, waiters: 0 };
  }
}
