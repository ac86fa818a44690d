import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import type { BookStatus } from '@/domain/book';
import { useRecordingState } from '@/features/recording/RecordingContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { BAR_FONT_SCALE } from '@/theme/typography';
import { createStylesHook, useColors } from '@/theme/useTheme';

import { LevelMeter } from './LevelMeter';

const LIVE_DOT_SIZE = 10;

export function StatusLine({ status }: { status: BookStatus }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <PhaseStatus status={status} />
      <PhrasePosition />
    </View>
  );
}

function PhaseStatus({ status }: { status: BookStatus }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const spinner = <ActivityIndicator aria-hidden color={useColors().accentText} />;
  const phase = useRecordingState((state) => state.phase);
  if (phase === 'idle') return <IdleStatus status={status} />;

  const partsByPhase = {
    starting: { indicator: spinner },
    recording: { indicator: <View style={styles.liveDot} />, detail: <LevelMeter /> },
    saving: { indicator: spinner, detail: <SaveProgress /> },
    playing: { indicator: <Icon glyph={AudioLines} color="accentText" /> },
  };
  return <Status label={t(`recording.phase.${phase}`)} {...partsByPhase[phase]} />;
}

function IdleStatus({ status }: { status: BookStatus }): ReactElement {
  const { t } = useTranslation();
  const count = useRecordingState((state) => state.phraseCount - state.recordedCount);
  if (count > 0) {
    return (
      <Status
        indicator={<Icon glyph={CircleDashed} color="secondaryText" />}
        label={t('recording.status.remaining', { count })}
      />
    );
  }
  if (status === 'stale') {
    return (
      <Status
        indicator={<Icon glyph={RefreshCw} color="warningText" />}
        label={t('library.status.stale')}
      />
    );
  }
  return (
    <Status
      indicator={<Icon glyph={CircleCheck} color="successText" />}
      label={t(status === 'built' ? 'recording.status.built' : 'recording.status.recorded')}
    />
  );
}

function Status(props: { indicator: ReactNode; label: string; detail?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.status}>
      {props.indicator}
      <AppText variant="label" maxScale={BAR_FONT_SCALE} style={styles.label}>
        {props.label}
      </AppText>
      {props.detail}
    </View>
  );
}

function SaveProgress(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fraction = useRecordingState((state) => state.saveProgress);
  return (
    <ProgressBar
      label={t('recording.phase.saving')}
      fraction={fraction}
      style={styles.saveProgress}
    />
  );
}

function PhrasePosition(): ReactElement {
  const position = useRecordingState(
    (state) => `${state.currentPhraseNumber} / ${state.phraseCount}`,
  );
  return (
    <AppText variant="count" color="secondaryText" maxScale={BAR_FONT_SCALE}>
      {position}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: {
    minHeight: SPACING.section,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginBottom: SPACING.xxs,
    paddingHorizontal: SPACING.xxl,
  },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flexShrink: 1 },
  liveDot: {
    width: LIVE_DOT_SIZE,
    height: LIVE_DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  saveProgress: { flex: 1 },
}));
