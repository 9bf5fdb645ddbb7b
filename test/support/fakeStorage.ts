import type { KeyValueStore } from '../../src/services/services';

const LONGEST_READ_BYTES = 1_000_000;

/** A store with a phone's faults: no write is atomic, a large value cannot be read back, and it can fill up. */
export class FakeStorage implements KeyValueStore {
  /** Characters that it holds before writes fail. */
  capacity = Infinity;
  charactersWritten = 0;
  /** Runs before each read, and before each single key is written or removed. It may wait or throw. */
  before: (operation: 'read' | 'write' | 'remove', key: string) => unknown = () => {};
  /** Runs after each single key is written or removed. It may throw. */
  after: (key: string) => void = () => {};

  constructor(readonly data = new Map<string, string>()) {}

  /** What a kill at this moment would leave. */
  copy = () => new FakeStorage(new Map(this.data));

  get size() {
    return [...this.data.values()].reduce((sum, value) => sum + value.length, 0);
  }

  async getAllKeys() {
    await this.before('read', '');
    return [...this.data.keys()];
  }

  async getItem(key: string) {
    await this.before('read', key);
    const value = this.data.get(key) ?? null;
    if (value && Buffer.byteLength(value) > LONGEST_READ_BYTES) throw new Error('Row too big');
    return value;
  }

  async setItem(key: string, value: string) {
    await this.before('write', key);
    // The native module rejects with an array of errors.
    if (this.capacity < Infinity && this.size + value.length > this.capacity) throw [new Error('Disk full')];
    this.data.set(key, value.toWellFormed());
    this.charactersWritten += value.length;
    this.after(key);
  }

  async multiSet(pairs: [string, string][]) {
    for (const [key, value] of pairs) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      await this.before('remove', key);
      this.data.delete(key);
      this.after(key);
    }
  }
}
