import { screen } from '@testing-library/react-native';

import { createBook, createRecordedBook, launchApp } from '../support/app';
import { mountApp, pressControls, settleScreen, typeText } from '../support/screens';

let app;
beforeEach(async () => {
  app = await launchApp();
});

const listProjects = () => app.library.state.getState().projects;

async function openNewBook() {
  await mountApp(app);
  await pressControls('home-add');
}

async function openExistingBook() {
  await mountApp(app);
  await pressControls('home-edit', 'home-row-0');
}

describe('the Editor', () => {
  it('saves on Back', async () => {
    await openNewBook();
    await typeText('editor-title', 'Fox');
    await typeText('editor-body', 'It ran. It hid.');
    await pressControls('editor-back');
    expect(
      screen.getByLabelText('Fox, Horizontal, Draft, 0 of 3 phrases recorded'),
    ).toBeOnTheScreen();
  });

  it('leaves an untouched new book without a question', async () => {
    await openNewBook();
    await pressControls('editor-back');
    expect(screen.getByTestId('home-empty')).toBeOnTheScreen();
  });

  it('shows the error beside an empty field when the draft is kept', async () => {
    await openNewBook();
    await typeText('editor-title', 'Fox');
    await pressControls('editor-back');
    expect(screen.getByText('Discard draft?')).toBeOnTheScreen();
    await pressControls('dialog-cancel');
    expect(screen.getByText('Enter the text.')).toBeOnTheScreen();
  });

  it('discards only the edits of an existing book', async () => {
    await createBook(app);
    await openExistingBook();
    await typeText('editor-title', '');
    await pressControls('editor-back', 'dialog-confirm');
    expect([listProjects()[0].title, await app.library.drafts.listDrafts()]).toEqual(['だい', []]);
  });

  it('keeps the text on screen when saving fails', async () => {
    await createBook(app);
    await openExistingBook();
    await typeText('editor-body', 'New text');
    jest.spyOn(app.device.keyValueStore, 'setItem').mockRejectedValue(new Error('I/O'));
    await pressControls('editor-back', 'dialog-confirm', 'dialog-cancel');
    expect(screen.getByTestId('editor-body')).toHaveDisplayValue('New text');
  });

  it('refuses a paste past two million characters', async () => {
    await openNewBook();
    await typeText('editor-body', 'あ'.repeat(2_000_001));
    expect(screen.getByTestId('editor-body')).toHaveDisplayValue('');
    expect(screen.getByText(/up to 2,000,000 characters/)).toBeOnTheScreen();
  });

  it('pastes from the clipboard', async () => {
    app.device.clipboardText = 'One.\r\nTwo.';
    await openNewBook();
    await pressControls('editor-paste');
    expect(screen.getByTestId('editor-body').props.value).toBe('One.\nTwo.');
  });

  it('says how many clips a split toggle would make stale', async () => {
    await createRecordedBook(app, { body: 'あ め。かぜ。' });
    await openExistingBook();
    await pressControls('editor-split-space');
    expect(screen.getByText(/^1 recording will no longer match/)).toBeOnTheScreen();
  });

  it('explains a refused photo permission and leads to the settings', async () => {
    app.device.nextMediaPick = 'denied';
    await openNewBook();
    await pressControls('editor-media', 'dialog-confirm');
    expect(app.device.settingsOpenCount).toBe(1);
  });

  it('flags a missing media file', async () => {
    const project = await createBook(app, { mediaKinds: ['image'] });
    await app.device.files.removePath(`${project.id}/media`);
    await openExistingBook();
    expect(screen.getByTestId('editor-media-0-missing')).toBeOnTheScreen();
  });

  it('keeps a video that finishes converting after Back was pressed', async () => {
    const project = await createBook(app);
    await openExistingBook();
    const pickResult = await app.device.mediaPicker.pickMedia();
    let finishPick;
    jest
      .spyOn(app.device.mediaPicker, 'pickMedia')
      .mockReturnValue(new Promise((resolve) => (finishPick = resolve)));
    await pressControls('editor-media', 'editor-back');
    await settleScreen(() => finishPick(pickResult));
    expect(project.snapshot.getState().media).toHaveLength(1);
  });

  it('reorders media', async () => {
    const project = await createBook(app, { mediaKinds: ['image', 'video'] });
    await openExistingBook();
    await pressControls('editor-media-1-up', 'editor-back');
    expect(project.snapshot.getState().media.map((item) => item.kind)).toEqual(['video', 'image']);
  });
});
