import { Directory, File, Paths } from 'expo-file-system';

/**
 * The URI of a `FileStore` path. `Paths.join` leaves `[`, `]` and `|` unescaped, and Android's
 * `java.net.URI` rejects them, so each segment is percent-encoded here.
 */
export function toDocumentUri(path: string): string {
  return Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
}

export function getExistingFile(path: string): File {
  const file = new File(toDocumentUri(path));
  if (!file.exists) throw new Error(`File "${path}" does not exist`);
  return file;
}

/** The file or directory at `path`, or null. */
export function findEntry(path: string): File | Directory | null {
  const uri = toDocumentUri(path);
  const directory = new Directory(uri);
  if (directory.exists) return directory;
  const file = new File(uri);
  return file.exists ? file : null;
}

/** Deletes whatever is at `path`, and creates its parent directories. */
export function prepareTarget(path: string): void {
  findEntry(path)?.delete();
  const parentPath = path.slice(0, path.lastIndexOf('/') + 1);
  new Directory(toDocumentUri(parentPath)).create({ intermediates: true, idempotent: true });
}

/** Moves a file that a library wrote to the cache directory into the `FileStore`. */
export async function importCacheFile(cacheUri: string, path: string): Promise<void> {
  prepareTarget(path);
  await new File(cacheUri).move(new File(toDocumentUri(path)));
}
