/** Decimal units, as the phones' own storage settings show them. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
