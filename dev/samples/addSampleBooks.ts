import { SAMPLE_BOOKS } from './sampleBooks';
import { drawSamplePicture, PICTURE_SIZE } from './samplePicture';
import { DEFAULT_SETTINGS } from '../../src/config/defaults';
import { getMediaDirectory } from '../../src/lib/paths';
import { createEmptyDraft } from '../../src/lib/project/draft';
import type { AppServices } from '../../src/services/appServices';
import type { FileStore } from '../../src/services/device/storage';
import type { MediaItem } from '../../src/types/project';

/** Adds the sample books that the library lacks. */
export async function addSampleBooks({ library, device }: AppServices): Promise<void> {
  await library.loadLibrary();
  for (const { pictureDescription, ...book } of SAMPLE_BOOKS.toReversed()) {
    if (library.hasProject(book.projectId)) continue;
    const media = pictureDescription
      ? [await addPicture(device.files, book.projectId, pictureDescription)]
      : [];
    await library.commitDraft({
      ...createEmptyDraft(book.projectId, DEFAULT_SETTINGS),
      ...book,
      media,
    });
  }
}

async function addPicture(
  files: FileStore,
  projectId: string,
  description: string,
): Promise<MediaItem> {
  const localPath = `${getMediaDirectory(projectId)}/picture.png`;
  await files.writeFile(localPath, await drawSamplePicture());
  return {
    ...PICTURE_SIZE,
    id: 'picture',
    projectId,
    kind: 'image',
    localPath,
    posterPath: null,
    mimeType: 'image/png',
    paragraphIndex: 3,
    order: 0,
    description,
  };
}
