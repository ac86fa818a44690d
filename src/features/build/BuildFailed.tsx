import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePanel } from '@/components/MessagePanel';
import { useAnnouncement } from '@/components/useAnnouncement';

import type { BuildProblem } from './buildStage';

interface ProblemDescription {
  heading: string;
  message: string;
  /** False when the author must change the book first. */
  canRetry: boolean;
}

function describeProblem(t: TFunction, problem: BuildProblem): ProblemDescription {
  if (problem.outcome === 'incomplete') {
    const heading = t('recording.status.remaining', { count: problem.unrecordedPhraseCount });
    return { heading, message: t('build.problem.incomplete'), canRetry: false };
  }
  const heading = t('build.problem.heading');
  switch (problem.reason) {
    case 'storage':
      return {
        heading: t('build.problem.storage'),
        message: t('build.problem.nothingLost'),
        canRetry: true,
      };
    case 'shareSheet':
      return {
        heading: t('build.problem.shareSheet'),
        message: t('build.problem.nothingLost'),
        canRetry: true,
      };
    case 'unreadableClip':
      return {
        heading,
        message: t('build.problem.unreadableClip', { count: problem.phraseIds.length }),
        canRetry: false,
      };
    case 'missingMedia':
    case 'tooLarge':
      return { heading, message: t(`build.problem.${problem.reason}`), canRetry: false };
    case 'damaged':
    case 'missing':
    case 'newerVersion':
      return { heading, message: t('common.openFailed.message'), canRetry: true };
  }
}

interface BuildFailedProps {
  problem: BuildProblem;
  onRetry(): void;
  onClose(): void;
}

export function BuildFailed({ problem, onRetry, onClose }: BuildFailedProps): ReactElement {
  const { t } = useTranslation();
  const { heading, message, canRetry } = describeProblem(t, problem);
  const action = canRetry
    ? { label: t('common.retry'), onPress: onRetry }
    : { label: t('build.backToBook'), onPress: onClose };
  useAnnouncement(heading);
  return (
    <MessagePanel icon={TriangleAlert} heading={heading} message={message} actions={[action]} />
  );
}
