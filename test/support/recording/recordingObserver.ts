import type { BookDocument, Clip } from '@/domain/book';
import { getClipsByPhraseId } from '@/domain/phrases/spokenPhrases';
import { getBookFilePath } from '@/storage/fileLayout';

import type { RecordingHarness } from './recordingHarness';
import { PACKET_DURATION_MS, readPacketTimesMs } from './timedPackets';

const MAX_BOUNDARY_SHIFT_MS = 250;

/** The clock time during which the narrator saw `text` highlighted with a live microphone. */
interface Reading {
  text: string | undefined;
  startMs: number;
  endMs: number;
}

function getPhraseText(document: BookDocument, phraseId: string | null) {
  return document.phrases.find((phrase) => phrase.id === phraseId)?.text;
}

/** Watches the screen, the speaker and the saved book as the author would, and lists what is wrong. */
export function observeRecording(harness: RecordingHarness) {
  const { bookId, clock, fileSystem, libraryStore, player, recorder, store, getDocument } = harness;
  const violations = new Set<string>();
  const readings: Reading[] = [];
  const finishedPhraseIds = new Set<string | null>();
  const seenClipIds = new Set(getDocument().clips.map((clip) => clip.id));
  const textsByClipId = new Map(
    getDocument().clips.map((clip) => [clip.id, getPhraseText(getDocument(), clip.phraseId)]),
  );

  clock.addTickListener(() => {
    if (recorder.isCapturing() && player.getPlayingPath() !== null) {
      violations.add('playback during a capture');
    }
  });

  store.subscribe((view, previous) => {
    if (previous.phase === 'recording' && view.capturedEndIndex > previous.capturedEndIndex) {
      finishedPhraseIds.add(previous.currentPhraseId);
    }
    if (view.phase === previous.phase && view.currentPhraseId === previous.currentPhraseId) return;
    const lastReading = readings.at(-1);
    if (lastReading && previous.phase === 'recording') lastReading.endMs = clock.getMonotonicMs();
    if (view.phase === 'recording') {
      const text = getPhraseText(getDocument(), view.currentPhraseId);
      readings.push({ text, startMs: clock.getMonotonicMs(), endMs: Infinity });
    }
  });

  libraryStore.subscribe((_state, previous) => {
    const clipsByPhraseId = getClipsByPhraseId(getDocument());
    for (const { phraseId } of previous.documents[bookId]?.clips ?? []) {
      const text = getPhraseText(getDocument(), phraseId);
      const clip = clipsByPhraseId.get(phraseId);
      if (text !== undefined && !clip) violations.add(`"${text}" lost its clip`);
      if (clip?.speechPresence === 'silent' && !seenClipIds.has(clip.id)) {
        violations.add(`a silent clip replaced that of "${text}"`);
      }
    }
    clipsByPhraseId.forEach((clip) => seenClipIds.add(clip.id));
  });

  /** Returns the text that was highlighted while the packets of the file were recorded. */
  async function readNarratedText(path: string) {
    const timesMs = await readPacketTimesMs(fileSystem, path);
    const getOverlapCount = ({ startMs, endMs }: Reading) =>
      timesMs.filter((timeMs) => timeMs >= startMs && timeMs < endMs).length;
    const containingReadings = readings.filter(({ startMs, endMs }) => {
      const toleranceMs =
        Math.min(MAX_BOUNDARY_SHIFT_MS, (endMs - startMs) / 3) + PACKET_DURATION_MS;
      return timesMs.every(
        (timeMs) => timeMs >= startMs - toleranceMs && timeMs <= endMs + toleranceMs,
      );
    });
    return containingReadings.sort(
      (first, second) => getOverlapCount(second) - getOverlapCount(first),
    )[0]?.text;
  }

  async function checkClip(document: BookDocument, clip: Clip) {
    const text = getPhraseText(document, clip.phraseId);
    const path = getBookFilePath(fileSystem, bookId, clip.localPath);
    if (!(await fileSystem.hasPath(path))) {
      violations.add(`the clip file of "${text}" is missing`);
      return;
    }
    if (!textsByClipId.has(clip.id)) textsByClipId.set(clip.id, await readNarratedText(path));
    if (textsByClipId.get(clip.id) !== text) {
      violations.add(`"${text}" has the audio of "${textsByClipId.get(clip.id)}"`);
    }
  }

  return {
    /** Call only when no work is pending. */
    async getViolations() {
      const document = getDocument();
      await Promise.all(document.clips.map((clip) => checkClip(document, clip)));
      return [...violations];
    },
    /** Returns the phrases that a Record press closed and that have no clip. */
    getUnsavedPhrases() {
      const clipsByPhraseId = getClipsByPhraseId(getDocument());
      return getDocument().phrases.filter(
        ({ id }) => finishedPhraseIds.has(id) && !clipsByPhraseId.has(id),
      );
    },
  };
}
