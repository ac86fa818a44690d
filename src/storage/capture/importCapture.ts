import type { Clip } from '@/domain/book';
import { planClips } from '@/domain/recording/clips/planClips';
import type { Segment } from '@/domain/recording/clips/segment';
import { getDurationMs } from '@/media/audio/aac';
import { readAudioFile } from '@/media/audio/audioFile';
import type { Services } from '@/services/Services';

import { createThrottledYield } from './createThrottledYield';
import { cutClips, hasClipAudio } from './cutClips';

interface CaptureImport {
  /** An ADTS or MP4 file. It is only read. */
  capturePath: string;
  bookDirectory: string;
  /** The spoken phrases, in order. */
  phraseIds: readonly string[];
  /** The end time of each phrase. The first phrase starts at 0. */
  boundaryTimesMs: readonly number[];
}

/** Cuts a capture that has no journal, as if Record had been pressed at each boundary time. */
export async function importCapture(
  { clock, fileSystem }: Pick<Services, 'clock' | 'fileSystem'>,
  { capturePath, bookDirectory, phraseIds, boundaryTimesMs }: CaptureImport,
): Promise<Clip[]> {
  if (boundaryTimesMs.length !== phraseIds.length) {
    throw new Error(
      `boundaryTimesMs has ${boundaryTimesMs.length} items for ${phraseIds.length} spoken phrases`,
    );
  }
  const recordedAt = clock.getDate().toISOString();
  const segments = phraseIds.map((phraseId, index): Segment => {
    const startMs = boundaryTimesMs[index - 1] ?? 0;
    const endMs = boundaryTimesMs[index] ?? 0;
    return { phraseId, ending: 'record', startMs, endMs, recordedAt, samples: [] };
  });
  const plans = Array.from(planClips(segments));

  const audioFile = await readAudioFile(fileSystem, capturePath);
  plans.forEach((plan, index) => {
    if (!hasClipAudio(audioFile, plan, true)) {
      const durationMs = Math.round(getDurationMs(audioFile.format, audioFile.packetCount));
      throw new Error(
        `boundaryTimesMs[${index}] ${plan.endMs} must be at least one packet after ` +
          `${plan.startMs} and within capture durationMs ${durationMs}`,
      );
    }
  });

  const yieldControl = createThrottledYield(clock);
  const candidates = await cutClips(fileSystem, audioFile, plans, { bookDirectory, yieldControl });
  return candidates.map((candidate) => candidate.clip);
}
