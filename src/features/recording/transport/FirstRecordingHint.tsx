import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { RecordingView } from '@/domain/recording/recordingView';
import { useRecordingState } from '@/features/recording/RecordingContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { BAR_FONT_SCALE } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

function selectHintName(view: RecordingView): 'start' | 'next' | 'finish' | null {
  if (view.clipsByPhraseId.size > 0) return null;
  if (!view.isCaptureActive) return 'start';
  return view.isLastPhrase ? 'finish' : 'next';
}

/** Says what the next press does, until the book has its first clip. */
export function FirstRecordingHint(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const hintName = useRecordingState(selectHintName);
  if (hintName === null) return null;
  return (
    <View style={styles.hint}>
      <AppText variant="secondary" maxScale={BAR_FONT_SCALE} style={styles.text}>
        {t(`recording.hint.${hintName}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hint: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.recessed,
  },
  text: { textAlign: 'center' },
}));
