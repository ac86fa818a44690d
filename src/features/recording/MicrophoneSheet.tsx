import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionSheet } from '@/components/PermissionSheet';

import { useRecordingActions, useRecordingState } from './RecordingContext';

export function MicrophoneSheet(): ReactElement {
  const { t } = useTranslation();
  const isVisible = useRecordingState((state) => state.isPermissionSheetVisible);
  const { dismissPermissionSheet } = useRecordingActions();
  return (
    <PermissionSheet
      isVisible={isVisible}
      onClose={dismissPermissionSheet}
      icon={MicOff}
      heading={t('recording.microphone.heading')}
      message={t('recording.microphone.message')}
    />
  );
}
