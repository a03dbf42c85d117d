/** A cache that lets go of whatever was used longest ago. */
export class Recent<Key, Value> {
  private readonly entries = new Map<Key, Promise<Value>>();

  constructor(
    private readonly capacity: number,
    private readonly release?: (value: Value) => unknown,
  ) {}

  /** A failure is not kept, so the next use tries again. */
  use(key: Key, make: () => Promise<Value>): Promise<Value> {
    let entry = this.entries.get(key);
    if (!entry) {
      const made = (entry = make());
      made.catch(() => this.entries.get(key) === made && this.entries.delete(key));
    }
    this.entries.delete(key);
    this.entries.set(key, entry);
    this.keep(this.capacity);
    return entry;
  }

  clear(): void {
    this.keep(0);
  }

  private keep(count: number): void {
    for (const [key, entry] of this.entries) {
      if (this.entries.size <= count) return;
      this.entries.delete(key);
      entry.then(this.release).catch(() => {});
    }
  }
}
