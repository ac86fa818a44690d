import type { Phrase } from '@/domain/book';
import type { ShareResult } from '@/state/build/buildState';

export type BuildProblem = Extract<ShareResult, { outcome: 'failed' | 'incomplete' }>;

/** What the build sheet shows. */
export type BuildStage =
  | { name: 'confirmingSilence'; silentPhrases: Phrase[]; onContinue(): void }
  | { name: 'building' }
  | { name: 'finished' }
  | { name: 'failed'; problem: BuildProblem; onRetry(): void }
  | { name: 'readingApps'; onDone(): void };
