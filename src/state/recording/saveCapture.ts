import { syncPhrases } from '@/domain/phrases/syncPhrases';
import { attachClips, type Attachment } from '@/domain/recording/clips/attachClips';
import type { ClipCandidate } from '@/domain/recording/clips/clipCandidates';
import { planClips, type ClipPlan } from '@/domain/recording/clips/planClips';
import type { CaptureResult } from '@/domain/recording/machine/events';
import type { FileSystem } from '@/services/FileSystem';
import type { LibraryStore } from '@/state/libraryStore';
import { removeCaptureFiles } from '@/storage/capture/captureFiles';
import { cutClips, hasClipAudio } from '@/storage/capture/cutClips';
import { findAudioFile } from '@/storage/capture/findAudioFile';
import type { Capture } from '@/storage/capture/journal';
import { getBookDirectory } from '@/storage/fileLayout';

export interface SaveOptions {
  bookId: string;
  libraryStore: LibraryStore;
  fileSystem: FileSystem;
  yieldControl(): Promise<void>;
  onProgress?(fraction: number): void;
}

/**
 * Cuts `capture` into clips, saves them in the book, and only then removes the capture. Never
 * rejects: after a storage failure the book is unchanged and the capture is still on disk.
 *
 * @param isRecovery True when clips may have been recorded since the capture.
 */
export async function saveCapture(
  capture: Capture,
  isRecovery: boolean,
  options: SaveOptions,
): Promise<CaptureResult> {
  try {
    const result = await saveClips(capture, isRecovery, options);
    await removeCaptureFiles(options.fileSystem, capture);
    return result;
  } catch {
    return { outcome: 'failed' };
  }
}

async function saveClips(
  capture: Capture,
  isRecovery: boolean,
  options: SaveOptions,
): Promise<CaptureResult> {
  const { bookId, libraryStore, fileSystem, yieldControl } = options;
  // The first read of a book removes unreferenced clip files, so it must precede cutting.
  const opened = await libraryStore.getState().readBook(bookId);
  if (opened.outcome === 'failed') {
    throw new Error(`readBook failed for bookId ${bookId} with reason ${opened.reason}`);
  }

  const audioFile = await findAudioFile(fileSystem, capture.audioPath, yieldControl);
  const plans: ClipPlan[] = [];
  const missingPhraseIds: string[] = [];
  for (const plan of planClips(capture.segments)) {
    if (audioFile && hasClipAudio(audioFile, plan, capture.isComplete)) {
      plans.push(plan);
    } else {
      missingPhraseIds.push(plan.phraseId);
    }
    await yieldControl();
  }

  let candidates: ClipCandidate[] = [];
  if (audioFile && plans.length > 0) {
    const bookDirectory = getBookDirectory(fileSystem, bookId);
    candidates = await cutClips(fileSystem, audioFile, plans, { ...options, bookDirectory });
  }

  const { savedClips, replacements } = await saveCandidates(candidates, isRecovery, options);
  return {
    outcome: 'saved',
    savedPhraseIds: savedClips.map((clip) => clip.phraseId),
    replacements,
    silentPhraseCount: plans.filter((plan) => plan.speechPresence === 'silent').length,
    missingPhraseIds,
  };
}

/** Attaches the candidates to the latest document, and removes the files of all others. */
async function saveCandidates(
  candidates: readonly ClipCandidate[],
  isRecovery: boolean,
  { bookId, libraryStore }: SaveOptions,
): Promise<Attachment> {
  const { updateBook, removeUnreferencedFiles } = libraryStore.getState();
  let attachment: Attachment | undefined;
  const saved = await updateBook(bookId, (document) => {
    attachment = attachClips(syncPhrases(document), candidates, isRecovery);
    return attachment.document;
  });
  const localPaths = candidates.map(({ clip }) => clip.localPath);
  await removeUnreferencedFiles(bookId, localPaths);
  if (saved.outcome === 'failed' || !attachment) {
    throw new Error(`updateBook failed for bookId ${bookId}`);
  }
  return attachment;
}
