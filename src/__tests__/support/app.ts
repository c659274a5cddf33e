import { MemoryDevice } from '../../../dev/memory/memoryDevice';
import { createNoise, createTone, detectPitches } from '../../../dev/signals';
import { DEFAULT_SETTINGS } from '../../config/defaults';
import { createDraftOf, createEmptyDraft } from '../../lib/project/draft';
import { concatSamples } from '../../lib/typedArrays';
import { createAppServices } from '../../services/appServices';
import { readEditedBlocks } from '../../services/audio/wavFiles';
import { pickMediaItem } from '../../services/projects/mediaFiles';
import { Transport } from '../../services/recording/transport';

export async function launchApp(device = new MemoryDevice()) {
  const app = { ...createAppServices(device), device };
  await app.settings.loadSettings();
  await app.library.loadLibrary();
  return app;
}

export function restartApp({ device }) {
  return launchApp(new MemoryDevice(device.files, device.keyValueStore));
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function waitUntil(condition, timeoutMs = 20_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!condition()) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out after ${timeoutMs} ms: ${condition}`);
    await flushPromises();
  }
}

export function createControl(onProgress = () => {}) {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (progress) => onProgress(progress, controller) };
}

export async function createBook(app, { mediaKinds = [], ...content } = {}) {
  const draft = {
    ...createEmptyDraft(app.device.crypto.createUuid(), DEFAULT_SETTINGS),
    title: 'だい',
    body: 'あめ。かぜ。',
    ...content,
  };
  for (const kind of mediaKinds) {
    app.device.nextMediaPick = kind;
    draft.media.push(await pickMediaItem(app.device, draft));
  }
  await app.library.commitDraft(draft);
  return app.library.openProject(draft.projectId);
}

export function editBook(app, project, changes) {
  const snapshot = project.snapshot.getState();
  return app.library.commitDraft({
    ...createDraftOf(snapshot.project, snapshot.media),
    ...changes,
  });
}

export function getDefaultPitch(phraseIndex) {
  return 300 + 100 * phraseIndex;
}

export function createUtterance(pitchHz) {
  return concatSamples([createNoise(250), createTone(pitchHz, 500), createNoise(250)]);
}

/** Starts a recording. `finished` resolves with the error that ended it, or null. */
export async function startRecording({ device }, project, phraseIndices) {
  const transport = new Transport(device, project);
  const finished = transport.recordPhrases(phraseIndices).then(
    () => null,
    (error) => error,
  );
  await waitUntil(() => device.microphone.isCapturing || transport.activity.getState() === 'idle');
  return {
    transport,
    finished,
    deliverSamples: (samples, sampleRate) => device.microphone.deliverSamples(samples, sampleRate),
    tapRecord: () => transport.advancePhrase(device.clock.timeMs),
  };
}

/** Records each `[phraseIndex, samples]` in one pass. */
export async function recordSamples(app, project, takes) {
  const recording = await startRecording(
    app,
    project,
    takes.map(([phraseIndex]) => phraseIndex),
  );
  for (const [, samples] of takes) {
    recording.deliverSamples(samples);
    await flushPromises();
    recording.tapRecord();
  }
  recording.deliverSamples(createNoise(500));
  const error = await recording.finished;
  if (error) throw error;
}

export function recordPhrase(app, project, phraseIndex, pitchHz) {
  return recordSamples(app, project, [[phraseIndex, createUtterance(pitchHz)]]);
}

export function recordMissingPhrases(app, project) {
  const { missingIndices } = project.snapshot.getState();
  return recordSamples(
    app,
    project,
    missingIndices.map((index) => [index, createUtterance(getDefaultPitch(index))]),
  );
}

export async function createRecordedBook(app, content) {
  const project = await createBook(app, content);
  await recordMissingPhrases(app, project);
  return project;
}

export async function readClipSamples({ device }, clip) {
  const blocks = [];
  await readEditedBlocks(device.files, clip, (block) => void blocks.push(block));
  return concatSamples(blocks);
}

/** By phrase: the pitch that its clip plays, the pitches if not exactly one, or null with no clip. */
export function readPhrasePitches(app, project) {
  return Promise.all(
    project.snapshot.getState().goodClips.map(async (clip) => {
      if (!clip) return null;
      const pitches = detectPitches(await readClipSamples(app, clip));
      return pitches.length === 1 ? pitches[0] : pitches;
    }),
  );
}

export function listFiles({ device }, pattern = /./) {
  return [...device.files.contents.keys()].filter((path) => pattern.test(path)).sort();
}
