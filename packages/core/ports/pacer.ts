const BUSY_LIMIT_MS = 16;

/** Lets touches and timers run during long work that never has to wait, such as reading from a fast server. */
export class Pacer {
  private nextTurn?: Promise<void>;
  private busySince = 0;

  /** Waits only if the event loop has not come round by itself for about a frame. */
  async pause(): Promise<void> {
    if (this.nextTurn && Date.now() - this.busySince >= BUSY_LIMIT_MS) await this.nextTurn;
    if (this.nextTurn) return;
    this.busySince = Date.now();
    this.nextTurn = new Promise((resolve) => {
      setTimeout(() => {
        this.nextTurn = undefined;
        resolve();
      });
    });
  }
}
