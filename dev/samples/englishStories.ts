import { SUNFLOWER_COVER, SUNFLOWER_PICTURE } from './pictures/sunflowerPictures';
import { WHALE_COVER, WHALE_PICTURE } from './pictures/whalePictures';
import type { SampleBook } from './sampleBook';

export const SUNFLOWER_VIDEO_FILE_NAME = 'sunflower.mp4';

export const WHALE_STORY: SampleBook = {
  fields: {
    title: 'The Whale Who Hummed',
    author: 'Class 3B',
    heading: 'A Song at Sea',
    splitOnPeriod: true,
    imageLineIndex: 3,
    bodyRaw: [
      'Whale did not know any words. So she hummed.',
      'One night, a little boat was lost. Whale hummed low. Whale hummed long.',
      'The boat followed her song. It sailed all the way home.',
    ].join('\n'),
  },
  coverSvg: WHALE_COVER,
  picture: { svg: WHALE_PICTURE, description: 'A humming whale leads a boat to a lighthouse' },
  narration: { fileName: 'whale.aac' },
  isBuilt: true,
};

export const SUNFLOWER_STORY: SampleBook = {
  fields: {
    title: 'Our Sunflower',
    author: 'Garden Club',
    splitOnPeriod: true,
    bodyRaw: [
      'We put a seed in a pot. We gave it water. We gave it sun.',
      'Up came two leaves. Up came a bud.',
      'Now it is taller than us!',
    ].join('\n'),
  },
  coverSvg: SUNFLOWER_COVER,
  picture: { svg: SUNFLOWER_PICTURE, description: 'Four pots, from a seed to a tall sunflower' },
  video: { fileName: SUNFLOWER_VIDEO_FILE_NAME, lineIndex: 5, description: 'The sunflower grows' },
  narration: { fileName: 'sunflower.aac' },
};
