import { createMemoryStorage } from './memoryStorage';

/**
 * A memory storage on values that fails every write after allowedWriteCount, as a killed app would.
 * As on iOS, multiSet and multiRemove write one key at a time.
 */
export function createInterruptibleStorage(values, allowedWriteCount) {
  const storage = createMemoryStorage(values);
  let writeCount = 0;

  function countWrite() {
    writeCount++;
    if (writeCount > allowedWriteCount) throw new Error(`storage is interrupted at writeCount=${writeCount}`);
  }

  async function setItem(key, value) {
    countWrite();
    await storage.setItem(key, value);
  }

  async function removeItem(key) {
    countWrite();
    await storage.removeItem(key);
  }

  return {
    ...storage,
    setItem,
    removeItem,
    async multiSet(entries) {
      for (const [key, value] of entries) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
    isInterrupted: () => writeCount > allowedWriteCount,
  };
}
