import { Platform } from 'react-native';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export const rows = new Map<string, string>();
let pendingRead: { keys: string[]; result: Promise<void> } | null = null;

async function runPendingRead() {
  await new Promise((resolve) => setImmediate(resolve));
  const { keys } = pendingRead;
  pendingRead = null;
  const hasOversizedRow = keys.some(
    (key) => Buffer.byteLength(rows.get(key) ?? '') > CURSOR_WINDOW_BYTES,
  );
  if (Platform.OS === 'android' && hasOversizedRow)
    throw new Error('Row too big to fit into CursorWindow');
}

export default {
  /** The reads of one tick become one native call, and share its failure. */
  async multiGet(keys: string[]) {
    pendingRead ??= { keys: [], result: runPendingRead() };
    pendingRead.keys.push(...keys);
    await pendingRead.result;
    return keys.map((key) => [key, rows.get(key) ?? null]);
  },
  setItem: async (key: string, value: string) => void rows.set(key, value),
  multiRemove: async (keys: string[]) => keys.forEach((key) => rows.delete(key)),
  getAllKeys: async () => [...rows.keys()],
};
