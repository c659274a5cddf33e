import { z } from 'zod';

/** Written last into a built book's directory; a book without it is incomplete. */
export const buildManifestSchema = z.object({
  /** SHA-256 of every input of the build. */
  fingerprint: z.string(),
  builtAt: z.string(),
});

export type BuildManifest = z.infer<typeof buildManifestSchema>;
