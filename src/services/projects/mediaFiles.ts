import { removePaths } from './takeFiles';
import { eraseVideoMetadata } from './videoMetadata';
import { CodedError } from '../../lib/errors';
import { getExtension, getMediaDirectory } from '../../lib/paths';
import { getAllowedMediaKinds, listMediaPaths, type MediaPaths } from '../../lib/project/media';
import type { Draft, MediaItem } from '../../types/project';
import type { DeviceServices } from '../device';
import type { FileStore } from '../device/storage';
import { explainWriteError } from '../storage/freeSpace';

/** Lets the user pick an image or video and stores it with the draft's project. Null on cancel. */
export async function pickMediaItem(
  { mediaPicker, files, crypto }: Pick<DeviceServices, 'mediaPicker' | 'files' | 'crypto'>,
  { projectId, media }: Pick<Draft, 'projectId' | 'media'>,
): Promise<MediaItem | null> {
  const allowedKinds = getAllowedMediaKinds(media);
  if (allowedKinds.length === 0) throw new CodedError('media_limit');
  try {
    const result = await mediaPicker.pickMedia(allowedKinds);
    if (result.status === 'denied') throw new CodedError('photo_access_denied');
    if (result.status !== 'picked') return null;

    const { path, posterPath: pickedPosterPath, ...properties } = result.media;
    if (!allowedKinds.includes(properties.kind)) throw new CodedError('media_limit');
    const id = crypto.createUuid();
    const basePath = `${getMediaDirectory(projectId)}/${id}`;
    const localPath = basePath + getExtension(path);
    const posterPath = `${basePath}-poster.jpg`;
    if (properties.kind === 'video') await eraseVideoMetadata(files, path);
    await files.movePath(path, localPath);
    if (pickedPosterPath) await files.movePath(pickedPosterPath, posterPath);
    return {
      ...properties,
      id,
      projectId,
      localPath,
      posterPath: pickedPosterPath ? posterPath : null,
      paragraphIndex: 1,
      order: Math.max(-1, ...media.map((item) => item.order)) + 1,
      description: '',
    };
  } catch (error) {
    throw await explainWriteError(files, error, 'media_unreadable');
  }
}

export async function isMediaFileMissing(files: FileStore, item: MediaPaths): Promise<boolean> {
  const sizes = await Promise.all(listMediaPaths(item).map((path) => files.getSize(path)));
  return sizes.includes(null);
}

export async function removeUnlistedMediaFiles(
  files: FileStore,
  projectId: string,
  media: readonly MediaItem[],
): Promise<void> {
  const directory = getMediaDirectory(projectId);
  const listedPaths = media.flatMap(listMediaPaths);
  const paths = (await files.listDirectory(directory)).map(({ name }) => `${directory}/${name}`);
  await removePaths(
    files,
    paths.filter((path) => !listedPaths.includes(path)),
  );
}
