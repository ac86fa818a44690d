import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, type BannerProps } from '@/components/Banner';
import { useStores } from '@/state/AppContext';
import { SPACING } from '@/theme/metrics';

import { describeNotice, type NoticeDescription } from './describeNotice';
import { useRecordingActions, useRecordingState } from './RecordingContext';

/** Shows the most urgent problem as a banner, and passing notices as toasts. */
export function RecordingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const notice = useRecordingState((state) => state.notice);
  const description = useMemo(() => notice && describeNotice(t, notice), [notice, t]);
  useNoticeToast(description);
  const bannerProps = useBannerProps(description);
  if (bannerProps === null) return null;
  return (
    <View style={styles.container}>
      <Banner {...bannerProps} />
    </View>
  );
}

function useNoticeToast(description: NoticeDescription | null): void {
  const { showToast, hideToast } = useStores().toasts.getState();
  const isStarting = useRecordingState((state) => state.phase === 'starting');

  useEffect(() => {
    if (description?.tone === 'info') showToast({ message: description.message });
  }, [description, showToast]);

  // A toast would cover text that the narrator is about to read.
  useEffect(() => {
    if (isStarting) hideToast();
  }, [isStarting, hideToast]);
}

function useBannerProps(description: NoticeDescription | null): BannerProps | null {
  const { t } = useTranslation();
  const { dismissNotice, pressRecord, retrySave } = useRecordingActions();
  const canRetrySave = useRecordingState(
    (state) => state.hasUnsavedCapture && !state.isCaptureActive,
  );
  const isMicrophoneOff = useRecordingState(
    (state) => state.microphoneStatus === 'denied' || state.microphoneStatus === 'blocked',
  );
  const isSaveFailureNotice = useRecordingState((state) => state.notice?.kind === 'saveFailed');
  const otherFormatCount = useRecordingState((state) =>
    state.isCaptureActive ? 0 : state.otherFormatCount,
  );

  if (description && description.tone !== 'info' && !isSaveFailureNotice) {
    return { ...description, onDismiss: dismissNotice };
  }
  if (canRetrySave) {
    const action = { label: t('common.retry'), onPress: retrySave };
    return { tone: 'error', message: t('recording.notice.saveFailed'), action };
  }
  if (isMicrophoneOff) {
    const action = { label: t('recording.microphone.turnOn'), onPress: pressRecord };
    return { tone: 'warning', message: t('recording.microphone.off'), action };
  }
  if (otherFormatCount > 0) {
    return {
      tone: 'warning',
      message: t('recording.notice.otherFormat', { count: otherFormatCount }),
    };
  }
  return null;
}

const styles = StyleSheet.create({
  container: { padding: SPACING.md },
});
