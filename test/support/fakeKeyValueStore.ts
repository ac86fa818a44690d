import type { KeyValueStore } from '@/services/system';

interface FakeKeyValueStore extends KeyValueStore {
  readonly items: Map<string, string>;
  /** While `isFailing` is true, setItem rejects and stores nothing. */
  setWriteFailure(isFailing: boolean): void;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const items = new Map<string, string>();
  let shouldFailWrites = false;

  return {
    items,
    setWriteFailure(isFailing) {
      shouldFailWrites = isFailing;
    },
    async getItem(key) {
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (shouldFailWrites) throw new Error(`write of key ${key} failed`);
      items.set(key, value);
    },
  };
}
