import { DeviceEventEmitter, Platform } from 'react-native';
import { systemBack } from '../systemBack';

const pressBack = () => DeviceEventEmitter.emit('hardwareBackPress');
const listeners = [jest.fn(), jest.fn()];
const getCallCounts = () => listeners.map((listener) => listener.mock.calls.length);
let unsubscribers: (() => void)[];

beforeEach(() => {
  jest.clearAllMocks();
  unsubscribers = listeners.map((listener) => systemBack.subscribe(listener));
});
afterEach(() => unsubscribers.forEach((unsubscribe) => unsubscribe()));

if (Platform.OS === 'android') {
  test('only the latest subscriber is called', () => {
    pressBack();
    expect(getCallCounts()).toEqual([0, 1]);
  });

  test('the previous subscriber is called after the latest unsubscribes', () => {
    unsubscribers[1]();
    pressBack();
    expect(getCallCounts()).toEqual([1, 0]);
  });
} else {
  test('no subscriber is called on a platform without a back button', () => {
    pressBack();
    expect(getCallCounts()).toEqual([0, 0]);
  });
}
