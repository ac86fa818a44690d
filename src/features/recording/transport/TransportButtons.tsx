import Check from 'lucide-react-native/icons/check';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useRecordingActions, useRecordingState } from '@/features/recording/RecordingContext';
import { SPACING } from '@/theme/metrics';

import { TransportButton } from './TransportButton';

const RECORD_BUTTON_ICONS = { record: Mic, next: ChevronsRight, finish: Check };

/** Without the page there is no phrase to read, so `hasPageFailed` disables Record. */
export function TransportButtons({ hasPageFailed }: { hasPageFailed: boolean }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'recording.transport' });
  const actions = useRecordingActions();
  const view = useRecordingState(
    useShallow((state) => ({
      phase: state.phase,
      isLastPhrase: state.isLastPhrase,
      canRecord: state.canRecord,
      canStop: state.canStop,
      canPlay: state.canPlay,
      canRestartPhrase: state.canRestartPhrase,
      isUndone: state.isUndone,
      canUndo: state.canUndo,
      canSelectUnrecorded: state.canSelectUnrecorded,
    })),
  );
  const captureAction = view.isLastPhrase ? 'finish' : 'next';
  const recordAction = view.phase === 'recording' ? captureAction : 'record';

  return (
    <View style={styles.row}>
      {/* The keys cancel a press that began on Again when the button turns into Undo. */}
      {view.canRestartPhrase ? (
        <TransportButton
          key="again"
          label={t('again')}
          icon={RotateCcw}
          isEnabled
          onPress={actions.restartPhrase}
        />
      ) : (
        <TransportButton
          key="undo"
          label={t(view.isUndone ? 'redo' : 'undo')}
          icon={Undo2}
          isEnabled={view.canUndo}
          onPress={actions.undoCapture}
        />
      )}
      <TransportButton
        label={t('stop')}
        icon={Square}
        isIconFilled
        isEnabled={view.canStop}
        onPress={actions.pressStop}
      />
      <TransportButton
        label={t(recordAction)}
        icon={RECORD_BUTTON_ICONS[recordAction]}
        fill="danger"
        isEnabled={view.canRecord && !hasPageFailed}
        onPress={actions.pressRecord}
      />
      <TransportButton
        label={t('play')}
        icon={Play}
        isIconFilled
        fill={view.phase === 'playing' ? 'accent' : 'track'}
        isEnabled={view.canPlay}
        onPress={actions.pressPlay}
      />
      <TransportButton
        label={t('unrecorded')}
        icon={SkipForward}
        isEnabled={view.canSelectUnrecorded}
        onPress={actions.selectNextUnrecorded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.lg },
});
