/** Gives a call that repeats the last one, while that is under way, the same result. So a double tap saves once. */
export class RepeatGuard<Result> {
  private last?: { input: string; result: Promise<Result> };

  async run(input: unknown, task: () => Promise<Result>): Promise<Result> {
    const json = JSON.stringify(input);
    if (this.last?.input === json) return this.last.result;
    const call = { input: json, result: task() };
    this.last = call;
    try {
      return await call.result;
    } finally {
      if (this.last === call) this.last = undefined;
    }
  }
}
