import { z } from 'zod';

import { idSchema } from './project';
import { MAX_BODY_LENGTH } from '../config/limits';

export const NO_PHRASE_INDEX = -1;

/** One WAV master and the non-destructive edits applied when it is played or encoded. */
export const takeAudioSchema = z.object({
  takeId: idSchema,
  /** Length of the master. */
  sampleCount: z.int().nonnegative(),
  trimStartSample: z.int().nonnegative(),
  /** Exclusive. */
  trimEndSample: z.int().nonnegative(),
  gainDb: z.number(),
  /** Ranges that hold only the sound of a tap, with the extra gain that lowers it to room noise. */
  thumps: z.array(z.object({ startSample: z.int(), endSample: z.int(), gainDb: z.number() })),
  /** Cleared when the user accepts the take. A `silent` take does not count until then. */
  warning: z.enum(['silent', 'distorted', 'short']).nullable(),
  /** True for the generated silence of a phrase marked "No reading". */
  isNoReading: z.boolean(),
  /** The continuous capture that the master was cut from, and its first sample's offset in it. */
  capture: z.object({ id: idSchema, startSample: z.int().nonnegative() }).nullable(),
});

/** A ruby reading and its range in the phrase's spoken text. */
const recordedReadingSchema = z.object({ start: z.int(), end: z.int(), reading: z.string() });

/** A take's audio together with the words that it holds. */
export const takeSchema = takeAudioSchema.extend({
  phraseHash: z.string(),
  /** The start of the phrase's text at recording time, shown when the take is stale. */
  phraseExcerpt: z.string(),
  readings: z.array(recordedReadingSchema),
  recordedAt: z.string(),
});

/** A take assigned to a phrase. */
export const clipSchema = takeSchema.extend({
  projectId: idSchema,
  /** For a stale clip, the phrase that replaced its words, or `NO_PHRASE_INDEX`. */
  phraseIndex: z.int().min(NO_PHRASE_INDEX).max(MAX_BODY_LENGTH),
  filePath: z.string(),
  durationMs: z.int().nonnegative(),
  stale: z.boolean(),
  /** The take that this one replaced, kept for undo. */
  previousTake: takeSchema.nullable(),
});

/** Compiled, because the interpreted schema takes ten times as long over a novel's clips. */
export const clipListSchema = z.compile(z.array(clipSchema));

export type TakeAudio = z.infer<typeof takeAudioSchema>;
export type TakeWarning = NonNullable<TakeAudio['warning']>;
export type RecordedReading = z.infer<typeof recordedReadingSchema>;
export type Take = z.infer<typeof takeSchema>;
export type Clip = z.infer<typeof clipSchema>;

/** `recorded` and `flagged` (distorted or short) phrases have a good clip; the others do not. */
export type PhraseStatus = 'missing' | 'stale' | 'silent' | 'flagged' | 'recorded';
