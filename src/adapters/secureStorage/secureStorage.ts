/** Encrypted storage for small secrets. A `key` may contain letters, digits, ".", "-" and "_". */
export interface SecureStorage {
  /** Resolves to null if the value is missing or cannot be decrypted; never rejects. */
  getItem(key: string): Promise<string | null>;
  /** Rejects if `value` was not stored. */
  setItem(key: string, value: string): Promise<void>;
  /** Rejects if the value may still be stored. */
  removeItem(key: string): Promise<void>;
}
