import { hasKanaOrKanji } from './characters';
import { splitGraphemes } from './graphemes';

const JAPANESE_CHARACTER_COUNT = 10;
const ENGLISH_WORD_COUNT = 4;
/** Code units examined, so that the cost does not depend on the length of the text. */
const SAMPLE_LENGTH = 80;

function splitSample(sample: string): { tokens: string[]; tokenCount: number } {
  return hasKanaOrKanji(sample) || !sample.includes(' ')
    ? { tokens: splitGraphemes(sample), tokenCount: JAPANESE_CHARACTER_COUNT }
    : { tokens: sample.match(/\S+\s*/g) ?? [], tokenCount: ENGLISH_WORD_COUNT };
}

/** Returns the first few words of `text`, followed by an ellipsis when there are more. */
export function getLeadingExcerpt(text: string): string {
  const trimmedText = text.trim();
  const { tokens, tokenCount } = splitSample(trimmedText.slice(0, SAMPLE_LENGTH));
  const excerpt = tokens.slice(0, tokenCount).join('').trim();
  return excerpt === trimmedText ? excerpt : `${excerpt}…`;
}

/** Returns the last few words of `text`, preceded by an ellipsis when there are more. */
export function getTrailingExcerpt(text: string): string {
  const trimmedText = text.trim();
  const { tokens, tokenCount } = splitSample(trimmedText.slice(-SAMPLE_LENGTH));
  const excerpt = tokens.slice(-tokenCount).join('').trim();
  return excerpt === trimmedText ? excerpt : `…${excerpt}`;
}
