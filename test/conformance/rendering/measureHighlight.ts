import { writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';
import { PNG } from 'pngjs';

import {
  getPhraseElementId,
  OVERLAY_ACTIVE_CLASS,
  PHRASE_CLASS,
  PLAYER_IDS,
} from '@/page/markupNames';

import type { BrowserEngine } from './BrowserEngine';
import { findDifferingPixels, getContrastRatio, getPixelDistance } from './pixels';

/** In each test book, this phrase has a neighbour on both sides. */
const PHRASE = `document.getElementById('${getPhraseElementId(3)}')`;
/** Large enough for every stroke to cover whole pixels. */
const FONT_SIZE_PX = 32;
const MIN_GLYPH_DISTANCE = 64;
const MIN_FILL_DISTANCE = 48;
/** Antialiasing differs between light and dark text; a moved edge changes coverage by more. */
const MAX_COVERAGE_DIFFERENCE = 0.6;

const NO_GLYPHS_STYLE = '-webkit-text-fill-color: transparent;';
const NO_FILL_STYLE = 'background: none !important; box-shadow: none;';

async function captureState(
  engine: BrowserEngine,
  stateName: string,
  className: string,
  style = '',
) {
  await engine.evaluateExpression(`new Promise((resolve) => {
    ${PHRASE}.className = '${PHRASE_CLASS} ${className}';
    ${PHRASE}.style.cssText = '${style}';
    requestAnimationFrame(() => requestAnimationFrame(resolve));
  })`);
  const screenshot = await engine.takeScreenshot();
  await writeFile(test.info().outputPath(`${stateName}.png`), screenshot);
  return PNG.sync.read(screenshot);
}

function findMaximum(pixelIndexes: number[], getValue: (pixelIndex: number) => number) {
  return pixelIndexes.reduce((maximum, index) => Math.max(maximum, getValue(index)), 0);
}

/** Returns a function that gives the share of a pixel that glyphs cover, whatever their colour. */
function createCoverageReader(withGlyphs: PNG, withoutGlyphs: PNG, glyphPixels: number[]) {
  const getDistance = (index: number) => getPixelDistance(withGlyphs, withoutGlyphs, index);
  const fullDistance = findMaximum(glyphPixels, getDistance);
  return (index: number) => getDistance(index) / fullDistance;
}

/** Compares screenshots of one phrase: plain and highlighted, each with and without its glyphs. */
export async function measureHighlight(
  engine: BrowserEngine,
  url: string,
  className = OVERLAY_ACTIVE_CLASS,
) {
  await engine.loadPage(url);
  await engine.evaluateExpression(`(async () => {
    document.getElementById('${PLAYER_IDS.root}').style.display = 'none';
    document.body.style.fontSize = '${FONT_SIZE_PX}px';
    await document.fonts.ready;
  })()`);
  const plain = await captureState(engine, 'plain', '');
  const background = await captureState(engine, 'background', '', NO_GLYPHS_STYLE);
  const highlighted = await captureState(engine, 'highlighted', className);
  const fill = await captureState(engine, 'fill', className, NO_GLYPHS_STYLE);
  const otherText = await captureState(
    engine,
    'other-text',
    className,
    NO_GLYPHS_STYLE + NO_FILL_STYLE,
  );

  const glyphPixels = findDifferingPixels(plain, background, MIN_GLYPH_DISTANCE);
  if (glyphPixels.length === 0) throw new Error(`measured phrase is not visible at url ${url}`);
  const getPlainCoverage = createCoverageReader(plain, background, glyphPixels);
  const getHighlightedCoverage = createCoverageReader(highlighted, fill, glyphPixels);
  const glyphPixelsInEitherState = glyphPixels.concat(
    findDifferingPixels(highlighted, fill, MIN_GLYPH_DISTANCE),
  );
  const movedPhrasePixels = glyphPixelsInEitherState.filter(
    (index) =>
      Math.abs(getPlainCoverage(index) - getHighlightedCoverage(index)) > MAX_COVERAGE_DIFFERENCE,
  );
  const movedOtherPixels = findDifferingPixels(background, otherText, MIN_GLYPH_DISTANCE);
  // Inside the strokes, where no antialiasing mixes in the fill.
  const contrastRatios = glyphPixels
    .filter((index) => getPlainCoverage(index) === 1)
    .map((index) => getContrastRatio(highlighted, fill, index));

  return {
    /** The lowest ratio in the phrase and its ruby. */
    contrastRatio: contrastRatios.reduce((minimum, ratio) => Math.min(minimum, ratio)),
    /** Pixels of the phrase and its ruby that have no fill behind them. */
    uncoveredPixelCount: glyphPixels.filter(
      (index) => getPixelDistance(fill, background, index) < MIN_FILL_DISTANCE,
    ).length,
    movedPixelCount: movedPhrasePixels.length + movedOtherPixels.length,
  };
}
