import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { MAX_IMAGE_EDGE_PIXELS } from '../src/config/limits';

const JPEG_QUALITY = 0.85;
const JPEG = { format: SaveFormat.JPEG, mimeType: 'image/jpeg', extension: 'jpg' };
const PNG = { format: SaveFormat.PNG, mimeType: 'image/png', extension: 'png' };

/** JPEG has no alpha channel, and would turn the transparent areas of these black. */
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/gif', 'image/webp', 'image/svg+xml'];

export interface EncodedImage {
  /** A new file in the cache directory. */
  readonly uri: string;
  readonly mimeType: string;
  readonly extension: string;
  readonly width: number;
  readonly height: number;
}

/**
 * Encodes upright pixels within `MAX_IMAGE_EDGE_PIXELS` as JPEG or PNG. Only pixels are carried
 * over, so the result has none of the source's metadata, such as its location.
 */
export async function encodeImage(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  sourceMimeType = JPEG.mimeType,
): Promise<EncodedImage> {
  const { format, mimeType, extension } = TRANSPARENT_MIME_TYPES.includes(sourceMimeType)
    ? PNG
    : JPEG;
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    // The size is read after a first render, which applies the EXIF orientation.
    image = await context.renderAsync();
    const scale = MAX_IMAGE_EDGE_PIXELS / Math.max(image.width, image.height);
    if (scale < 1) {
      const fullSizeImage = image;
      const scaleEdge = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
      context.resize({ width: scaleEdge(image.width), height: scaleEdge(image.height) });
      image = await context.renderAsync();
      fullSizeImage.release();
    }
    const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, mimeType, extension, width, height };
  } finally {
    image?.release();
    context.release();
  }
}
