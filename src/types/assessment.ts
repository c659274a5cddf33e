/** Times are whole milliseconds from the first tap. */
export interface PhraseTiming {
  readonly phraseIndex: number;
  readonly text: string;
  readonly startMs: number;
  readonly endMs: number;
}

/** One timed reading. It is held in memory only. */
export interface AssessmentSession {
  readonly projectId: string;
  readonly startedAt: string;
  readonly marks: readonly PhraseTiming[];
  /** Any ending but `complete` makes the reading partial. */
  readonly ending: 'complete' | 'stopped' | 'interrupted';
}

export const MISCUES = ['misread', 'skipped', 'self_corrected', 'helped'] as const;

/** What the assessor noted about a phrase. */
export type Miscue = (typeof MISCUES)[number];
