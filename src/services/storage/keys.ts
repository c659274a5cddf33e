export const SETTINGS_KEY = 'settings';
export const ORDER_KEY = 'order';

/** A `tombstone` marks a project whose deletion, or whose import, has not finished. */
export type KeyPrefix = 'project' | 'clips' | 'media' | 'draft' | 'tombstone';

export function getKey(prefix: KeyPrefix, projectId: string): string {
  return `${prefix}:${projectId}`;
}

/** The project IDs of the head rows among `keys`. */
export function listProjectIds(keys: readonly string[], prefix: KeyPrefix): string[] {
  return keys
    .filter((key) => key.startsWith(`${prefix}:`))
    .map((key) => key.slice(prefix.length + 1))
    .filter((id) => /^[\w-]+$/.test(id));
}
