import type { BookDocument } from '@/domain/book';

import { renderFlowRules } from './flowRules';
import { renderHighlightRules } from './highlightRules';
import { renderPlayerRules } from './playerRules';
import { getTextLayout } from './textLayout';
import { renderTypographyRules } from './typographyRules';

export interface FontUrls {
  andika: string;
  bizUdGothic: string;
}

function renderFontFace(family: string, url: string | undefined): string {
  return url ? `@font-face { font-family: "${family}"; src: url("${url}"); }\n` : '';
}

/** A font without a URL is taken from the device, where it is installed. */
export function renderFontFaces({ andika, bizUdGothic }: Partial<FontUrls>): string {
  return renderFontFace('Andika', andika) + renderFontFace('BIZ UDGothic', bizUdGothic);
}

/** Renders the stylesheet of the text, for the EPUB, Preview and the Recording page. */
export function renderStylesheet(document: BookDocument, fontUrls: Partial<FontUrls>): string {
  const layout = getTextLayout(document);
  return [
    renderFontFaces(fontUrls),
    renderTypographyRules(layout),
    renderFlowRules(layout),
    renderHighlightRules(layout),
    renderPlayerRules(layout),
  ].join('');
}
