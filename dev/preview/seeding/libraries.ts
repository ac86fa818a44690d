import type { FileSystem } from '@/services/FileSystem';
import { FORMAT_VERSION } from '@/storage/bookSchema';
import { getBookFilePath, MEDIA_DIRECTORY } from '@/storage/fileLayout';
import { listRevisionPaths, readRevision } from '@/storage/revisionFiles';

import { SUNFLOWER_STORY, WHALE_STORY } from '../../samples/englishStories';
import {
  createCountingBook,
  createShortDrafts,
  createSingleParagraphBook,
  createVerticalRubyBook,
} from '../../samples/generatedBooks';
import type { SampleBook } from '../../samples/sampleBook';
import { STORIES } from '../../samples/stories';
import type { LibraryName } from '../parameters';

type FileDamage = (fileSystem: FileSystem, bookId: string) => Promise<void>;

interface LibraryBook extends SampleBook {
  /** Runs after the book is complete. */
  damageFiles?: FileDamage;
}

/** Title and author at their limits of 200 and 100 characters. */
const LONGEST_FIELDS = {
  title: 'The Very Long Day When Everything Happened at Once '.repeat(4).slice(0, 200),
  author: 'Everyone in the Tuesday Afternoon Reading Group '.repeat(3).slice(0, 100),
  bodyRaw: 'It began at breakfast.',
};

function renameBook(sample: SampleBook, title: string): SampleBook {
  return { ...sample, fields: { ...sample.fields, title } };
}

function createRevisionDamage(content: string): FileDamage {
  return async (fileSystem, bookId) => {
    const paths = await listRevisionPaths(fileSystem, bookId);
    await Promise.all(paths.map((path) => fileSystem.writeText(path, content)));
  };
}

function removeMediaFiles(fileSystem: FileSystem, bookId: string): Promise<void> {
  return fileSystem.removePath(getBookFilePath(fileSystem, bookId, MEDIA_DIRECTORY));
}

async function removeSecondClipFile(fileSystem: FileSystem, bookId: string): Promise<void> {
  const { document } = await readRevision(fileSystem, bookId);
  const clip = document.clips[1];
  if (!clip) throw new Error(`bookId ${bookId} has no second clip`);
  await fileSystem.removePath(getBookFilePath(fileSystem, bookId, clip.localPath));
}

/** Each list is in the order in which Library shows it. */
export const BOOKS_BY_LIBRARY: Record<LibraryName, LibraryBook[]> = {
  samples: STORIES,
  empty: [],
  large: [...STORIES, ...createShortDrafts().slice(STORIES.length)],
  long: [
    createCountingBook(30),
    createCountingBook(3000),
    createSingleParagraphBook(3000),
    createVerticalRubyBook(3000),
  ],
  edgeCases: [
    { fields: LONGEST_FIELDS },
    { fields: { title: 'No Body Yet' } },
    { ...renameBook(SUNFLOWER_STORY, 'Missing Picture'), damageFiles: removeMediaFiles },
    {
      ...renameBook(WHALE_STORY, 'Missing Clip'),
      isBuilt: false,
      damageFiles: removeSecondClipFile,
    },
    { ...renameBook(WHALE_STORY, 'Ready to Rebuild'), appendedLine: '* * *' },
    { fields: { title: 'Damaged' }, damageFiles: createRevisionDamage('{"book":') },
    {
      fields: { title: 'Newer Format' },
      damageFiles: createRevisionDamage(JSON.stringify({ formatVersion: FORMAT_VERSION + 1 })),
    },
  ],
};
