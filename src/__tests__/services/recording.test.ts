import { createNoise, createTone, detectPitches } from '../../../dev/signals';
import { msToSamples } from '../../lib/audio/units';
import { bytesToSamples } from '../../lib/audio/wav';
import { findClipToReview } from '../../lib/clips/clipIndex';
import { concatSamples } from '../../lib/typedArrays';
import { moveCut, saveNoReading } from '../../services/audio/takeEditing';
import { Transport } from '../../services/recording/transport';
import {
  createBook,
  createRecordedBook,
  createUtterance,
  editBook,
  flushPromises,
  launchApp,
  listFiles,
  readPhrasePitches,
  recordPhrase,
  recordSamples,
  startRecording,
  waitUntil,
} from '../support/app';

let app;
beforeEach(async () => {
  app = await launchApp();
});

describe('recording', () => {
  it('highlights nothing until the microphone is live', async () => {
    const { transport, deliverSamples } = await startRecording(
      app,
      await createBook(app),
      [0, 1, 2],
    );
    expect(transport.cursor.getState()).toBeNull();
    deliverSamples(createNoise(100));
    expect(transport.cursor.getState()).toEqual({ phraseIndex: 0, kind: 'active' });
  });

  it('gives each phrase its own sound', async () => {
    expect(await readPhrasePitches(app, await createRecordedBook(app))).toEqual([300, 400, 500]);
  });

  it('saves a phrase while the next is being read', async () => {
    const project = await createBook(app);
    const recording = await startRecording(app, project, [0, 1, 2]);
    recording.deliverSamples(createUtterance(300));
    recording.tapRecord();
    recording.deliverSamples(createUtterance(400));
    await waitUntil(() => project.snapshot.getState().project.recordedCount === 1);
    expect(recording.transport.activity.getState()).toBe('recording');
  });

  it('streams a long phrase to disk before it closes', async () => {
    const recording = await startRecording(app, await createBook(app), [0, 1]);
    recording.deliverSamples(createTone(300, 20_000));
    await flushPromises();
    expect(await app.device.files.getSize('tmp')).toBeGreaterThan(2 * msToSamples(16_000));
  });

  it('accepts another sample rate', async () => {
    const project = await createBook(app);
    const recording = await startRecording(app, project, [0]);
    recording.deliverSamples(
      concatSamples([createTone(700, 800, 6000, 48_000), createNoise(3000, 20, 48_000)]),
      48_000,
    );
    await recording.finished;
    expect(await readPhrasePitches(app, project)).toEqual([700, null, null]);
  });

  it('releases the microphone and the screen when it ends', async () => {
    await createRecordedBook(app);
    expect([app.device.microphone.isCapturing, app.device.wakeLockCount]).toEqual([false, 0]);
  });

  it('refuses without the microphone permission', async () => {
    app.device.microphone.permission = 'denied';
    const { finished } = await startRecording(app, await createBook(app), [0]);
    expect((await finished).code).toBe('microphone_denied');
  });
});

describe('the automatic stop', () => {
  const LONG_PHRASE = 'とてもながいながいぶんしょうをよみます。';

  it.each([
    ['waits through 1.8 s of quiet', 'あめ。', 500, 1800, 'recording'],
    ['stops after 2 s of quiet', 'あめ。', 500, 2200, 'finishing'],
    ['waits through 4.8 s for a hesitant reader', LONG_PHRASE, 500, 4800, 'recording'],
    ['stops after 5 s for a hesitant reader', LONG_PHRASE, 500, 5200, 'finishing'],
    ['waits until speech has been heard', 'あめ。', 0, 9000, 'recording'],
  ])('%s', async (_name, body, speechMs, quietMs, expectedActivity) => {
    const { transport, deliverSamples } = await startRecording(
      app,
      await createBook(app, { body }),
      [1],
    );
    deliverSamples(
      concatSamples([createNoise(300), createTone(300, speechMs), createNoise(quietMs)]),
    );
    expect(transport.activity.getState()).toBe(expectedActivity);
  });

  it('applies only to the last phrase', async () => {
    const { transport, deliverSamples } = await startRecording(app, await createBook(app), [0, 1]);
    deliverSamples(concatSamples([createUtterance(300), createNoise(8000)]));
    expect(transport.activity.getState()).toBe('recording');
  });
});

describe('an interruption', () => {
  async function recordIntoSecondPhrase() {
    const project = await createBook(app);
    const recording = await startRecording(app, project, [0, 1, 2]);
    recording.deliverSamples(createUtterance(300));
    recording.tapRecord();
    recording.deliverSamples(createTone(400, 300));
    return { project, ...recording };
  }

  it.each([
    ['call', 'interrupted_by_call'],
    ['routeChange', 'interrupted_by_route_change'],
    ['background', 'interrupted_by_background'],
    ['permission', 'interrupted_by_permission'],
  ])('by %s drops only the open phrase and says why', async (reason, code) => {
    const { project, finished } = await recordIntoSecondPhrase();
    app.device.microphone.interruptCapture(reason);
    expect((await finished).code).toBe(code);
    expect(await readPhrasePitches(app, project)).toEqual([300, null, null]);
  });

  it('by a filling disk keeps the phrase already tapped past', async () => {
    const { project, finished, deliverSamples } = await recordIntoSecondPhrase();
    app.device.files.capacityBytes = 5_000_000;
    deliverSamples(createTone(400, 600));
    expect((await finished).code).toBe('storage_full');
    expect(await readPhrasePitches(app, project)).toEqual([300, null, null]);
  });

  it('leaves the old clip of a phrase that was being re-recorded', async () => {
    const project = await createRecordedBook(app);
    const { finished, deliverSamples } = await startRecording(app, project, [1]);
    deliverSamples(createTone(900, 5000));
    app.device.microphone.interruptCapture('call');
    await finished;
    expect(await readPhrasePitches(app, project)).toEqual([300, 400, 500]);
  });
});

describe('takes', () => {
  it('changes only the re-recorded clip', async () => {
    const project = await createRecordedBook(app);
    const before = project.snapshot.getState().goodClips;
    await recordPhrase(app, project, 2, 900);
    expect(
      project.snapshot.getState().goodClips.map((clip, index) => clip === before[index]),
    ).toEqual([true, true, false]);
  });

  it('undoes the last retake', async () => {
    const project = await createRecordedBook(app);
    await recordPhrase(app, project, 1, 900);
    await project.undoRetake(1);
    expect(await readPhrasePitches(app, project)).toEqual([300, 400, 500]);
  });

  it('keeps one earlier take for each phrase', async () => {
    const project = await createRecordedBook(app);
    for (const pitch of [700, 800, 900]) await recordPhrase(app, project, 1, pitch);
    expect(listFiles(app, /\.wav$/)).toHaveLength(4);
  });

  it('lets a silent take displace a good clip only once it is accepted', async () => {
    const project = await createRecordedBook(app);
    await recordSamples(app, project, [[1, createNoise(1000)]]);
    expect(await readPhrasePitches(app, project)).toEqual([300, 400, 500]);
    await project.acceptClip(findClipToReview(project.snapshot.getState().clips, 1).takeId);
    expect(await readPhrasePitches(app, project)).toEqual([300, [], 500]);
  });

  it('counts a phrase marked No reading as recorded', async () => {
    const project = await createBook(app);
    await saveNoReading(app.device, project, 1);
    expect(project.snapshot.getState().missingIndices).toEqual([0, 2]);
  });

  it('keeps the old take after a spelling fix, when asked', async () => {
    const project = await createRecordedBook(app);
    await editBook(app, project, { body: '雨。かぜ。' });
    await project.acceptClip(findClipToReview(project.snapshot.getState().clips, 1).takeId);
    expect(await readPhrasePitches(app, project)).toEqual([300, 400, 500]);
  });

  it('moves a cut so that a very late tap needs no retake', async () => {
    const project = await createBook(app);
    await recordSamples(app, project, [
      [0, concatSamples([createUtterance(300), createUtterance(400)])],
      [1, createUtterance(500)],
    ]);
    await moveCut(app.device, project, 0, msToSamples(1000));
    expect(await readPhrasePitches(app, project)).toEqual([300, [400, 500], null]);
  });

  it('removes unused recordings and frees the space that it reported', async () => {
    const project = await createRecordedBook(app);
    await recordPhrase(app, project, 0, 900);
    await editBook(app, project, { body: 'あめ。' });
    const before = await project.measureStorage();
    await project.removeUnusedTakes();
    expect((await project.measureStorage()).totalBytes).toBeLessThanOrEqual(
      before.totalBytes - before.unusedBytes,
    );
    expect(listFiles(app, /\.wav$/)).toHaveLength(2);
    expect(await readPhrasePitches(app, project)).toEqual([900, 400]);
  });
});

describe('playback', () => {
  it('plays onward in order, with the next clip always queued', async () => {
    const transport = new Transport(
      app.device,
      await createRecordedBook(app, { body: 'あ。い。う。え。お。か。' }),
    );
    const { audioPlayer } = app.device;
    const highlightedIndices = [];
    const finished = transport.playPhrases(1, 7, 1.5);
    for (let trackIndex = 0; trackIndex < 6; trackIndex++) {
      await waitUntil(
        () =>
          transport.cursor.getState() && audioPlayer.tracks.length >= Math.min(6, trackIndex + 2),
      );
      highlightedIndices.push(transport.cursor.getState().phraseIndex);
      audioPlayer.finishTrack();
    }
    await finished;
    expect(highlightedIndices).toEqual([1, 2, 3, 4, 5, 6]);
    expect(
      audioPlayer.tracks.flatMap((track) => detectPitches(bytesToSamples(track.subarray(44)))),
    ).toEqual([400, 500, 600, 700, 800, 900]);
  });

  it('leaves no player or temporary file when stopped at once', async () => {
    const transport = new Transport(app.device, await createRecordedBook(app));
    const finished = transport.playPhrases(0, 3, 1);
    transport.stopActivity();
    await finished;
    expect([app.device.audioPlayer.isPlaying, listFiles(app, /^tmp/)]).toEqual([false, []]);
  });

  it('turns a clip whose file has vanished into a missing phrase', async () => {
    const project = await createRecordedBook(app);
    await app.device.files.removePath(project.getGoodClip(1).filePath);
    await expect(new Transport(app.device, project).playPhrases(1, 2, 1)).rejects.toThrow(
      'playback_failed',
    );
    expect(project.snapshot.getState().missingIndices).toEqual([1]);
  });
});

describe('a timed reading', () => {
  async function startTiming() {
    const transport = new Transport(app.device, await createBook(app));
    const session = transport.timeReading(5000);
    transport.advancePhrase(5800);
    return { transport, session };
  }
  const summarizeSession = ({ ending, marks }) => [
    ending,
    ...marks.map((mark) => mark.endMs - mark.startMs),
  ];

  it('is complete when the last phrase is closed', async () => {
    const { transport, session } = await startTiming();
    transport.advancePhrase(7000);
    transport.stopActivity(7500);
    expect(summarizeSession(await session)).toEqual(['complete', 800, 1200, 500]);
  });

  it('is partial, with its open phrase, when stopped early', async () => {
    const { transport, session } = await startTiming();
    transport.stopActivity(6000);
    expect(summarizeSession(await session)).toEqual(['stopped', 800, 200]);
  });

  it('is partial, without its open phrase, when the app is interrupted', async () => {
    const { session } = await startTiming();
    app.device.foreground.emitToAll(false);
    expect(summarizeSession(await session)).toEqual(['interrupted', 800]);
  });

  it('uses no microphone and writes no file', async () => {
    await startTiming();
    expect([app.device.microphone.isCapturing, listFiles(app)]).toEqual([false, []]);
  });
});
