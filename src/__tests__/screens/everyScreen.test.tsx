import { render, screen } from '@testing-library/react-native';
import { Pressable, StyleSheet } from 'react-native';
import nativeStyleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

import { createRecordedBook, editBook, launchApp } from '../support/app';
import { mountApp, pressControls } from '../support/screens';

const OPEN_EDITOR = ['home-edit', 'home-row-0'];
const TIME_READING = [
  'home-row-0',
  'recording-mode-assessment',
  'recording-record',
  'recording-stop',
];

const VIEWS = [
  ['home-row-1', []],
  ['home-delete-0', ['home-edit']],
  ['dialog', ['home-edit', 'home-delete-0']],
  ['settings-import', ['home-settings']],
  ['help-keys', ['home-settings', 'settings-help']],
  ['license', ['home-settings', 'settings-about', 'about-license-0']],
  ['editor-media-1', OPEN_EDITOR],
  ['ruby', [...OPEN_EDITOR, 'editor-ruby']],
  ['preview-token-1', [...OPEN_EDITOR, 'editor-preview', 'preview-split-1']],
  ['recording-dot-0', ['home-row-0']],
  ['recording-media-1-player', ['home-row-0', 'recording-media-1']],
  ['review-phrase-1', ['home-row-1', 'recording-missing']],
  ['display', ['home-row-0', 'recording-display']],
  ['more', ['home-row-0', 'recording-more']],
  ['keys', ['home-row-0', 'recording-more', 'more-keys']],
  ['phrase', ['home-row-0', 'recording-options']],
  ['waveform-image', ['home-row-0', 'recording-options', 'phrase-waveform']],
  ['reader-button', ['home-row-1', 'recording-reader']],
  ['build', ['home-row-0', 'recording-create']],
  ['share', ['home-row-0', 'recording-create', 'build-share']],
  ['results-mark-misread', [...TIME_READING, 'results-row-0']],
];

function listHostElements() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
}

function listUnlabelledControls() {
  return listHostElements()
    .filter(({ type, props }) => props.onClick || type === 'TextInput')
    .filter(
      ({ type, props }) =>
        !(props.accessibilityLabel ?? props['aria-label']) ||
        !props.testID ||
        !(props.role || type === 'TextInput'),
    )
    .map(({ type, props }) => props.testID ?? type);
}

/** What a browser accepts, and a phone ignores or crashes on. */
function listWebOnlyUsage() {
  return listHostElements().flatMap(({ type, props, children }) => [
    ...(type === 'Text' ? [] : children.filter((child) => typeof child === 'string')),
    ...Object.keys(StyleSheet.flatten(props.style) ?? {}).filter(
      (name) => !(name in nativeStyleAttributes),
    ),
  ]);
}

it.each(VIEWS)('shows %s with labelled controls and nothing web-only', async (testId, controls) => {
  const app = await launchApp();
  await editBook(app, await createRecordedBook(app), {
    body: 'ゆき。かぜ。',
    direction: 'vertical',
  });
  await createRecordedBook(app, { body: 'あめ。{風|かぜ}', mediaKinds: ['image', 'video'] });
  await mountApp(app);
  await pressControls(...controls);
  expect(await screen.findByTestId(testId)).toBeOnTheScreen();
  expect(listUnlabelledControls()).toEqual([]);
  expect(listWebOnlyUsage()).toEqual([]);
});

it('notices a pressable without a label or a role', () => {
  render(
    <>
      <Pressable testID="no-label" role="button" />
      <Pressable testID="no-role" aria-label="Label" />
    </>,
  );
  expect(listUnlabelledControls()).toEqual(['no-label', 'no-role']);
});
