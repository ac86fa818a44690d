import type { TFunction } from 'i18next';

import type { RecordingNotice } from '@/domain/recording/recordingNotice';

export interface NoticeDescription {
  message: string;
  /** `info` is shown as a toast; the others stay as a banner until dismissed. */
  tone: 'info' | 'warning' | 'error';
}

export function describeNotice(t: TFunction, notice: RecordingNotice): NoticeDescription {
  switch (notice.kind) {
    case 'interrupted':
      return {
        tone: 'warning',
        message: t('recording.notice.kept', {
          cause: t(`recording.notice.interrupted.${notice.cause}`),
          count: notice.keptPhraseCount,
        }),
      };
    case 'startFailed':
      return { tone: 'error', message: t(`recording.notice.startFailed.${notice.cause}`) };
    case 'silentClip':
      return {
        tone: 'warning',
        message: t('recording.notice.silentClip', { count: notice.phraseCount }),
      };
    case 'finished':
      return {
        tone: 'info',
        message: t('recording.notice.finished', { count: notice.unrecordedCount }),
      };
    case 'captureRecovered':
    case 'redone':
    case 'undone':
      return {
        tone: 'info',
        message: t(`recording.notice.${notice.kind}`, { count: notice.phraseCount }),
      };
    case 'reachedUnrecorded':
      return { tone: 'info', message: t('recording.notice.reachedUnrecorded') };
    case 'clipUnreadable':
    case 'playbackFailed':
      return { tone: 'warning', message: t(`recording.notice.${notice.kind}`) };
    case 'captureUnreadable':
    case 'saveFailed':
    case 'undoFailed':
      return { tone: 'error', message: t(`recording.notice.${notice.kind}`) };
  }
}
