import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppBar } from '@/components/AppBar';
import { BarButton, type BarButtonProps } from '@/components/BarButton';
import { ProgressBar } from '@/components/ProgressBar';
import type { BookDocument, BookStatus } from '@/domain/book';
import { isFullyRecorded } from '@/domain/phrases/spokenPhrases';
import { useShareIcon } from '@/features/build/useShareIcon';
import { useWindowLayout } from '@/responsive/useWindowLayout';

import { useRecordingActions, useRecordingState } from './RecordingContext';

const PROGRESS_LINE_HEIGHT = 3;

interface RecordingBarProps {
  document: BookDocument;
  status: BookStatus;
  onBack(): void;
  onEdit(): void;
  onPreview(): void;
  onShare(): void;
  onBuild(): void;
}

export function RecordingBar({ document, status, ...actions }: RecordingBarProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isNarrow } = useWindowLayout();
  const shareIcon = useShareIcon();
  const isBuildable = useMemo(() => isFullyRecorded(document), [document]);
  const isBuilt = status === 'built';
  return (
    <>
      <AppBar title={isCompact ? undefined : document.book.title} onBack={actions.onBack}>
        <BookAction
          label={t('recording.editText')}
          icon={Pencil}
          isIconOnly={isCompact}
          onPress={actions.onEdit}
        />
        {isBuilt && (
          <BookAction
            label={t('build.preview')}
            icon={BookOpen}
            isIconOnly={isCompact}
            onPress={actions.onPreview}
          />
        )}
        <BookAction
          label={t('build.share')}
          icon={shareIcon}
          variant={isBuilt ? 'primary' : 'secondary'}
          isIconOnly={isCompact}
          isDisabled={document.build === null}
          onPress={actions.onShare}
        />
        <BookAction
          label={t('build.build')}
          icon={BookCheck}
          variant={isBuildable && !isBuilt ? 'primary' : 'secondary'}
          isIconOnly={isNarrow && isBuilt}
          isDisabled={!isBuildable}
          onPress={actions.onBuild}
        />
      </AppBar>
      <ProgressLine />
    </>
  );
}

/** A bar button that is disabled during a capture and stops playback before it acts. */
function BookAction({ isDisabled = false, onPress, ...buttonProps }: BarButtonProps): ReactElement {
  const isCaptureActive = useRecordingState((state) => state.isCaptureActive);
  const { pressStop } = useRecordingActions();

  function runAction(): void {
    pressStop();
    onPress();
  }

  return (
    <BarButton isDisabled={isDisabled || isCaptureActive} onPress={runAction} {...buttonProps} />
  );
}

function ProgressLine(): ReactElement {
  const { t } = useTranslation();
  const fraction = useRecordingState((state) => state.recordedCount / state.phraseCount);
  return (
    <ProgressBar
      label={t('common.recordingProgress')}
      fraction={fraction}
      style={styles.progressLine}
    />
  );
}

const styles = StyleSheet.create({
  progressLine: { height: PROGRESS_LINE_HEIGHT, borderRadius: 0 },
});
