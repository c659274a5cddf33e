export interface Crypto {
  /** Lower-case hex SHA-256 of the text's UTF-8 bytes. */
  hashText(text: string): Promise<string>;
  createUuid(): string;
}

export interface Haptics {
  /** Never throws: a device may have no vibration motor. */
  playTap(): void;
}

export interface AppEnvironment {
  readonly appVersion: string;
  /** The operating system and its version, such as `ios 18.2`. */
  readonly platformName: string;
  /** ISO 639 codes, most preferred first. */
  getPreferredLanguages(): string[];
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Keeps the display on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Reports when the app leaves the foreground or the system covers it, and when it returns. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  /** Reports uncaught JavaScript errors. The platform's own handling still runs. */
  subscribeToUncaughtErrors(listener: (error: unknown) => Promise<void>): () => void;
  readClipboardText(): Promise<string>;
}

/** The ref of a mounted view. */
export interface FocusTarget {
  focus(): void;
}

export interface Accessibility {
  /** Speaks the message if a screen reader is running. */
  announceMessage(message: string): void;
  /** Moves screen-reader focus to the view, and keyboard focus where the platform allows it. */
  moveFocus(target: FocusTarget): void;
}
