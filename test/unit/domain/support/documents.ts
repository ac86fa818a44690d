import type { Book, BookDocument, Clip, Phrase, TextFieldName } from '@/domain/book';
import { createBookDocument } from '@/domain/createBookDocument';
import type { EditResult } from '@/domain/editResult';
import type { MediaFile } from '@/domain/mediaItems';
import { isBodyPhrase } from '@/domain/phrases/splitPhrases';
import { getClipsByPhraseId, getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { syncPhrases } from '@/domain/phrases/syncPhrases';
import { addRuby } from '@/domain/ruby/rubyEditing';

const CREATED_AT = '2026-03-01T09:00:00.000Z';

/** Sets `fields` without syncing the phrases. */
export function setFields(document: BookDocument, fields: Partial<Book>): BookDocument {
  return { ...document, book: { ...document.book, ...fields } };
}

export function createDocument(bodyRaw: string, fields: Partial<Book> = {}) {
  const draft = createBookDocument({ id: 'book', title: 'Title', createdAt: CREATED_AT });
  return syncPhrases(setFields(draft, { bodyRaw, ...fields }));
}

/** Replaces the body and syncs, as editing and then leaving the editor does. */
export function replaceBody(document: BookDocument, bodyRaw: string) {
  return syncPhrases(setFields(document, { bodyRaw }));
}

export function getBodyPhrases(document: BookDocument) {
  return getSpokenPhrases(syncPhrases(document)).filter(isBodyPhrase);
}

export function getPhraseTexts(document: BookDocument) {
  return getBodyPhrases(document).map((phrase) => phrase.text.trim());
}

export function getItemAt<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside ${items.length} items`);
  return item;
}

export function createClip(phrase: Phrase, id: string): Clip {
  return {
    id,
    phraseId: phrase.id,
    localPath: `clips/${id}.m4a`,
    format: { objectType: 2, sampleRate: 44_100, channelCount: 1 },
    packetCount: 43,
    durationMs: 998,
    speechPresence: 'speech',
    recordedAt: CREATED_AT,
  };
}

/** Records every spoken phrase. The clip ids are `title`, `heading`, then `0`, `1` and so on. */
export function recordAllPhrases(document: BookDocument): BookDocument {
  const synced = syncPhrases(document);
  const frontClips = getSpokenPhrases(synced)
    .filter((phrase) => !isBodyPhrase(phrase))
    .map((phrase) => createClip(phrase, phrase.isTitle ? 'title' : 'heading'));
  const bodyClips = getBodyPhrases(synced).map((phrase, index) => createClip(phrase, `${index}`));
  return { ...synced, clips: [...frontClips, ...bodyClips] };
}

export function createRecordedDocument(bodyRaw: string, fields: Partial<Book> = {}) {
  return recordAllPhrases(createDocument(bodyRaw, fields));
}

/** For each spoken body phrase, the index at which its clip was recorded, or null. */
export function getClipIndexes(document: BookDocument) {
  const clips = getClipsByPhraseId(syncPhrases(document));
  return getBodyPhrases(document).map((phrase) => {
    const clip = clips.get(phrase.id);
    return clip ? Number(clip.id) : null;
  });
}

export function getAcceptedDocument(result: EditResult<string>) {
  if (!result.isAccepted) throw new Error(`edit was refused with reason ${result.reason}`);
  return result.document;
}

/** Selects the first occurrence of `text`. */
export function selectText(document: BookDocument, text: string, field: TextFieldName = 'bodyRaw') {
  const start = document.book[field].indexOf(text);
  if (start === -1) throw new Error(`field ${field} does not contain ${text}`);
  return { field, start, end: start + text.length };
}

export function createCaret(offset: number) {
  return { start: offset, end: offset };
}

export function addReading(
  document: BookDocument,
  baseText: string,
  reading: string,
  field?: TextFieldName,
) {
  return getAcceptedDocument(addRuby(document, selectText(document, baseText, field), reading));
}

/** Lists the ruby spans as `base:reading`. */
export function getReadings({ book, rubySpans }: BookDocument) {
  return rubySpans.map((span) => `${book[span.field].slice(span.start, span.end)}:${span.reading}`);
}

export function createImageFile(id: string): MediaFile {
  return {
    id,
    kind: 'image',
    mediaType: 'image/jpeg',
    localPath: `media/${id}`,
    byteLength: 1000,
    crc32: null,
    width: 640,
    height: 480,
    durationMs: null,
    videoCodec: null,
  };
}

export function createVideoFile(id: string, videoCodec = 'avc1'): MediaFile {
  return {
    ...createImageFile(id),
    kind: 'video',
    mediaType: 'video/mp4',
    durationMs: 2000,
    videoCodec,
  };
}
