/**
 * The journal holds one line of ASCII JSON for each segment of a capture. Each line has its own
 * start and end time and begins with a line break, so a torn or lost line affects no other.
 */
import { z } from 'zod';

import { SEGMENT_ENDINGS, type Segment } from '@/domain/recording/clips/segment';
import { readAscii } from '@/media/bytes';
import type { FileSystem } from '@/services/FileSystem';

import type { CaptureFiles } from './captureFiles';

export interface Capture extends CaptureFiles {
  segments: Segment[];
  /** True when the recorder closed the audio file normally, so that no audio is missing. */
  isComplete: boolean;
}

const COMPLETION_LINE = JSON.stringify({ isComplete: true });

const sampleSchema = z
  .tuple([z.number(), z.number()])
  .transform(([positionMs, levelDb]) => ({ positionMs, levelDb }));

const phraseContextSchema = z.object({
  matchKey: z.string(),
  previousMatchKey: z.string(),
  nextMatchKey: z.string(),
  phraseStart: z.number(),
});

const segmentSchema = z.object({
  phraseId: z.string(),
  phraseContext: phraseContextSchema.optional(),
  ending: z.enum(SEGMENT_ENDINGS),
  startMs: z.number().nonnegative(),
  endMs: z.number().nonnegative(),
  recordedAt: z.string(),
  samples: z.array(sampleSchema),
});

export function appendSegment(
  fileSystem: FileSystem,
  journalPath: string,
  segment: Segment,
): Promise<void> {
  const samples = segment.samples.map(({ positionMs, levelDb }) => [positionMs, levelDb]);
  const line = escapeNonAscii(JSON.stringify({ ...segment, samples }));
  return appendLine(fileSystem, journalPath, line);
}

export function appendCompletion(fileSystem: FileSystem, journalPath: string): Promise<void> {
  return appendLine(fileSystem, journalPath, COMPLETION_LINE);
}

export async function readCapture(fileSystem: FileSystem, files: CaptureFiles): Promise<Capture> {
  const hasJournal = await fileSystem.hasPath(files.journalPath);
  // readText would reject the whole journal for one damaged byte.
  const bytes = hasJournal ? await fileSystem.readBytes(files.journalPath) : new Uint8Array();
  const lines = readAscii(bytes, 0, bytes.length).split('\n');
  return {
    ...files,
    segments: lines.flatMap((line) => parseSegment(line) ?? []),
    isComplete: lines.includes(COMPLETION_LINE),
  };
}

function appendLine(fileSystem: FileSystem, journalPath: string, line: string): Promise<void> {
  return fileSystem.appendBytes(journalPath, new TextEncoder().encode(`\n${line}`));
}

function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parseSegment(line: string): Segment | undefined {
  try {
    return segmentSchema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}
