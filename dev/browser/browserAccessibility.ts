import type { Accessibility } from '../../src/services/device/system';

export function createBrowserAccessibility(): Accessibility {
  const liveRegion = document.createElement('div');
  liveRegion.setAttribute('aria-live', 'polite');
  liveRegion.dataset.testid = 'live-region';
  liveRegion.style.cssText =
    'position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)';
  document.body.append(liveRegion);

  // A click focuses a control here but not on a phone, where only a keyboard shows the focus mark.
  const focusStyle = document.createElement('style');
  focusStyle.textContent = ':focus:not(:focus-visible) { outline: none !important }';
  document.head.append(focusStyle);

  return {
    // A new text node is announced even when it repeats the previous message.
    announceMessage: (message) => liveRegion.replaceChildren(message),
    moveFocus(target) {
      if (!(target instanceof HTMLElement)) return;
      // An element that is not a control accepts the focus only with an explicit tabindex.
      if (target.tabIndex < 0) target.setAttribute('tabindex', '-1');
      target.focus({ preventScroll: true });
    },
  };
}
