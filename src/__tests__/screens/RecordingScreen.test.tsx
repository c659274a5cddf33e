import { screen, within } from '@testing-library/react-native';

import { createNoise } from '../../../dev/signals';
import {
  createBook,
  createUtterance,
  launchApp,
  readPhrasePitches,
  recordMissingPhrases,
  recordPhrase,
  recordSamples,
} from '../support/app';
import {
  mountApp,
  pressControls,
  pressKey,
  settleScreen,
  speakSamples,
  typeText,
} from '../support/screens';

let app;
let project;
beforeEach(async () => {
  app = await launchApp();
  project = await createBook(app);
});

async function openBook(...testIds) {
  await mountApp(app);
  await pressControls('home-row-0', ...testIds);
}

/** Reads one tone for each open phrase, and ends with `lastKey`. */
async function readTones(pitches, lastKey = 'space') {
  for (const [index, pitch] of pitches.entries()) {
    await speakSamples(app, createUtterance(pitch));
    const key = index === pitches.length - 1 ? lastKey : 'space';
    await pressKey(app, key);
  }
  await speakSamples(app, createNoise(600));
}

describe('authoring', () => {
  it('records the missing phrases and passes over good clips', async () => {
    await recordPhrase(app, project, 1, 900);
    await openBook('recording-phrase-1', 'recording-record');
    await readTones([300, 500]);
    expect(await readPhrasePitches(app, project)).toEqual([300, 900, 500]);
  });

  it('replaces every phrase read from here until Stop', async () => {
    await recordMissingPhrases(app, project);
    await openBook('recording-phrase-0', 'recording-options', 'phrase-record-from-here');
    await readTones([800, 900], 'enter');
    expect(await readPhrasePitches(app, project)).toEqual([800, 900, 500]);
  });

  it('does not retry a failed dismissal of the introduction', async () => {
    await openBook('recording-record');
    const { keyValueStore } = app.device;
    const setItem = keyValueStore.setItem.bind(keyValueStore);
    const writeSettings = jest.fn(setItem).mockRejectedValueOnce(new Error('Disk full'));
    keyValueStore.setItem = (key, value) =>
      (key === 'settings' ? writeSettings : setItem)(key, value);
    await readTones([300], 'enter');
    expect(writeSettings).toHaveBeenCalledTimes(1);
  });

  it('gives haptic feedback for each tap', async () => {
    await openBook('recording-record');
    await readTones([300, 400, 500]);
    expect(app.device.hapticTapCount).toBe(4);
  });

  it('announces progress only after the microphone has closed', async () => {
    await openBook('recording-record');
    await readTones([300, 400]);
    expect(app.device.announcements).toEqual([]);
    await readTones([500]);
    expect(app.device.announcements).toEqual(['3 of 3 phrases recorded']);
  });

  it('disables Record and links to the settings when the microphone is denied', async () => {
    app.device.microphone.permission = 'denied';
    await openBook('recording-open-settings');
    expect(screen.getByTestId('recording-record')).toBeDisabled();
    expect(app.device.settingsOpenCount).toBe(1);
  });

  it('goes through the marked takes', async () => {
    await recordSamples(app, project, [
      [0, createNoise(1000)],
      [1, createNoise(1000)],
    ]);
    await openBook('recording-missing', 'review-flagged', 'phrase-accept', 'phrase-accept');
    expect(screen.getAllByTestId(/^recording-dot-/)).toHaveLength(2);
  });

  it('exposes a wrapped phrase with ruby to a screen reader once', async () => {
    await createBook(app, { body: '{山|やま}と'.repeat(20) });
    await openBook();
    expect(screen.getAllByLabelText(`${'山と'.repeat(20)}, Not recorded`)).toHaveLength(1);
    expect(screen.queryByText('やま')).toBeNull();
  });

  it('lists a phrase whose clip file is gone as missing', async () => {
    await recordMissingPhrases(app, project);
    await app.device.files.removePath(project.getGoodClip(1).filePath);
    await openBook();
    expect(await screen.findByText('1 missing: あめ。')).toBeOnTheScreen();
  });

  it('counts two fingers that land together as one tap', async () => {
    await openBook('recording-record');
    await speakSamples(app);
    const button = screen.UNSAFE_root.find(
      (element) =>
        element.type === 'View' &&
        element.props.onStartShouldSetResponderCapture &&
        within(element).queryByTestId('recording-record'),
    );
    for (const touches of [[{}], [{}, {}]]) {
      await settleScreen(() =>
        button.props.onStartShouldSetResponderCapture({
          nativeEvent: { timestamp: app.device.clock.timeMs, touches },
        }),
      );
    }
    expect(screen.getByTestId('recording-highlight-1')).toBeOnTheScreen();
  });

  it('plays at the chosen speed', async () => {
    await recordMissingPhrases(app, project);
    await openBook('recording-more', 'more-rate-1-5', 'more-close', 'recording-play');
    expect(app.device.audioPlayer.rate).toBe(1.5);
  });
});

describe('the keys', () => {
  it('do nothing behind a sheet', async () => {
    await openBook('recording-more');
    await pressKey(app, 'space');
    expect(app.device.microphone.isCapturing).toBe(false);
  });

  it('do nothing when turned off', async () => {
    await app.settings.updateSettings({ keyShortcuts: false });
    await openBook();
    await pressKey(app, 'space');
    expect(app.device.microphone.isCapturing).toBe(false);
  });
});

describe('assessment, with the microphone denied', () => {
  beforeEach(async () => {
    app.device.microphone.permission = 'denied';
    await openBook('recording-mode-assessment');
    for (const key of ['space', 'space', 'space', 'enter']) {
      app.device.clock.timeMs += 1000;
      await pressKey(app, key);
    }
  });

  it.each([
    'recording-back',
    'recording-mode-authoring',
    'recording-record',
    'recording-edit',
    'recording-reader',
  ])('asks before %s loses the results', async (testId) => {
    await pressControls('results-close', testId);
    expect(screen.getByText('Export before leaving?')).toBeOnTheScreen();
  });

  it('leaves once the results are discarded', async () => {
    await pressControls('results-close', 'recording-back', 'dialog-alternative');
    expect(screen.getByTestId('home-row-0')).toBeOnTheScreen();
  });

  it('keeps the results on screen after a share, which may have been cancelled', async () => {
    await pressControls('results-close', 'recording-back', 'dialog-confirm');
    expect(app.device.sharedFiles).toHaveLength(1);
    expect(screen.getByTestId('results-total')).toHaveTextContent(/3,000 ms/);
  });

  it('prints the marks, the accuracy and the reader code', async () => {
    await typeText('results-reader-code', 'R-07');
    await pressControls('results-row-1', 'results-mark-misread', 'results-print');
    expect(app.device.printedPages[0]).toMatch(/R-07[^]*<b>50%[^]*Misread/);
  });
});
