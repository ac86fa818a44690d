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
  isRetryable: boolean;
}

function describeProblem(t: TFunction, problem: BuildProblem): ProblemDescription {
  if (problem.outcome === 'incomplete') {
    const heading = t('recording.status.remaining', { count: problem.unrecordedPhraseCount });
    return { heading, message: t('build.problem.incomplete'), isRetryable: false };
  }
  const heading = t('build.problem.heading');
  switch (problem.reason) {
    case 'storage':
      return {
        heading: t('build.problem.storage'),
        message: t('build.problem.nothingLost'),
        isRetryable: true,
      };
    case 'shareSheet':
      return {
        heading: t('build.problem.shareSheet'),
        message: t('build.problem.nothingLost'),
        isRetryable: true,
      };
    case 'unreadableClip':
      return {
        heading,
        message: t('build.problem.unreadableClip', { count: problem.phraseIds.length }),
        isRetryable: false,
      };
    case 'missingMedia':
    case 'tooLarge':
      return { heading, message: t(`build.problem.${problem.reason}`), isRetryable: false };
    case 'damaged':
    case 'missing':
    case 'newerVersion':
      return { heading, message: t('common.openFailed.message'), isRetryable: true };
  }
}

interface BuildFailedProps {
  problem: BuildProblem;
  onRetry(): void;
  onClose(): void;
}

export function BuildFailed({ problem, onRetry, onClose }: BuildFailedProps): ReactElement {
  const { t } = useTranslation();
  const { heading, message, isRetryable } = describeProblem(t, problem);
  const action = isRetryable
    ? { label: t('common.retry'), onPress: onRetry }
    : { label: t('build.backToBook'), onPress: onClose };
  useAnnouncement(heading);
  return (
    <MessagePanel
      icon={TriangleAlert}
      isError={problem.outcome === 'failed'}
      heading={heading}
      message={message}
      actions={[action]}
    />
  );
}
