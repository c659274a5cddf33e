import { mkdirSync, readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';
import {
  initGlobalConverters_GENERIC,
  initGlobalConverters_SHARED,
} from 'r2-shared-js/dist/es8-es2017/src/init-globals';
import { DaisyParsePromise } from 'r2-shared-js/dist/es8-es2017/src/parser/daisy';
import { convertDaisyToReadiumWebPub } from 'r2-shared-js/dist/es8-es2017/src/parser/daisy-convert-to-epub';
import {
  EpubParsePromise,
  getAllMediaOverlays,
} from 'r2-shared-js/dist/es8-es2017/src/parser/epub';

// r2-shared-js is the engine of Thorium Reader. Both functions return what it would play, in order.

initGlobalConverters_SHARED();
initGlobalConverters_GENERIC();

export async function listDaisyPhrases(zipPath) {
  const outputDirectory = `${zipPath}-webpub`;
  mkdirSync(outputDirectory, { recursive: true });
  const entries = unzipSync(
    readFileSync(
      await convertDaisyToReadiumWebPub(outputDirectory, await DaisyParsePromise(zipPath)),
    ),
  );
  const readJson = (name) => JSON.parse(strFromU8(entries[name]));
  const overlayLinks = readJson('manifest.json').readingOrder.flatMap(
    (link) => link.alternate ?? [],
  );
  return overlayLinks.flatMap((link) => resolveOverlay(readJson(link.href), entries));
}

export async function listEpubPhrases(epubPath) {
  const publication = await EpubParsePromise(epubPath);
  const toNode = (overlay) => ({
    text: overlay.Text,
    audio: overlay.Audio,
    narration: overlay.Children?.map(toNode),
  });
  const overlays = (await getAllMediaOverlays(publication)).map(toNode);
  publication.freeDestroy();
  return overlays.flatMap((overlay) => resolveOverlay(overlay, unzipSync(readFileSync(epubPath))));
}

function resolveOverlay({ text, audio, narration = [] }, entries) {
  if (!audio) return narration.flatMap((child) => resolveOverlay(child, entries));
  const [pageName, id] = text.split('#');
  const element = new DOMParser()
    .parseFromString(strFromU8(entries[pageName]).trimStart(), 'text/xml')
    .getElementById(id);
  for (const annotation of ['rt', 'rp'].flatMap((tag) => [...element.getElementsByTagName(tag)])) {
    annotation.parentNode.removeChild(annotation);
  }
  return [{ text: element.textContent, mp3: entries[audio.split('#')[0]] }];
}
