import type { ReadingComfort } from '../types/project';
import type { Settings } from '../types/settings';

export const DEFAULT_SETTINGS: Settings = {
  defaultDirection: 'horizontal',
  defaultSplitOnSpace: false,
  defaultSplitOnPeriod: false,
  defaultFontSize: 24,
  crashReports: false,
  language: 'system',
  appearance: 'system',
  publisher: '',
  smilLayout: 'single',
  playbackRate: 1,
  controlsFirst: false,
  keyShortcuts: true,
  readerDebounceMs: 500,
  hasSeenRecordingIntro: false,
};

export const DEFAULT_COMFORT: ReadingComfort = {
  lineSpacing: 'normal',
  letterSpacing: 'normal',
  paperColor: 'default',
  rubyDisplay: 'shown',
  focusView: false,
};
