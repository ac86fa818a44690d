import type { BookDocument, MediaItem, Phrase } from '@/domain/book';
import { getBookLanguage } from '@/domain/bookLanguage';
import { groupItems } from '@/domain/groupItems';
import { getMediaItemsByParagraph } from '@/domain/mediaPlacement';
import { getPhraseField, isBodyPhrase } from '@/domain/phrases/splitPhrases';
import { hasBlankLine } from '@/domain/text/lines';
import { getBookLabels } from '@/epub/bookLabels';
import { HEADING_ID, STANZA_START_CLASS, STORY_ID } from '@/page/markupNames';

import { getMediaLabel, renderFigure, renderPicture } from './mediaMarkup';
import { renderPhrase } from './phraseMarkup';

interface BodyMarkupOptions {
  /** Returns an unescaped URL. */
  getMediaUrl(mediaItem: MediaItem): string;
  /** Returns the content of the video's figure. `label` is unescaped text. */
  renderVideo(video: MediaItem, label: string): string;
}

function isStanzaStart({ book, phrases }: BookDocument, phrase: Phrase): boolean {
  const previousPhrase = phrases[phrase.index - 1];
  return (
    previousPhrase !== undefined &&
    isBodyPhrase(previousPhrase) &&
    hasBlankLine(book.bodyRaw.slice(previousPhrase.end, phrase.start))
  );
}

function wrapParagraph(document: BookDocument, firstPhrase: Phrase, markup: string): string {
  if (firstPhrase.isTitle) return `<h1>${markup}</h1>`;
  if (firstPhrase.isHeading) return `<h2 id="${HEADING_ID}">${markup}</h2>`;
  if (firstPhrase.isBlank) return '<div class="empty-line"></div>';
  if (isStanzaStart(document, firstPhrase)) return `<p class="${STANZA_START_CLASS}">${markup}</p>`;
  return `<p>${markup}</p>`;
}

/** Renders the stored phrases and the media, for the EPUB, Preview and the Recording page. */
export function renderBodyMarkup(document: BookDocument, options: BodyMarkupOptions): string {
  const language = getBookLanguage(document.book);
  const labels = getBookLabels(document.book);
  const spansByField = groupItems(document.rubySpans, (span) => span.field);
  const phrasesByParagraph = groupItems(document.phrases, (phrase) => phrase.paragraphIndex);
  const mediaItemsByParagraph = getMediaItemsByParagraph(document);

  function renderParagraph(phrases: Phrase[]): string {
    const [firstPhrase] = phrases;
    if (!firstPhrase) return '';
    const fieldSpans = spansByField.get(getPhraseField(firstPhrase)) ?? [];
    const markup = phrases.map((phrase) => renderPhrase(phrase, fieldSpans, language)).join('');
    return wrapParagraph(document, firstPhrase, markup);
  }

  function renderMediaItem(item: MediaItem): string {
    const markup =
      item.kind === 'video'
        ? options.renderVideo(item, getMediaLabel(item, labels.video))
        : renderPicture(item, options.getMediaUrl(item), getMediaLabel(item, labels.picture));
    return renderFigure(item, document.book.direction, markup);
  }

  const blocks = Array.from(phrasesByParagraph).flatMap(([paragraphIndex, phrases]) => [
    renderParagraph(phrases),
    ...(mediaItemsByParagraph.get(paragraphIndex) ?? []).map(renderMediaItem),
  ]);
  return `<section id="${STORY_ID}" class="story">\n${blocks.join('\n')}\n</section>`;
}
