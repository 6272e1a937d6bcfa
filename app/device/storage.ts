/** Small text values. Android holds 6 MB in all and can't read back a value over about 2 MB. */
export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  /** In the order of `keys`. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  /** Rejects when storage is full. */
  set(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** The keychain. A key holds only letters, digits, ".", "-" and "_". */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
