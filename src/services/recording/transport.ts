import { RecordingSession, type RecordingDevice } from './recordingSession';
import { ReadingTimer } from '../../lib/assessment/readingTimer';
import { ignoreError } from '../../lib/async';
import { createStore, type ReadonlyStore } from '../../lib/store';
import type { AssessmentSession } from '../../types/assessment';
import { playClips } from '../audio/clipPlayer';
import type { StoredAudio } from '../audio/wavFiles';
import type { DeviceServices } from '../device';
import type { OpenProject } from '../projects/openProject';
import { explainWriteError } from '../storage/freeSpace';

export type TransportDevice = RecordingDevice & Pick<DeviceServices, 'audioPlayer' | 'environment'>;

export type TransportActivity =
  'idle' | 'playing' | 'starting' | 'recording' | 'finishing' | 'timing';

/** Whether a recording or a timed reading is under way. */
export function isReadingActive(activity: TransportActivity): boolean {
  return activity !== 'idle' && activity !== 'playing';
}

export interface PhraseCursor {
  readonly phraseIndex: number;
  /** `active` is being read or played; `selected` is where Play and the phrase menu apply. */
  readonly kind: 'active' | 'selected';
}

/** The running recording, timed reading or playback. */
interface TransportTask {
  advancePhrase?(timeMs: number): void;
  stopTask(timeMs: number): void;
}

/** Record, Stop and Play for one project. At most one of its activities runs at a time. */
export class Transport {
  private readonly activityStore = createStore<TransportActivity>('idle');
  // Apart from the activity, so that a tap re-renders two phrases and not the screen.
  private readonly cursorStore = createStore<PhraseCursor | null>(null);
  private readonly levelStore = createStore(0);
  private task: TransportTask | null = null;
  private playbackReleased: Promise<void> = Promise.resolve();
  readonly activity: ReadonlyStore<TransportActivity> = this.activityStore;
  readonly cursor: ReadonlyStore<PhraseCursor | null> = this.cursorStore;
  /** Input level while recording, 0–1. */
  readonly level: ReadonlyStore<number> = this.levelStore;

  constructor(
    private readonly device: TransportDevice,
    private readonly project: OpenProject,
  ) {}

  /** Records the phrases in order, replacing their clips. Rejects with the cause if cut short. */
  async recordPhrases(phraseIndices: readonly number[]): Promise<void> {
    if (!this.claimTransport()) return;
    const { phrases } = this.project.snapshot.getState().text;
    const session = new RecordingSession(
      this.device,
      this.project,
      phraseIndices.map((index) => phrases[index]),
      {
        onPhraseOpen: (phraseIndex) => {
          this.activatePhrase(phraseIndex);
          this.activityStore.setState('recording');
        },
        onFinishing: () => this.activityStore.setState('finishing'),
        onLevel: this.levelStore.setState,
      },
    );
    const task: TransportTask = {
      advancePhrase: (timeMs) => session.advancePhrase(timeMs),
      stopTask: (timeMs) => session.stopRecording(timeMs),
    };
    await this.runTask(task, 'starting', async () => {
      // The player and the microphone share one audio session on iOS.
      await this.playbackReleased;
      await session.recordPhrases();
    });
    // Not awaited: the transport is idle again, and the caller must resume before its next use.
    void this.project.compactClipList();
  }

  /** Times a reading from the title on. Resolves with null if another reading is under way. */
  async timeReading(startTimeMs: number): Promise<AssessmentSession | null> {
    if (!this.claimTransport()) return null;
    const timer = new ReadingTimer(
      this.project.id,
      this.project.snapshot.getState().text.phrases,
      startTimeMs,
    );
    let endReading: (ending: 'stopped' | 'interrupted') => void;
    const session = new Promise<AssessmentSession>((resolve) => {
      endReading = (ending) => {
        this.releaseTask(task);
        resolve(timer.createSession(ending));
      };
    });
    const task: TransportTask = {
      advancePhrase: (timeMs) => {
        timer.closePhrase(timeMs);
        if (timer.openPhraseIndex === null) endReading('stopped');
        else this.activatePhrase(timer.openPhraseIndex);
      },
      stopTask: (timeMs) => {
        timer.closePhrase(timeMs);
        endReading('stopped');
      },
    };
    const unsubscribe = this.device.environment.subscribeToForeground((isForeground) => {
      if (!isForeground) endReading('interrupted');
    });
    this.activatePhrase(0);
    return this.runTask(task, 'timing', () => session).finally(unsubscribe);
  }

  /** Plays the good clips of the phrases in `[startIndex, endIndex)`, highlighting each. */
  playPhrases(startIndex: number, endIndex: number, rate: number): Promise<void> {
    const clips = this.project.snapshot
      .getState()
      .goodClips.slice(startIndex, endIndex)
      .filter((clip) => clip !== undefined);
    return this.playAudio(clips, rate, (clipIndex) =>
      this.activatePhrase(clips[clipIndex].phraseIndex),
    );
  }

  async playAudio(
    clips: readonly StoredAudio[],
    rate: number,
    onClipStart?: (clipIndex: number) => void,
  ): Promise<void> {
    if (!this.claimTransport() || clips.length === 0) return;
    const controller = new AbortController();
    const playback = this.playbackReleased.then(() =>
      playClips(this.device, { clips, rate, onClipStart, signal: controller.signal }),
    );
    this.playbackReleased = playback.catch(ignoreError);
    const task: TransportTask = {
      stopTask: () => {
        controller.abort();
        this.releaseTask(task);
      },
    };
    try {
      await this.runTask(task, 'playing', () => playback);
    } catch (error) {
      await this.project.scanTakeFiles().catch(ignoreError);
      throw await explainWriteError(this.device.files, error, 'playback_failed');
    }
  }

  advancePhrase(timeMs: number): void {
    this.task?.advancePhrase?.(timeMs);
  }

  stopActivity(timeMs = this.device.clock.getTimeMs()): void {
    this.task?.stopTask(timeMs);
  }

  stopPlayback(): void {
    if (this.activityStore.getState() === 'playing') this.stopActivity();
  }

  /** Moves the cursor, and with it the page. Stops playback; does nothing during a reading. */
  selectPhrase(phraseIndex: number | null): void {
    if (!this.claimTransport()) return;
    this.cursorStore.setState(phraseIndex === null ? null : { phraseIndex, kind: 'selected' });
  }

  /** Stops playback and returns true, unless a reading is under way. */
  private claimTransport(): boolean {
    this.stopPlayback();
    return this.activityStore.getState() === 'idle';
  }

  private async runTask<Result>(
    task: TransportTask,
    activity: TransportActivity,
    run: () => Promise<Result>,
  ): Promise<Result> {
    const allowSleep = this.device.environment.keepScreenAwake();
    this.task = task;
    this.activityStore.setState(activity);
    try {
      return await run();
    } finally {
      allowSleep();
      this.releaseTask(task);
    }
  }

  private releaseTask(task: TransportTask): void {
    if (this.task !== task) return;
    // Play continues from the phrase last heard; after a reading it starts at the title.
    const cursor = this.activityStore.getState() === 'playing' ? this.cursorStore.getState() : null;
    this.task = null;
    this.cursorStore.setState(cursor && { ...cursor, kind: 'selected' });
    this.levelStore.setState(0);
    this.activityStore.setState('idle');
  }

  private activatePhrase(phraseIndex: number): void {
    this.cursorStore.setState({ phraseIndex, kind: 'active' });
  }
}
