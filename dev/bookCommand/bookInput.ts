import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { z } from 'zod';

import { directionSchema } from '@/storage/bookSchema';

import { runForField } from './fieldErrors';

const offsetSchema = z.int().nonnegative();
const pathSchema = z.string().min(1);

/** Strict, because a misspelt field would otherwise give a different book without a message. */
const bookInputSchema = z.strictObject({
  title: z.string(),
  bodyRaw: z.string(),
  author: z.string().optional(),
  heading: z.string().optional(),
  direction: directionSchema.optional(),
  splitOnSpace: z.boolean().optional(),
  splitOnPeriod: z.boolean().optional(),
  imageLineIndex: z.int().optional(),
  rubySpans: z
    .array(z.object({ start: offsetSchema, end: offsetSchema, reading: z.string() }))
    .default([]),
  shouldParseMarkup: z.boolean().default(false),
  coverPath: pathSchema.optional(),
  mediaPaths: z.array(pathSchema).default([]),
  clipPaths: z.array(pathSchema).optional(),
  capturePath: pathSchema.optional(),
  boundaryTimesMs: z.array(z.number().positive()).optional(),
});

export type BookInput = z.infer<typeof bookInputSchema>;

/** A property that is null counts as absent. */
async function readJson(path: string): Promise<unknown> {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  return JSON.parse(text, (_key, value: unknown) => value ?? undefined);
}

function formatIssue(issue: z.core.$ZodIssue): string {
  return `${z.core.toDotPath(issue.path) || 'input'}: ${issue.message}`;
}

/** Reads and validates the input file. All paths in the result are absolute. */
export async function readBookInput(inputPath: string): Promise<BookInput> {
  const result = bookInputSchema.safeParse(await runForField(inputPath, () => readJson(inputPath)));
  if (!result.success) throw new Error(result.error.issues.map(formatIssue)[0]);
  const input = result.data;
  const resolvePath = (path: string): string => resolve(dirname(inputPath), path);
  return {
    ...input,
    coverPath: input.coverPath && resolvePath(input.coverPath),
    mediaPaths: input.mediaPaths.map(resolvePath),
    clipPaths: input.clipPaths?.map(resolvePath),
    capturePath: input.capturePath && resolvePath(input.capturePath),
  };
}

export function getSourcePaths(input: BookInput): string[] {
  const { coverPath, mediaPaths, clipPaths, capturePath } = input;
  return [coverPath ?? [], mediaPaths, clipPaths ?? [], capturePath ?? []].flat();
}
