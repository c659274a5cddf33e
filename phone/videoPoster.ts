import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { MAX_IMAGE_EDGE_PIXELS } from '../src/config/limits';
import { encodeImage, type EncodedImage } from './imageEncoder';

const LOAD_TIMEOUT_MS = 20_000;
/** The first frame is often black. */
const POSTER_TIME_MS = 500;

/** Encodes an upright frame from the start of the video as JPEG. */
export async function createVideoPoster(uri: string, durationMs: number): Promise<EncodedImage> {
  const player = createVideoPlayer(uri);
  try {
    // iOS returns no thumbnails until the player has loaded its item.
    await waitUntilLoaded(player);
    const timeSeconds = Math.min(POSTER_TIME_MS, durationMs / 2) / 1000;
    const [frame] = await player.generateThumbnailsAsync([timeSeconds], {
      maxWidth: MAX_IMAGE_EDGE_PIXELS,
      maxHeight: MAX_IMAGE_EDGE_PIXELS,
    });
    return await encodeImage(frame).finally(() => frame.release());
  } finally {
    player.release();
  }
}

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => settlePromise(new Error(`The video did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') settlePromise();
      if (status === 'error') settlePromise(new Error(`Cannot load the video: ${error?.message}`));
    });

    function settlePromise(error?: Error): void {
      clearTimeout(timer);
      subscription.remove();
      if (error) reject(error);
      else resolve();
    }
  });
}
