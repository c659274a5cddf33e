import { z } from 'zod';

import { MAX_FONT_SIZE, MAX_MEDIA_PARAGRAPH_INDEX, MIN_FONT_SIZE } from '../config/limits';

/** IDs become file names, so the schema admits no path separator or dot. */
export const idSchema = z.string().regex(/^[\w-]+$/);
export const directionSchema = z.enum(['horizontal', 'vertical']);
export const languageSchema = z.enum(['ja', 'en']);
export const fontSizeSchema = z.number().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE);

export const readingComfortSchema = z.object({
  lineSpacing: z.enum(['normal', 'wide', 'widest']),
  letterSpacing: z.enum(['normal', 'wide', 'widest']),
  paperColor: z.enum(['default', 'cream', 'green', 'blue', 'dark']),
  rubyDisplay: z.enum(['shown', 'hidden', 'large']),
  focusView: z.boolean(),
});

/** The fields that the Editor changes. */
export const projectContentSchema = z.object({
  title: z.string(),
  author: z.string().nullable(),
  body: z.string(),
  direction: directionSchema,
  splitOnSpace: z.boolean(),
  splitOnPeriod: z.boolean(),
  /** Null means that the language is detected from the text. */
  language: languageSchema.nullable(),
});

export const projectSchema = projectContentSchema.extend({
  id: idSchema,
  fontSize: fontSizeSchema,
  comfort: readingComfortSchema,
  createdAt: z.string(),
  updatedAt: z.string(),
  /** Incremented when the phrases change. The clip list stores the revision it was matched to. */
  textRevision: z.int().nonnegative(),
  // The remaining fields are derived. They are stored so that Home parses no text.
  status: z.enum(['draft', 'recorded', 'built']),
  builtPath: z.string().nullable(),
  builtAt: z.string().nullable(),
  builtSettingsKey: z.string().nullable(),
  phraseCount: z.int().nonnegative(),
  recordedCount: z.int().nonnegative(),
});

/** Compiled, because Home validates one for every book. */
export const projectSummarySchema = z.compile(projectSchema.omit({ body: true }));

const mediaPathSchema = z.string().regex(/^[\w-]+\/media\/[\w-]+\.\w+$/);

export const mediaItemSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: z.enum(['image', 'video']),
  localPath: mediaPathSchema,
  /** A JPEG frame of a video; null for an image. */
  posterPath: mediaPathSchema.nullable(),
  mimeType: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  paragraphIndex: z.int().min(1).max(MAX_MEDIA_PARAGRAPH_INDEX),
  order: z.int(),
  /** Alt text; may be empty. */
  description: z.string(),
});

export const draftSchema = projectContentSchema.extend({
  projectId: idSchema,
  media: z.array(mediaItemSchema),
});

export type Direction = z.infer<typeof directionSchema>;
export type Language = z.infer<typeof languageSchema>;
export type ReadingComfort = z.infer<typeof readingComfortSchema>;
export type ProjectContent = z.infer<typeof projectContentSchema>;
export type Project = z.infer<typeof projectSchema>;
export type ProjectStatus = Project['status'];
export type ProjectSummary = z.infer<typeof projectSummarySchema>;
export type MediaItem = z.infer<typeof mediaItemSchema>;
export type Draft = z.infer<typeof draftSchema>;
