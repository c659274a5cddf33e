import { z } from 'zod';

import { directionSchema, fontSizeSchema, languageSchema } from './project';

export const settingsSchema = z.object({
  defaultDirection: directionSchema,
  defaultSplitOnSpace: z.boolean(),
  defaultSplitOnPeriod: z.boolean(),
  defaultFontSize: fontSizeSchema,
  crashReports: z.boolean(),
  language: z.enum(['system', ...languageSchema.options]),
  appearance: z.enum(['system', 'light', 'dark']),
  publisher: z.string(),
  smilLayout: z.enum(['single', 'perPhrase']),
  playbackRate: z.number().min(0.5).max(2),
  controlsFirst: z.boolean(),
  keyShortcuts: z.boolean(),
  /** Reader view ignores presses for this long after an accepted one. */
  readerDebounceMs: z.int().nonnegative(),
  hasSeenRecordingIntro: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SmilLayout = Settings['smilLayout'];
