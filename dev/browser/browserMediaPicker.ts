import { launchImageLibraryAsync } from 'expo-image-picker';
import { encodeImage } from '../../phone/imageEncoder';
import { getVideoExtension } from '../../phone/videoFormats';
import { MAX_IMAGE_EDGE_PIXELS } from '../../src/config/limits';
import { getTempPath } from '../../src/lib/paths';
import type { BrowserFileStore } from './browserFileStore';
import type { MediaPicker, PickedMedia } from '../../src/services/device/media';

export function createBrowserMediaPicker(files: BrowserFileStore): MediaPicker {
  async function writeTempFile(blob: Blob, extension: string): Promise<string> {
    const path = getTempPath(`${crypto.randomUUID()}.${extension}`);
    await files.writeBlob(path, blob);
    return path;
  }

  async function importImage(file: File, objectUrl: string): Promise<PickedMedia> {
    // In a browser, the manipulator rejects with a canvas element instead of an Error.
    const image = await encodeImage(objectUrl, file.type).catch((cause: unknown) => {
      throw new Error(`Cannot decode the image of type "${file.type}"`, { cause });
    });
    const { uri, extension, mimeType, width, height } = image;
    const path = await writeTempFile(await (await fetch(uri)).blob(), extension);
    URL.revokeObjectURL(uri);
    return { kind: 'image', path, posterPath: null, mimeType, width, height };
  }

  async function importVideo(file: File, objectUrl: string): Promise<PickedMedia> {
    const extension = getVideoExtension(file.type);
    const video = await loadFirstFrame(objectUrl);
    return {
      kind: 'video',
      posterPath: await writeTempFile(await encodePoster(video), 'jpg'),
      path: await writeTempFile(file, extension),
      mimeType: file.type,
      width: video.videoWidth,
      height: video.videoHeight,
    };
  }

  return {
    async pickMedia(allowedKinds) {
      const mediaTypes = allowedKinds.map((kind) => (kind === 'image' ? 'images' : 'videos'));
      const asset = (await launchImageLibraryAsync({ mediaTypes })).assets?.[0];
      if (!asset?.file) return { status: 'cancelled' };
      try {
        // A file chooser's filter is only a suggestion.
        const kind = asset.type === 'video' ? 'video' : 'image';
        if (!allowedKinds.includes(kind)) throw new Error(`allowedKinds excludes "${kind}"`);
        const importMedia = kind === 'video' ? importVideo : importImage;
        return { status: 'picked', media: await importMedia(asset.file, asset.uri) };
      } finally {
        URL.revokeObjectURL(asset.uri);
      }
    },
  };
}

function loadFirstFrame(objectUrl: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // A frame can be drawn reliably only after a seek.
    video.onloadedmetadata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`Cannot decode the video: ${video.error?.message}`));
    video.src = objectUrl;
  });
}

function encodePoster(video: HTMLVideoElement): Promise<Blob> {
  const { videoWidth, videoHeight } = video;
  const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / Math.max(videoWidth, videoHeight));
  const canvas = new OffscreenCanvas(
    Math.round(videoWidth * scale),
    Math.round(videoHeight * scale),
  );
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
