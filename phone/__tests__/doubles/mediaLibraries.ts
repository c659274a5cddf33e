// Doubles of expo-image, expo-image-manipulator and expo-video. A media file's content is the JSON
// of its properties: `width` and `height` as stored, and optionally `isRotated` and `location`.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { readDiskFile, writeCacheFile } from './disk';
import { SharedObject } from './sharedObject';

/** The pixel count of every bitmap that has been allocated. */
export const bitmapPixelCounts: number[] = [];

function decodeFile(uri: string) {
  const { width, height, isRotated } = JSON.parse(
    readDiskFile(uri.replace('file://', '')).toString(),
  );
  return isRotated ? { width: height, height: width } : { width, height };
}

function fitInside({ width, height }, { maxWidth, maxHeight }) {
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

class ImageRef extends SharedObject {
  readonly width: number;
  readonly height: number;

  constructor(
    { width, height },
    readonly isAnimated = false,
  ) {
    super();
    this.width = width;
    this.height = height;
    bitmapPixelCounts.push(width * height);
  }

  async saveAsync({ format }) {
    this.assertLive();
    const { width, height } = this;
    return {
      uri: writeCacheFile(randomUUID(), JSON.stringify({ format, width, height })),
      width,
      height,
    };
  }
}

class ManipulatorContext extends SharedObject {
  private size = null;

  constructor(private readonly source: string | ImageRef) {
    super();
    if (Platform.OS === 'android' && typeof source !== 'string' && source.isAnimated) {
      throw new Error('The drawable cannot be converted to a bitmap');
    }
  }

  resize(size) {
    if (size.width <= 0 || size.height <= 0) throw new Error('width and height must be > 0');
    this.size = size;
    return this;
  }

  async renderAsync() {
    return new ImageRef(
      this.size ?? (typeof this.source === 'string' ? decodeFile(this.source) : this.source),
    );
  }
}

class VideoPlayer extends SharedObject {
  private size = null;

  constructor(uri: string) {
    super();
    setTimeout(() => {
      try {
        this.size = decodeFile(uri);
        this.emit('statusChange', { status: 'readyToPlay' });
      } catch (error) {
        this.emit('statusChange', { status: 'error', error });
      }
    });
  }

  async generateThumbnailsAsync(times: number[], options) {
    return this.size ? times.map(() => new ImageRef(fitInside(this.size, options))) : [];
  }
}

export const expoImage = {
  Image: {
    loadAsync: async ({ uri }, options) =>
      new ImageRef(fitInside(decodeFile(uri), options), uri.endsWith('.gif')),
  },
};

export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (source) => new ManipulatorContext(source) },
};

export const expoVideo = { createVideoPlayer: (uri: string) => new VideoPlayer(uri) };
