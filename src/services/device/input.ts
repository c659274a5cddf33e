export type ShortcutKey = 'space' | 'enter' | 'digit1';

export interface ShortcutKeyEvent {
  readonly key: ShortcutKey;
  /** When the key went down, on the `Clock`. */
  readonly timeMs: number;
  /** True if the user moved the focus to a control with the keyboard, not by a tap or click. */
  readonly hasFocusedControl: boolean;
}

export interface HardwareKeyboard {
  /**
   * Reports each press once, however long the key is held. When the listener returns true, the
   * press activates no focused control. Subscribing may take the focus from a text field.
   */
  subscribe(listener: (event: ShortcutKeyEvent) => boolean): () => void;
}

/** Android's back button, or Escape in a browser. Only the latest subscriber is called. */
export interface SystemBack {
  subscribe(listener: () => void): () => void;
}

/** A monotonic clock in milliseconds, with an arbitrary origin. */
export interface Clock {
  getTimeMs(): number;
  /** Converts `nativeEvent.timestamp` of the touch that is being handled to this clock. */
  convertTouchTime(touchTimestamp: number): number;
}
