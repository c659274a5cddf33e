import { parseBookText } from '../../lib/text/parseBookText';

export function parseBody(body, options = {}) {
  return parseBookText({
    title: 'だい',
    body,
    splitOnSpace: false,
    splitOnPeriod: false,
    ...options,
  });
}

export function listPhraseTexts(body, options) {
  return parseBody(body, options)
    .phrases.slice(1)
    .map((phrase) => phrase.text);
}
