import { Image } from 'expo-image';
import { MAX_IMAGE_EDGE_PIXELS } from '../src/config/limits';
import { encodeImage, type EncodedImage } from './imageEncoder';

/** Other formats can be animated, and Android's manipulator rejects an animated image reference. */
const CAMERA_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

/**
 * `encodeImage` for a file from the photo library. The manipulator decodes at full size, which is
 * 195 MB for 48 megapixels, so expo-image decodes camera photos: it scales down while decoding.
 */
export async function encodePhoto(uri: string, mimeType = 'image/jpeg'): Promise<EncodedImage> {
  if (!CAMERA_MIME_TYPES.includes(mimeType)) return encodeImage(uri, mimeType);
  const image = await Image.loadAsync(
    { uri },
    { maxWidth: MAX_IMAGE_EDGE_PIXELS, maxHeight: MAX_IMAGE_EDGE_PIXELS },
  );
  return encodeImage(image, mimeType).finally(() => image.release());
}
