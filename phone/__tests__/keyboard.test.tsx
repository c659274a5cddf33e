import { act, render } from '@testing-library/react-native';
import { clock } from '../clock';
import { keyboard, withKeyEvents } from '../keyboard';
import { listenerView, pressKey } from './doubles/expoKeyEvent';

jest.mock('expo-key-event', () => jest.requireActual('./doubles/expoKeyEvent'));

const App = withKeyEvents(() => null);
const listener = jest.fn(() => true);
let unsubscribe: () => void;

beforeEach(() => {
  listener.mockClear();
  render(<App />);
  act(() => {
    unsubscribe = keyboard.subscribe(listener);
  });
});
afterEach(() => act(() => unsubscribe()));

test.each([
  [{ key: 'Space', character: ' ' }, 'space'],
  [{ key: 'Enter', character: '\r' }, 'enter'],
  [{ key: 'Digit1', character: 'ぬ' }, 'digit1'],
  [{ key: '160', character: '\n' }, 'enter'],
  [{ key: '145', character: '1' }, 'digit1'],
])('reports %j as %s', (event, key) => {
  pressKey(event);
  expect(listener.mock.calls).toEqual([
    [expect.objectContaining({ key, hasFocusedControl: false })],
  ]);
});

test('stamps a press with the time on the clock', () => {
  jest.spyOn(clock, 'getTimeMs').mockReturnValueOnce(1234);
  pressKey({ key: 'Space' });
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ timeMs: 1234 }));
});

test.each([
  { key: 'KeyA', character: 'a' },
  { key: 'Space', repeat: true },
  { key: 'Space', ctrlKey: true },
  { key: 'Digit1', shiftKey: true },
])('ignores %j', (event) => {
  pressKey(event);
  expect(listener).not.toHaveBeenCalled();
});

test('gives up the focus when nothing is subscribed', () => {
  act(() => unsubscribe());
  expect(listenerView.hasFocus).toBe(false);
});

test('takes the focus back on a new subscription within one render', () => {
  listenerView.hasFocus = false;
  act(() => {
    unsubscribe();
    unsubscribe = keyboard.subscribe(listener);
  });
  expect(listenerView.hasFocus).toBe(true);
});
