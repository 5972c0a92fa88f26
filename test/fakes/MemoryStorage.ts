import type { KeyValueStore } from '@core/ports/keyValueStore';

export class MemoryStorage implements KeyValueStore {
  readonly items = new Map<string, string>();
  isFull = false;

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.items.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}
