import { clock } from '../clock';

beforeEach(() => jest.spyOn(performance, 'now').mockReturnValue(5000));
afterEach(() => jest.restoreAllMocks());

test('a touch that is handled late keeps its own time', () => {
  expect(clock.convertTouchTime(4700)).toBe(clock.getTimeMs() - 300);
});

test('a press without a timestamp gets the current time', () => {
  expect(clock.convertTouchTime(undefined)).toBe(5000);
});
