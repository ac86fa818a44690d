import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { createPackageEntries } from '@/epub/package/packageEntries';
import { getEntryPath, HREFS } from '@/epub/package/packagePaths';

import { parseXml } from './readEpub';
import { createTestDocument, type TestBook } from './testBooks';

/** Not a whole number, like a duration from a packet count. */
const CLIP_DURATION_MS = 1000 / 3;

/** Renders and parses the package's documents, without audio or a zip. */
export function renderPackage(
  testBook: TestBook,
  modifiedAt = new Date('2026-04-01T09:00:00.123Z'),
) {
  const document = createTestDocument(testBook);
  const clipTimings = getSpokenPhrases(document).map((phrase, index) => ({
    phraseIndex: phrase.index,
    clipBeginMs: index * CLIP_DURATION_MS,
    clipEndMs: (index + 1) * CLIP_DURATION_MS,
  }));
  const entries = createPackageEntries(document, clipTimings, modifiedAt);

  function getEntryText(href: string) {
    return entries.textEntries.find(({ path }) => path === getEntryPath(href))?.text ?? '';
  }

  return {
    entries,
    opf: parseXml(getEntryText(HREFS.packageDocument)),
    smil: parseXml(getEntryText(HREFS.overlay)),
    nav: parseXml(getEntryText(HREFS.navigation)),
    coverPage: parseXml(getEntryText(HREFS.coverPage)),
    textPage: parseXml(getEntryText(HREFS.textPage)),
    stylesheet: getEntryText(HREFS.textStylesheet),
  };
}

/** Returns the values of an OPF element such as `dc:title`, or of a `meta` property. */
export function getMetadata(opf: Document, name: string) {
  return Array.from(opf.querySelectorAll('metadata > *'))
    .filter((element) => (element.getAttribute('property') ?? element.tagName) === name)
    .map((element) => element.textContent);
}
