import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { MessagePanel } from '@/components/MessagePanel';
import type { ModalProps } from '@/components/ModalLayer';
import { Sheet } from '@/components/Sheet';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { MediaItem } from '@/domain/book';
import { useServices } from '@/state/AppContext';
import { getBookFileUrl } from '@/storage/bookFileUrl';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

const MAX_WINDOW_HEIGHT_FRACTION = 0.55;

interface VideoSheetProps extends Omit<ModalProps, 'onDismissed'> {
  bookId: string;
  video: MediaItem;
}

export function VideoSheet({ bookId, video, isVisible, onClose }: VideoSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileSystem, VideoView } = useServices();
  const window = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? t('recording.video.reload') : null);

  const label = video.description || t('recording.video.label');
  const frameWidth = Math.min(window.width, SIZE.contentWidth) - 2 * SPACING.section;
  const height = Math.min(
    (frameWidth * video.height) / video.width,
    window.height * MAX_WINDOW_HEIGHT_FRACTION,
  );

  return (
    <Sheet
      label={label}
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={() => setHasFailed(false)}
    >
      {hasFailed ? (
        <MessagePanel
          icon={VideoOff}
          heading={t('recording.video.reload')}
          message={t('recording.video.failed')}
        />
      ) : (
        <View style={[styles.frame, { height }]}>
          {/* A mounted VideoView holds the iOS audio session, so it does not outlast the request. */}
          {isVisible && (
            <VideoView
              url={getBookFileUrl(fileSystem, bookId, video.localPath)}
              accessibilityLabel={label}
              onEnd={onClose}
              onLoadError={() => setHasFailed(true)}
            />
          )}
        </View>
      )}
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.backdrop },
}));
