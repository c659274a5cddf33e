import { z } from 'zod';

/** Written last into a built book's directory; a book without it is incomplete. */
export const buildManifestSchema = z.object({
  /** SHA-256 of every input of the build. */
  fingerprint: z.string(),
  builtAt: z.string(),
  /** Total size of the book's MP3 files. */
  audioBytes: z.int().nonnegative(),
});

export type BuildManifest = z.infer<typeof buildManifestSchema>;
