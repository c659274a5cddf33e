import { useCallback } from 'react';

import { useAsyncValue } from './useAsyncValue';
import { useServices } from '../context/ServicesContext';
import { isMediaFileMissing } from '../services/projects/mediaFiles';
import type { MediaItem } from '../types/project';

interface MediaUris {
  readonly fileUri: string;
  /** The image itself, or a video's poster. */
  readonly stillUri: string;
}

/** Undefined while loading, and null if a file is missing. */
export function useMediaUris({ localPath, posterPath }: MediaItem): MediaUris | null | undefined {
  const { files } = useServices().device;
  const loadUris = useCallback(async () => {
    if (await isMediaFileMissing(files, { localPath, posterPath })) return null;
    return {
      fileUri: await files.resolveUri(localPath),
      stillUri: await files.resolveUri(posterPath ?? localPath),
    };
  }, [files, localPath, posterPath]);
  const { value, error } = useAsyncValue(loadUris);
  return error ? null : value;
}
