import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { getTempPath } from '../src/lib/paths';
import { importCacheFile } from './documentFiles';
import { encodePhoto } from './photoEncoder';
import { getVideoExtension } from './videoFormats';
import { createVideoPoster } from './videoPoster';
import type {
  MediaKind,
  MediaPicker,
  MediaPickResult,
  PickedMedia,
} from '../src/services/device/media';

export const mediaPicker: MediaPicker = {
  async pickMedia(allowedKinds) {
    try {
      return await pickFromLibrary(allowedKinds);
    } catch (error) {
      // The system pickers open without the permission, so it is consulted only after a failure.
      if ((await getMediaLibraryPermissionsAsync()).status === 'denied')
        return { status: 'denied' };
      throw error;
    }
  },
};

async function pickFromLibrary(allowedKinds: readonly MediaKind[]): Promise<MediaPickResult> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: allowedKinds.map((kind) => (kind === 'image' ? 'images' : 'videos')),
    // With these two, the picker copies a photo without decoding it, HEIC included.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    // Converts a video to H.264 in MP4 on iOS. Android copies it as it is.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  // For an unknown type, Android returns the URI of the user's original, which must be kept.
  if (asset.type !== 'image' && asset.type !== 'video') {
    throw new Error(`Unsupported asset type "${asset.type}"`);
  }
  try {
    if (!allowedKinds.includes(asset.type))
      throw new Error(`allowedKinds excludes "${asset.type}"`);
    const media = asset.type === 'image' ? await importImage(asset) : await importVideo(asset);
    return { status: 'picked', media };
  } finally {
    const cacheFile = new File(asset.uri);
    if (cacheFile.exists) cacheFile.delete();
  }
}

async function importImage(asset: ImagePickerAsset): Promise<PickedMedia> {
  const { uri, extension, mimeType, width, height } = await encodePhoto(asset.uri, asset.mimeType);
  const path = await moveToTempDirectory(uri, extension);
  return { kind: 'image', path, posterPath: null, mimeType, width, height };
}

async function importVideo(asset: ImagePickerAsset): Promise<PickedMedia> {
  // Android names every copy `.mp4`, whatever its container.
  const mimeType = asset.mimeType ?? 'video/mp4';
  const extension = getVideoExtension(mimeType);
  const poster = await createVideoPoster(asset.uri, asset.duration ?? 0);
  return {
    kind: 'video',
    posterPath: await moveToTempDirectory(poster.uri, poster.extension),
    path: await moveToTempDirectory(asset.uri, extension),
    mimeType,
    width: asset.width,
    height: asset.height,
  };
}

async function moveToTempDirectory(cacheUri: string, extension: string): Promise<string> {
  const path = getTempPath(`${randomUUID()}.${extension}`);
  await importCacheFile(cacheUri, path);
  return path;
}
