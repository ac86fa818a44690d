import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocalPage } from '@/components/LocalPage';
import type { BookDocument } from '@/domain/book';
import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { useRecordingContext } from '@/features/recording/RecordingContext';
import { useColors } from '@/theme/useTheme';

import { parsePageMessage } from './parsePageMessage';
import { usePageCommands } from './usePageCommands';
import { usePageFocus } from './usePageFocus';
import { usePageRenderer } from './usePageRenderer';
import { VideoSheet } from './VideoSheet';

interface RecordingPageProps {
  document: BookDocument;
  onKeyPress(): void;
  onFailureChange(hasFailed: boolean): void;
}

/** The book's text in a web page, since React Native text has no ruby and no vertical writing. */
export function RecordingPage({
  document,
  onKeyPress,
  onFailureChange,
}: RecordingPageProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { store, pageRef } = useRecordingContext();
  const renderHtml = usePageRenderer(document);
  const [loadCount, setLoadCount] = useState(0);
  const [isVideoVisible, setIsVideoVisible] = useState(false);
  const isUncovered = usePageFocus(loadCount);
  const spokenPhrases = useMemo(() => getSpokenPhrases(document), [document]);
  usePageCommands(spokenPhrases, loadCount);
  const video = document.mediaItems.find((mediaItem) => mediaItem.kind === 'video');

  function handleMessage(data: string): void {
    const message = parsePageMessage(data);
    if (message?.type === 'ready') setLoadCount((count) => count + 1);
    if (message === null || !isUncovered) return;

    const recording = store.getState();
    if (message.type === 'key') {
      recording.pressKey(message);
      onKeyPress();
    } else if (message.type === 'phraseTap') {
      const phrase = spokenPhrases[message.index];
      if (phrase) recording.tapPhrase(phrase.id);
    } else if (message.type === 'videoTap' && !recording.isCaptureActive) {
      recording.pressStop();
      setIsVideoVisible(true);
    }
  }

  return (
    <>
      <LocalPage
        ref={pageRef}
        renderHtml={renderHtml}
        backgroundColor={colors.page}
        accessibilityLabel={t('recording.page')}
        onMessage={handleMessage}
        onFailureChange={onFailureChange}
      />
      {video && (
        <VideoSheet
          bookId={document.book.id}
          video={video}
          isVisible={isVideoVisible}
          onClose={() => setIsVideoVisible(false)}
        />
      )}
    </>
  );
}
