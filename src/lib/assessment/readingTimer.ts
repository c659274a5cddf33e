import type { AssessmentSession } from '../../types/assessment';
import type { Phrase } from '../../types/text';

/** Collects the phrase boundaries of one reading, which opens the title at `startTimeMs`. */
export class ReadingTimer {
  private readonly startedAt = new Date().toISOString();
  private readonly boundariesMs = [0];

  constructor(
    private readonly projectId: string,
    private readonly phrases: readonly Phrase[],
    private readonly startTimeMs: number,
  ) {}

  /** Null once the last phrase is closed. */
  get openPhraseIndex(): number | null {
    const index = this.boundariesMs.length - 1;
    return index < this.phrases.length ? index : null;
  }

  closePhrase(timeMs: number): void {
    // Boundaries are rounded, not durations, so that the durations add up to the total.
    const previousMs = this.boundariesMs[this.boundariesMs.length - 1];
    this.boundariesMs.push(Math.max(previousMs, Math.round(timeMs - this.startTimeMs)));
  }

  /** The closed phrases. `partialEnding` applies if any phrase was not reached. */
  createSession(partialEnding: 'stopped' | 'interrupted'): AssessmentSession {
    return {
      projectId: this.projectId,
      startedAt: this.startedAt,
      ending: this.openPhraseIndex === null ? 'complete' : partialEnding,
      marks: this.boundariesMs.slice(1).map((endMs, phraseIndex) => ({
        phraseIndex,
        text: this.phrases[phraseIndex].text,
        startMs: this.boundariesMs[phraseIndex],
        endMs,
      })),
    };
  }
}
