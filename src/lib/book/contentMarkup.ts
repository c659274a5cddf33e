import {
  getMediaName,
  getPhraseId,
  getPosterName,
  STYLESHEET_NAME,
  type BookModel,
} from './bookModel';
import { escapeMetadata, escapeXml } from './xml';
import type { MediaItem } from '../../types/project';
import type { TextLine, TextRun, TextSegment } from '../../types/text';

/** The `html` element of the content document, the same for DAISY and EPUB. */
export function writeContentHtml(book: BookModel): string {
  const [titleLine, ...bodyLines] = book.text.lines;
  const blocks = [`<h1 class="title">${writeSegments(titleLine)}</h1>`];
  for (const line of bodyLines) {
    for (const item of book.media) {
      if (item.paragraphIndex === line.paragraphIndex)
        blocks.push(`<div class="media">${writeMedia(item)}</div>`);
    }
    blocks.push(line.paragraphIndex === null ? '<p><br /></p>' : `<p>${writeSegments(line)}</p>`);
  }
  return `<html xmlns="http://www.w3.org/1999/xhtml" lang="${book.language}" xml:lang="${book.language}">
<head>
<meta http-equiv="Content-Type" content="text/html; charset=utf-8" />
<title>${escapeMetadata(book.title)}</title>
<link rel="stylesheet" type="text/css" href="${STYLESHEET_NAME}" />
</head>
<body class="${book.direction}">
${blocks.join('\n')}
</body>
</html>
`;
}

function writeSegments(line: TextLine): string {
  return line.segments.map(writeSegment).join('');
}

function writeSegment({ phraseIndex, runs }: TextSegment): string {
  const markup = runs.map(writeRun).join('');
  return phraseIndex === null ? markup : `<span id="${getPhraseId(phraseIndex)}">${markup}</span>`;
}

function writeRun({ text, reading }: TextRun): string {
  if (reading === null) return escapeXml(text);
  return `<ruby><rb>${escapeXml(text)}</rb><rp>（</rp><rt>${escapeXml(reading)}</rt><rp>）</rp></ruby>`;
}

function writeMedia(item: MediaItem): string {
  const description = escapeXml(item.description);
  if (item.kind === 'image') return `<img src="${getMediaName(item)}" alt="${description}" />`;
  // A player without video shows the poster inside the element.
  const poster = getPosterName(item);
  return `<video src="${getMediaName(item)}" poster="${poster}" controls="controls" title="${description}"><img src="${poster}" alt="${description}" /></video>`;
}
