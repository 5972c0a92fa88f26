export type Unsubscribe = () => void;

/** A value that changes over time. */
export interface Watched<Value> {
  current(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** A `Watched` value that its owner sets. */
export class WatchedValue<Value> implements Watched<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  current = (): Value => this.value;

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  set(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    for (const listener of [...this.listeners]) listener(value);
  }
}
