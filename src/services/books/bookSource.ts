import { FILE_BATCH_SIZE, mapInBatches } from '../../lib/async';
import { createBookModel, type BookModel } from '../../lib/book/bookModel';
import { CodedError } from '../../lib/errors';
import { sumBy } from '../../lib/math';
import { truncateText } from '../../lib/text/truncateText';
import type { AppServices } from '../appServices';
import { createCheckpoint, rejectOnCancel, type TaskControl } from '../progress';
import { isMediaFileMissing } from '../projects/mediaFiles';
import type { ProjectSnapshot } from '../projects/types';

/** Checks that every part of the book exists, and encodes the clips that have no MP3 yet. */
export async function prepareBook(
  { device, mp3Cache, settings }: AppServices,
  snapshot: ProjectSnapshot,
  { signal, onProgress }: TaskControl,
): Promise<{ book: BookModel; audioBytes: number }> {
  const clips = snapshot.goodClips.filter((clip) => clip !== undefined);
  if (snapshot.missingIndices.length > 0) throw new CodedError('clip_missing');
  for (const item of snapshot.media) {
    if (await isMediaFileMissing(device.files, item)) {
      const code = item.kind === 'image' ? 'image_missing' : 'video_missing';
      throw new CodedError(code, { number: item.order + 1, paragraph: item.paragraphIndex });
    }
  }

  const checkpoint = createCheckpoint(signal);
  let completed = 0;
  const encoding = mapInBatches(clips, FILE_BATCH_SIZE, async (clip) => {
    try {
      const mp3 = await mp3Cache.getMp3(clip, checkpoint);
      onProgress({ step: 'encoding', completed: ++completed, total: clips.length });
      return mp3;
    } catch (error) {
      if (!(error instanceof CodedError)) throw error;
      throw new CodedError(
        'named_clip_damaged',
        { phrase: truncateText(clip.phraseExcerpt) },
        { cause: error },
      );
    }
  });
  // The background encoder may hold the cache for a long clip, which must not delay Cancel.
  const audio = await Promise.race([encoding, rejectOnCancel(signal)]);
  const { publisher } = settings.state.getState();
  return {
    book: createBookModel(snapshot, { audio, publisher, builtAt: new Date() }),
    audioBytes: sumBy(audio, (mp3) => mp3.byteCount),
  };
}
