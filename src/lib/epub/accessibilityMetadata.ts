import type { Language } from '../../types/project';
import type { BookModel } from '../book/bookModel';

// The summary follows the book's language, not the app's.
const SUMMARIES: Record<Language, { narrated: string; undescribed: string; video: string }> = {
  en: {
    narrated: 'The whole text has recorded narration, synchronised phrase by phrase.',
    undescribed: ' Some pictures have no description.',
    video: ' The video has no added captions or audio description.',
  },
  ja: {
    narrated: '本文全体に、フレーズごとに同期した録音音声がついています。',
    undescribed: '説明のない画像があります。',
    video: '動画に字幕や音声解説は追加されていません。',
  },
};

/** Schema.org properties, as `[name, value]`, that claim only what the book is known to have. */
export function listAccessibilityProperties({
  media,
  text,
  language,
}: BookModel): [string, string][] {
  const hasVideo = media.some((item) => item.kind === 'video');
  const isDescribed = media.every((item) => item.description.trim() !== '');
  const hasRuby = text.phrases.some((phrase) => phrase.runs.some((run) => run.reading !== null));
  const summary = SUMMARIES[language];
  const nonTextModes = hasVideo ? 'visual,auditory' : 'visual';

  const properties: [string, string][] = [
    ['accessMode', 'textual'],
    ['accessMode', 'auditory'],
    ['accessModeSufficient', isDescribed && !hasVideo ? 'textual' : `textual,${nonTextModes}`],
    ['accessibilityFeature', 'synchronizedAudioText'],
    ['accessibilityFeature', 'displayTransformability'],
    ['accessibilityFeature', 'readingOrder'],
    ['accessibilityFeature', 'tableOfContents'],
    // A user's video may flash.
    ['accessibilityHazard', hasVideo ? 'unknown' : 'none'],
    [
      'accessibilitySummary',
      summary.narrated + (isDescribed ? '' : summary.undescribed) + (hasVideo ? summary.video : ''),
    ],
  ];
  if (media.length > 0) properties.push(['accessMode', 'visual']);
  if (media.length > 0 && isDescribed) properties.push(['accessibilityFeature', 'alternativeText']);
  if (hasRuby) properties.push(['accessibilityFeature', 'rubyAnnotations']);
  return properties;
}
