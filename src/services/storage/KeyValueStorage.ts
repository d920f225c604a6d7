export interface KeyValueStorage {
  listKeys(): Promise<string[]>;
  readItem(key: string): Promise<string | null>;
  writeItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
