// Rewrites media/ after a story changes: `npx tsx dev/samples/generateMedia.ts`.
// Needs espeak-ng and ffmpeg.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { getBookLanguage } from '@/domain/bookLanguage';
import { createUuid } from '@/domain/createUuid';
import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';

import { createFfmpegFile, encodePcm } from '../../test/support/audio/ffmpeg';
import { createSilence, getPcmDurationMs, joinPcm } from '../../test/support/audio/pcm';
import { createSpeech } from '../../test/support/audio/speech';
import { SUNFLOWER_VIDEO_FILE_NAME } from './englishStories';
import { drawSunflowerFrame } from './pictures/sunflowerPictures';
import { createSampleDocument, replaceKanjiWithReadings, type SampleBook } from './sampleBook';
import { STORIES } from './stories';

const LEADING_SILENCE_MS = 150;
const VIDEO_FRAME_COUNT = 100;

function writeMediaFile(fileName: string, content: Uint8Array | string): void {
  writeFileSync(path.join(__dirname, 'media', fileName), content);
}

/** Writes the ADTS file and, beside it, each phrase's end time in milliseconds, one a line. */
function writeNarration(story: SampleBook): void {
  if (!story.narration) return;
  const { fileName, phraseCount } = story.narration;
  const document = createSampleDocument(story, createUuid(), new Date());
  const language = getBookLanguage(document.book);
  const phraseSamples = getSpokenPhrases(document)
    .slice(0, phraseCount)
    .map((phrase) => createSpeech(replaceKanjiWithReadings(story, phrase.text), language))
    .map((speech) => joinPcm([createSilence(LEADING_SILENCE_MS), speech]));
  const boundaryTimesMs = phraseSamples.map((_, index) =>
    Math.round(getPcmDurationMs(joinPcm(phraseSamples.slice(0, index + 1)))),
  );

  writeMediaFile(fileName, encodePcm(joinPcm(phraseSamples), 'adts', ['-b:a', '32k']));
  writeMediaFile(`${fileName}.txt`, boundaryTimesMs.join('\n'));
}

function writeVideo(): void {
  const frames = Array.from({ length: VIDEO_FRAME_COUNT }, (_, index) => {
    const svg = drawSunflowerFrame(index / VIDEO_FRAME_COUNT);
    return new Resvg(svg, {
      fitTo: { mode: 'width', value: 640 },
      font: { loadSystemFonts: false },
    })
      .render()
      .asPng();
  });
  const ffmpegArguments = '-f image2pipe -i pipe:0 -c:v libx264 -pix_fmt yuv420p -crf 28'.split(
    ' ',
  );
  const video = createFfmpegFile(SUNFLOWER_VIDEO_FILE_NAME, ffmpegArguments, Buffer.concat(frames));
  writeMediaFile(SUNFLOWER_VIDEO_FILE_NAME, video);
}

STORIES.forEach(writeNarration);
writeVideo();
