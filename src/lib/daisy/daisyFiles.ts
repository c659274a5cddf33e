import { format } from 'date-fns/format';

import type { SmilLayout } from '../../types/settings';
import {
  GENERATOR_NAME,
  getAudioName,
  getPhraseId,
  getTotalDurationMs,
  listBookAssets,
  STYLESHEET_NAME,
  type BookFile,
  type BookModel,
} from '../book/bookModel';
import { formatClockValue, formatRoundedClockValue, formatSeconds } from '../book/clockValues';
import { writeContentHtml } from '../book/contentMarkup';
import { writeStylesheet } from '../book/stylesheet';
import { escapeMetadata, XML_DECLARATION } from '../book/xml';
import { createRange, sumBy } from '../math';

// https://www.daisy.org/z3986/specifications/daisy_202.html

const CONTENT_NAME = 'content.html';
const DAISY_FORMAT = 'Daisy 2.02';
const XHTML_PROLOG = `${XML_DECLARATION}
<!DOCTYPE html PUBLIC "-//W3C//DTD XHTML 1.0 Transitional//EN" "http://www.w3.org/TR/xhtml1/DTD/xhtml1-transitional.dtd">`;

/** Every file of a DAISY 2.02 book. */
export function listDaisyFiles(book: BookModel, smilLayout: SmilLayout): BookFile[] {
  const phraseIndices = createRange(0, book.audio.length);
  const smilGroups =
    smilLayout === 'single' ? [phraseIndices] : phraseIndices.map((index) => [index]);
  const files: BookFile[] = [
    { name: CONTENT_NAME, text: `${XHTML_PROLOG}\n${writeContentHtml(book)}` },
    { name: STYLESHEET_NAME, text: writeStylesheet(book) },
    ...listBookAssets(book),
  ];
  let elapsedMs = 0;
  for (const group of smilGroups) {
    const durationMs = sumBy(group, (index) => book.audio[index].durationMs);
    files.push({
      name: getSmilName(group[0]),
      text: writeSmil(book, group, elapsedMs, durationMs),
    });
    elapsedMs += durationMs;
  }
  const firstIndices = smilGroups.map((group) => group[0]);
  return [{ name: 'ncc.html', text: writeNcc(book, firstIndices, files.length + 1) }, ...files];
}

function getSmilName(firstPhraseIndex: number): string {
  return `${getPhraseId(firstPhraseIndex)}.smil`;
}

/** Players find SMIL files only through the NCC, so the first phrase of each has an entry. */
function writeNcc(
  book: BookModel,
  entryPhraseIndices: readonly number[],
  fileCount: number,
): string {
  const entries = entryPhraseIndices.map((index) => {
    const id = getPhraseId(index);
    const link = `<a href="${getSmilName(index)}#par-${id}">${escapeMetadata(book.text.phrases[index].text)}</a>`;
    return index === 0
      ? `<h1 class="title" id="nav-${id}">${link}</h1>`
      : `<div class="group" id="nav-${id}">${link}</div>`;
  });
  const metadata = writeMetaElements({
    'dc:title': book.title,
    'dc:creator': book.author,
    'dc:publisher': book.publisher,
    'dc:identifier': book.identifier,
    'dc:language': book.language,
    'dc:date': format(book.builtAt, 'yyyy-MM-dd'),
    'dc:format': DAISY_FORMAT,
    'ncc:charset': 'utf-8',
    'ncc:tocItems': entries.length,
    'ncc:totalTime': formatRoundedClockValue(getTotalDurationMs(book)),
    'ncc:pageFront': 0,
    'ncc:pageNormal': 0,
    'ncc:pageSpecial': 0,
    'ncc:depth': 1,
    'ncc:files': fileCount,
    'ncc:generator': GENERATOR_NAME,
    'ncc:multimediaType': 'audioFullText',
  });
  return `${XHTML_PROLOG}
<html xmlns="http://www.w3.org/1999/xhtml" lang="${book.language}" xml:lang="${book.language}">
<head>
<meta http-equiv="Content-Type" content="text/html; charset=utf-8" />
<title>${escapeMetadata(book.title)}</title>
${metadata}
</head>
<body>
${entries.join('\n')}
</body>
</html>
`;
}

function writeSmil(
  book: BookModel,
  phraseIndices: readonly number[],
  elapsedMs: number,
  durationMs: number,
): string {
  const pars = phraseIndices.map((index) => {
    const id = getPhraseId(index);
    const clipEnd = formatSeconds(book.audio[index].durationMs);
    return `<par endsync="last" id="par-${id}">
<text src="${CONTENT_NAME}#${id}" id="text-${id}" />
<audio src="${getAudioName(index)}" clip-begin="npt=0.000s" clip-end="npt=${clipEnd}" id="audio-${id}" />
</par>`;
  });
  const metadata = writeMetaElements({
    'dc:format': DAISY_FORMAT,
    'dc:identifier': book.identifier,
    'ncc:totalElapsedTime': formatClockValue(elapsedMs),
    'ncc:timeInThisSmil': formatClockValue(durationMs),
  });
  return `${XML_DECLARATION}
<!DOCTYPE smil PUBLIC "-//W3C//DTD SMIL 1.0//EN" "http://www.w3.org/TR/REC-smil/SMIL10.dtd">
<smil>
<head>
${metadata}
<layout><region id="txtView" /></layout>
</head>
<body>
<seq dur="${formatSeconds(durationMs)}">
${pars.join('\n')}
</seq>
</body>
</smil>
`;
}

function writeMetaElements(values: Record<string, string | number>): string {
  return Object.entries(values)
    .map(([name, value]) => `<meta name="${name}" content="${escapeMetadata(String(value))}" />`)
    .join('\n');
}
