import { listAccessibilityProperties } from './accessibilityMetadata';
import {
  getAudioName,
  getPhraseId,
  getTotalDurationMs,
  listBookAssets,
  STYLESHEET_NAME,
  type BookAsset,
  type BookFile,
  type BookModel,
} from '../book/bookModel';
import { formatClockValue, formatSeconds } from '../book/clockValues';
import { writeContentHtml } from '../book/contentMarkup';
import { ACTIVE_PHRASE_CLASS, writeStylesheet } from '../book/stylesheet';
import { escapeMetadata, XML_DECLARATION } from '../book/xml';

// https://www.w3.org/TR/epub-33/

export const EPUB_MIME_TYPE = 'application/epub+zip';
const PACKAGE_DIRECTORY = 'EPUB';
const PACKAGE_NAME = 'package.opf';
const CONTENT_NAME = 'content.xhtml';
const NAVIGATION_NAME = 'nav.xhtml';
const OVERLAY_NAME = 'overlay.smil';
const HTML_PROLOG = `${XML_DECLARATION}\n<!DOCTYPE html>`;

const CONTAINER = `${XML_DECLARATION}
<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
<rootfiles><rootfile full-path="${PACKAGE_DIRECTORY}/${PACKAGE_NAME}" media-type="application/oebps-package+xml" /></rootfiles>
</container>
`;

/** Every entry of an EPUB 3 with Media Overlays, in order: `mimetype` must come first. */
export function listEpubFiles(book: BookModel): BookFile[] {
  const assets = listBookAssets(book);
  const packageFiles: BookFile[] = [
    { name: PACKAGE_NAME, text: writePackage(book, assets) },
    { name: NAVIGATION_NAME, text: writeNavigation(book) },
    { name: CONTENT_NAME, text: `${HTML_PROLOG}\n${writeContentHtml(book)}` },
    { name: OVERLAY_NAME, text: writeOverlay(book) },
    { name: STYLESHEET_NAME, text: writeStylesheet(book) },
    ...assets,
  ];
  return [
    { name: 'mimetype', text: EPUB_MIME_TYPE },
    { name: 'META-INF/container.xml', text: CONTAINER },
    ...packageFiles.map((file) => ({ ...file, name: `${PACKAGE_DIRECTORY}/${file.name}` })),
  ];
}

function writePackage(book: BookModel, assets: readonly BookAsset[]): string {
  const duration = formatClockValue(getTotalDurationMs(book));
  const accessibility = listAccessibilityProperties(book).map(
    ([name, value]) => `<meta property="schema:${name}">${value}</meta>`,
  );
  const assetItems = assets.map(
    ({ name, mimeType }, index) =>
      `<item id="asset${index}" href="${name}" media-type="${mimeType}" />`,
  );
  return `${XML_DECLARATION}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id" xml:lang="${book.language}">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="book-id">${book.identifier}</dc:identifier>
<dc:title>${escapeMetadata(book.title)}</dc:title>
<dc:creator>${escapeMetadata(book.author)}</dc:creator>
<dc:publisher>${escapeMetadata(book.publisher)}</dc:publisher>
<dc:language>${book.language}</dc:language>
<meta property="dcterms:modified">${book.builtAt.toISOString().replace(/\.\d+Z$/, 'Z')}</meta>
<meta property="media:duration">${duration}</meta>
<meta property="media:duration" refines="#overlay">${duration}</meta>
<meta property="media:active-class">${ACTIVE_PHRASE_CLASS}</meta>
${accessibility.join('\n')}
</metadata>
<manifest>
<item id="nav" href="${NAVIGATION_NAME}" media-type="application/xhtml+xml" properties="nav" />
<item id="content" href="${CONTENT_NAME}" media-type="application/xhtml+xml" media-overlay="overlay" />
<item id="overlay" href="${OVERLAY_NAME}" media-type="application/smil+xml" />
<item id="style" href="${STYLESHEET_NAME}" media-type="text/css" />
${assetItems.join('\n')}
</manifest>
<spine page-progression-direction="${book.direction === 'vertical' ? 'rtl' : 'ltr'}"><itemref idref="content" /></spine>
</package>
`;
}

function writeNavigation(book: BookModel): string {
  const title = escapeMetadata(book.title);
  return `${HTML_PROLOG}
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${book.language}" xml:lang="${book.language}">
<head><title>${title}</title></head>
<body>
<nav epub:type="toc" role="doc-toc"><ol><li><a href="${CONTENT_NAME}#${getPhraseId(0)}">${title}</a></li></ol></nav>
</body>
</html>
`;
}

function writeOverlay(book: BookModel): string {
  const pars = book.audio.map(({ durationMs }, index) => {
    const id = getPhraseId(index);
    return `<par id="par-${id}"><text src="${CONTENT_NAME}#${id}" /><audio src="${getAudioName(index)}" clipBegin="0.000s" clipEnd="${formatSeconds(durationMs)}" /></par>`;
  });
  return `${XML_DECLARATION}
<smil xmlns="http://www.w3.org/ns/SMIL" version="3.0">
<body>
${pars.join('\n')}
</body>
</smil>
`;
}
