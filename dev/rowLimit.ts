const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Android stores an oversized AsyncStorage row without an error and then fails to read it. */
export function assertRowIsReadable(key: string, value: string | null): void {
  if (value === null || value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_ROW_BYTES) return;
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_ROW_BYTES) {
    throw new Error(`Row "${key}" has ${byteCount} bytes; the limit is ${MAX_ROW_BYTES}`);
  }
}
