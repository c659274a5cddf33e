import { AccessibilityInfo } from 'react-native';
import { accessibility } from '../accessibility';

test('announceMessage queues behind the current speech', () => {
  accessibility.announceMessage('Saved');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

test('moveFocus moves the screen reader', () => {
  const target = { focus: jest.fn() };
  accessibility.moveFocus(target);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(target, 'focus');
});
