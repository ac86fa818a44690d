import type { Clip } from '@/domain/book';

/**
 * Returns the clips in the format of the newest one. Only one format can be joined without
 * re-encoding, and the newest is the one in which the author can record the remaining phrases.
 */
export function getJoinableClips(clips: readonly Clip[]): Clip[] {
  if (clips.length === 0) {
    return [];
  }
  const newestClip = clips.reduce((newest, clip) =>
    clip.recordedAt > newest.recordedAt ? clip : newest,
  );
  const { objectType, sampleRate, channelCount } = newestClip.format;
  return clips.filter(
    ({ format }) =>
      format.objectType === objectType &&
      format.sampleRate === sampleRate &&
      format.channelCount === channelCount,
  );
}
