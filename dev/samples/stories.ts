import { SUNFLOWER_STORY, WHALE_STORY } from './englishStories';
import { BAKERY_STORY, FROG_STORY, RABBIT_STORY } from './japaneseStories';
import type { SampleBook } from './sampleBook';

/** In the order in which Library lists them. */
export const STORIES: SampleBook[] = [
  BAKERY_STORY,
  WHALE_STORY,
  FROG_STORY,
  SUNFLOWER_STORY,
  RABBIT_STORY,
];
