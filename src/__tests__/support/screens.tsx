import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createUtterance, flushPromises } from './app';
import { createApp } from '../../../App';

const PAGE_LAYOUT = { x: 0, y: 0, width: 360, height: 520 };

configure({ asyncUtilTimeout: 10_000 });

// The preset's views measure nothing, and FlashList draws no row until it has a size.
View.prototype.measureLayout.mockImplementation(function (_relativeTo, onMeasured) {
  const isListItem = this.props.index !== undefined;
  onMeasured(0, 0, PAGE_LAYOUT.width, isListItem ? 50 : PAGE_LAYOUT.height);
});

/** Lets promises, effects and one animation frame run. */
export function settleScreen(action = () => {}) {
  return act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve, 20));
  });
}

// The lists and the counter update from their own timers, which can fire between two acts.
const printError = console.error;
console.error = (message, componentName, ...rest) => {
  const isTimerUpdate =
    /not wrapped in act/.test(message) &&
    /FlashList|VirtualizedList|PhraseCounter/.test(componentName);
  if (!isTimerUpdate) printError(message, componentName, ...rest);
};

export async function mountApp(app) {
  const App = createApp({ ...app, VideoPlayer: ({ testID }) => <View testID={testID} /> });
  render(<App />);
  await settleScreen();
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: { insets },
  });
  await screen.findByTestId('home-add');
  await settleScreen();
}

export async function pressControls(...testIds) {
  for (const testId of testIds) {
    const control = await screen.findByTestId(testId);
    expect(control).toBeEnabled();
    await settleScreen(() => fireEvent.press(control));
    // The test renderer has no layout engine.
    const viewport = screen.queryByTestId('recording-viewport');
    await settleScreen(
      () => viewport && fireEvent(viewport, 'layout', { nativeEvent: { layout: PAGE_LAYOUT } }),
    );
  }
}

export function typeText(testId, text) {
  return settleScreen(() => fireEvent.changeText(screen.getByTestId(testId), text));
}

export function pressKey({ device }, key) {
  return settleScreen(() =>
    device.keyboard.emitToLatest({ key, timeMs: device.clock.timeMs, hasFocusedControl: false }),
  );
}

export function speakSamples({ device }, samples = createUtterance(300)) {
  return settleScreen(() => {
    device.microphone.deliverSamples(samples);
    return flushPromises();
  });
}
