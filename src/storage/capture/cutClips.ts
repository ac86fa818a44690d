import { createUuid } from '@/domain/createUuid';
import type { ClipCandidate } from '@/domain/recording/clips/clipCandidates';
import type { ClipPlan } from '@/domain/recording/clips/planClips';
import { getDurationMs, getPacketIndex } from '@/media/audio/aac';
import type { AudioFile } from '@/media/audio/audioFile';
import type { PacketRange } from '@/media/audio/packetTable';
import { writeClipFile } from '@/media/audio/writeClipFile';
import type { FileSystem } from '@/services/FileSystem';
import { CLIPS_DIRECTORY, getClipLocalPath } from '@/storage/fileLayout';
import { removeObsoletePath } from '@/storage/removeObsoletePath';

/** Android reports wall-clock time as the position, which can be this far ahead of the audio. */
const MAX_POSITION_LEAD_MS = 1000;

interface CutOptions {
  bookDirectory: string;
  yieldControl(): Promise<void>;
  onProgress?(fraction: number): void;
}

/**
 * True when `audioFile` holds the whole phrase. A truncated file must reach the phrase's last
 * packet; a file that `isComplete` lacks nothing, so a time slightly past its end is clamped.
 */
export function hasClipAudio(audioFile: AudioFile, plan: ClipPlan, isComplete: boolean): boolean {
  const { format, packetCount } = audioFile;
  const { startIndex, endIndex } = getPacketRange(audioFile, plan);
  const toleranceMs = isComplete ? MAX_POSITION_LEAD_MS : getDurationMs(format, 1);
  const missingMs = plan.requiredEndMs - getDurationMs(format, packetCount);
  return startIndex < endIndex && missingMs <= toleranceMs;
}

/**
 * Writes one M4A file for each plan, without re-encoding. Adjacent plans share a packet boundary,
 * so no audio is lost between them. Leaves no file after a rejection.
 */
export async function cutClips(
  fileSystem: FileSystem,
  audioFile: AudioFile,
  plans: readonly ClipPlan[],
  { bookDirectory, yieldControl, onProgress }: CutOptions,
): Promise<ClipCandidate[]> {
  const candidates: ClipCandidate[] = [];
  const outputPaths: string[] = [];
  try {
    await fileSystem.createDirectory(`${bookDirectory}/${CLIPS_DIRECTORY}`);
    for (const plan of plans) {
      const { phraseId, phraseContext, speechPresence, recordedAt, shouldReplace } = plan;
      const id = createUuid();
      const localPath = getClipLocalPath(id);
      const outputPath = `${bookDirectory}/${localPath}`;
      const range = getPacketRange(audioFile, plan);
      outputPaths.push(outputPath);
      const audio = await writeClipFile(fileSystem, audioFile, range, outputPath, yieldControl);
      const clip = { id, phraseId, localPath, ...audio, speechPresence, recordedAt };
      candidates.push({ clip, shouldReplace, phraseContext });
      onProgress?.(candidates.length / plans.length);
      await yieldControl();
    }
  } catch (error) {
    await Promise.all(outputPaths.map((path) => removeObsoletePath(fileSystem, path)));
    throw error;
  }
  return candidates;
}

function getPacketRange({ format, packetCount }: AudioFile, plan: ClipPlan): PacketRange {
  return {
    startIndex: getPacketIndex(format, plan.startMs),
    endIndex: Math.min(getPacketIndex(format, plan.endMs), packetCount),
  };
}
