import { toSafeFileName } from './text/safeFileName';

// Every path is relative to the document directory, which iOS may move when the app is updated.

/** Emptied at start-up. */
export const TEMP_DIRECTORY = 'tmp';

export function getTempPath(name: string): string {
  return `${TEMP_DIRECTORY}/${name}`;
}

/** Every file in it is named `<takeId>.<suffix>`, and is deleted together with that take. */
export function getClipsDirectory(projectId: string): string {
  return `${projectId}/clips`;
}

export function getMasterPath(projectId: string, takeId: string): string {
  return `${getClipsDirectory(projectId)}/${takeId}.wav`;
}

export function getSidecarPath(projectId: string, takeId: string): string {
  return `${getClipsDirectory(projectId)}/${takeId}.json`;
}

/** `renderKey` comes from `getRenderKey`, so an edited take never reuses an outdated MP3. */
export function getMp3Path(projectId: string, renderKey: string): string {
  return `${getClipsDirectory(projectId)}/${renderKey}.mp3`;
}

export function getMediaDirectory(projectId: string): string {
  return `${projectId}/media`;
}

export function getBookDirectory(projectId: string): string {
  return `${projectId}/book`;
}

/** Where a build writes until it is complete. Removed at start-up. */
export function getPartialBookDirectory(projectId: string): string {
  return `${projectId}/book-partial`;
}

export function getDaisyDirectory(bookDirectory: string): string {
  return `${bookDirectory}/daisy`;
}

/** The zip is named after the title, so that it can be shared without a copy. */
export function getDaisyZipPath(bookDirectory: string, plainTitle: string): string {
  return `${bookDirectory}/${toSafeFileName(plainTitle)}.zip`;
}

export function getBuildManifestPath(bookDirectory: string): string {
  return `${bookDirectory}/build.json`;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** The extension with its leading dot. */
export function getExtension(path: string): string {
  return path.slice(path.lastIndexOf('.'));
}
