import { fireEvent, screen } from '@testing-library/react-native';

import { createBook, launchApp, restartApp } from '../support/app';
import { mountApp, pressControls, settleScreen, typeText } from '../support/screens';

let app;
beforeEach(async () => {
  app = await launchApp();
});

const listRowLabels = () =>
  screen.getAllByTestId(/^home-row-/).map((row) => row.props.accessibilityLabel);

describe('Home', () => {
  it('follows the device’s language', async () => {
    app.device.preferredLanguages = ['ja'];
    await mountApp(app);
    expect(screen.getByText('こえおり')).toBeOnTheScreen();
  });

  it('searches a long list', async () => {
    for (const title of 'ABCDEFGH') await createBook(app, { title });
    await mountApp(app);
    await typeText('home-search', 'c');
    expect(listRowLabels()).toEqual([expect.stringMatching(/^C,/)]);
  });

  it('reorders by an accessibility action', async () => {
    for (const title of 'AB') await createBook(app, { title });
    await mountApp(app);
    await pressControls('home-edit');
    await settleScreen(() =>
      fireEvent(screen.getByTestId('home-row-1'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveUp' },
      }),
    );
    expect(app.library.state.getState().projects.map((project) => project.title)).toEqual([
      'A',
      'B',
    ]);
  });

  it('offers what can be saved of a damaged book', async () => {
    const key = `project:${(await createBook(app)).id}`;
    const { rows } = app.device.keyValueStore;
    rows.set(key, rows.get(key).replace('"fontSize":24', '"fontSize":null'));
    await mountApp(await restartApp(app));
    await pressControls('home-salvage-0', 'dialog-confirm');
    expect(listRowLabels()).toEqual(['だい, Horizontal, Draft, 0 of 3 phrases recorded']);
  });

  it('starts a new book with the defaults from Settings', async () => {
    await mountApp(app);
    await pressControls(
      'home-settings',
      'settings-direction-vertical',
      'settings-back',
      'home-add',
    );
    expect(screen.getByTestId('editor-direction-vertical')).toBeChecked();
  });

  it('is the way back after a screen crashes', async () => {
    const project = await createBook(app);
    await mountApp(app);
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(project.snapshot, 'getState').mockImplementation(() => {
      throw new Error('Render failure');
    });
    await pressControls('home-row-0', 'crash-restart');
    consoleSpy.mockRestore();
    expect(screen.getByTestId('home-row-0')).toBeOnTheScreen();
  });
});
