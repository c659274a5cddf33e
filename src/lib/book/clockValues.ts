/** `5.448s` */
export function formatSeconds(ms: number): string {
  return `${(ms / 1000).toFixed(3)}s`;
}

/** `00:01:05.448`. Hours do not wrap at 24. */
export function formatClockValue(ms: number): string {
  const hours = String(Math.floor(ms / 3_600_000)).padStart(2, '0');
  const minutes = String(Math.floor(ms / 60_000) % 60).padStart(2, '0');
  const seconds = ((ms % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${hours}:${minutes}:${seconds}`;
}

/** `00:01:05` */
export function formatRoundedClockValue(ms: number): string {
  return formatClockValue(Math.round(ms / 1000) * 1000).replace('.000', '');
}
