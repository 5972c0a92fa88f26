/** A timeout whose clock can be held, as while the user answers a question. */
export class PausableTimer {
  private handle?: ReturnType<typeof setTimeout>;
  private resumedAt = 0;
  private holds = 0;
  private isCancelled = false;

  constructor(
    private remainingMs: number,
    private readonly onExpiry: () => void,
    private readonly now: () => Date,
  ) {
    this.resume();
  }

  async pauseDuring<Result>(task: () => Promise<Result>): Promise<Result> {
    this.holds += 1;
    if (this.holds === 1) this.pause();
    try {
      return await task();
    } finally {
      this.holds -= 1;
      if (this.holds === 0 && !this.isCancelled) this.resume();
    }
  }

  allowAtLeast(milliseconds: number): void {
    this.pauseDuring(async () => {
      this.remainingMs = Math.max(this.remainingMs, milliseconds);
    });
  }

  cancel(): void {
    this.isCancelled = true;
    clearTimeout(this.handle);
  }

  private pause(): void {
    clearTimeout(this.handle);
    this.remainingMs -= this.now().getTime() - this.resumedAt;
  }

  private resume(): void {
    this.resumedAt = this.now().getTime();
    this.handle = setTimeout(this.onExpiry, Math.max(0, this.remainingMs));
  }
}
