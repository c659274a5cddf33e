import { impactAsync } from 'expo-haptics';
import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test('playTap plays a light impact', () => {
  jest.mocked(impactAsync).mockResolvedValueOnce();
  haptics.playTap();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('playTap handles the rejection from a device without a motor', () => {
  const rejection = Promise.reject(new Error('Haptics are not available'));
  jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);
  haptics.playTap();
  expect(rejection.catch).toHaveBeenCalled();
});
