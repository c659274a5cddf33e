import { STORAGE_RESERVE_BYTES } from '../../config/limits';
import { CancellationError, CodedError } from '../../lib/errors';
import type { ErrorCode } from '../../types/errors';
import type { FileStore } from '../device/storage';

const BYTES_PER_MEGABYTE = 1_000_000;

export async function assertFreeSpace(files: FileStore, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes + STORAGE_RESERVE_BYTES - (await files.getFreeBytes());
  if (missingBytes > 0) {
    throw new CodedError('storage_low', {
      megabytes: Math.ceil(missingBytes / BYTES_PER_MEGABYTE),
    });
  }
}

/**
 * Converts a failed write to an error that names its cause. Native errors have no portable code
 * for a full disk, so call this before cleanup frees any space.
 */
export async function explainWriteError(
  files: FileStore,
  error: unknown,
  fallbackCode: ErrorCode,
): Promise<Error> {
  if (error instanceof CodedError || error instanceof CancellationError) return error;
  const freeBytes = await files.getFreeBytes().catch(() => Infinity);
  const code = freeBytes < STORAGE_RESERVE_BYTES ? 'storage_full' : fallbackCode;
  return new CodedError(code, {}, { cause: error });
}
