import type { BookDocument, MediaItem } from '@/domain/book';
import { getBookLanguage } from '@/domain/bookLanguage';
import { getCoverItem } from '@/domain/mediaItems';
import { isBlankText } from '@/domain/text/characters';
import { formatClockValue } from '@/epub/clipTiming';
import { renderPlainTitle } from '@/epub/markup/bookTitle';
import { escapeXml } from '@/epub/markup/escapeXml';
import { OVERLAY_ACTIVE_CLASS, OVERLAY_PLAYBACK_CLASS } from '@/page/markupNames';

import { getAccessibilityMetadata } from './accessibilityMetadata';
import {
  getManifestId,
  getMediaHref,
  getPackagedMediaItems,
  hasEmbeddedFont,
  HREFS,
} from './packagePaths';
import { XML_DECLARATION } from './xmlDocuments';

const XHTML_MEDIA_TYPE = 'application/xhtml+xml';

function renderMeta(property: string, value: string): string {
  return `<meta property="${property}">${value}</meta>`;
}

function renderMetadata(document: BookDocument, durationMs: number, modifiedAt: Date): string[] {
  const { book } = document;
  const coverItem = getCoverItem(document);
  const duration = formatClockValue(durationMs);
  return [
    `<dc:identifier id="book-id">urn:uuid:${escapeXml(book.id)}</dc:identifier>`,
    `<dc:title>${renderPlainTitle(book)}</dc:title>`,
    ...(isBlankText(book.author)
      ? []
      : [`<dc:creator>${escapeXml(book.author).trim()}</dc:creator>`]),
    `<dc:language>${getBookLanguage(book)}</dc:language>`,
    renderMeta('dcterms:modified', modifiedAt.toISOString().replace(/\.\d+Z$/, 'Z')),
    renderMeta('media:duration', duration),
    `<meta property="media:duration" refines="#overlay">${duration}</meta>`,
    renderMeta('media:active-class', OVERLAY_ACTIVE_CLASS),
    renderMeta('media:playback-active-class', OVERLAY_PLAYBACK_CLASS),
    // Without this, Apple Books replaces the book's font families with its own.
    renderMeta('ibooks:specified-fonts', 'true'),
    ...Object.entries(getAccessibilityMetadata(document)).flatMap(([property, values]) =>
      values.map((value) => renderMeta(property, value)),
    ),
    // The EPUB 2 form, from which file managers take the thumbnail.
    ...(coverItem ? [`<meta name="cover" content="${getManifestId(coverItem)}"/>`] : []),
  ];
}

function renderItem(id: string, href: string, mediaType: string, attributes = ''): string {
  return `<item id="${id}" href="${href}" media-type="${mediaType}" ${attributes}/>`;
}

function renderMediaItem(item: MediaItem): string {
  const attributes = item.isCover ? 'properties="cover-image"' : '';
  return renderItem(getManifestId(item), getMediaHref(item), item.mediaType, attributes);
}

function renderManifest(document: BookDocument): string[] {
  return [
    renderItem('nav', HREFS.navigation, XHTML_MEDIA_TYPE, 'properties="nav"'),
    renderItem('cover-page', HREFS.coverPage, XHTML_MEDIA_TYPE),
    renderItem('cover-stylesheet', HREFS.coverStylesheet, 'text/css'),
    renderItem(
      'text-page',
      HREFS.textPage,
      XHTML_MEDIA_TYPE,
      'properties="scripted svg" media-overlay="overlay"',
    ),
    renderItem('text-stylesheet', HREFS.textStylesheet, 'text/css'),
    renderItem('overlay', HREFS.overlay, 'application/smil+xml'),
    renderItem('narration', HREFS.audio, 'audio/mp4'),
    ...(hasEmbeddedFont(document) ? [renderItem('font', HREFS.font, 'font/ttf')] : []),
    ...getPackagedMediaItems(document).map(renderMediaItem),
  ];
}

/** Renders the OPF file. */
export function renderPackageDocument(
  document: BookDocument,
  durationMs: number,
  modifiedAt: Date,
): string {
  const { book } = document;
  return `${XML_DECLARATION}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id" xml:lang="${getBookLanguage(book)}" prefix="ibooks: http://vocabulary.itunes.apple.com/rdf/ibooks/vocabulary-extensions-1.0/">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
${renderMetadata(document, durationMs, modifiedAt).join('\n')}
</metadata>
<manifest>
${renderManifest(document).join('\n')}
</manifest>
<spine page-progression-direction="${book.direction === 'vertical' ? 'rtl' : 'ltr'}">
<itemref idref="cover-page"/>
<itemref idref="text-page"/>
</spine>
</package>
`;
}
