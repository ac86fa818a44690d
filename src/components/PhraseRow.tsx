import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Clip } from '@/domain/book';
import { getClipState } from '@/domain/recording/clipState';
import type { ClipState } from '@/page/recording/protocol';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

const CLIP_STATE_ICONS = {
  recorded: { glyph: CircleCheck, color: 'successText' },
  silent: { glyph: VolumeX, color: 'warningText' },
  unrecorded: { glyph: CircleDashed, color: 'secondaryText' },
} as const;

interface PhraseRowProps {
  /** 1-based position among the spoken phrases. */
  phraseNumber: number;
  clip: Clip | undefined;
  /** Overrides the state of `clip`, for a phrase finished in a capture that is not saved yet. */
  clipState?: ClipState;
  isSelected: boolean;
  /** The phrase text. */
  children: ReactNode;
}

/** The layout of one entry in a phrase list. The caller supplies the control and its label. */
export function PhraseRow({
  phraseNumber,
  clip,
  clipState = getClipState(clip),
  isSelected,
  children,
}: PhraseRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <AppText variant="count" color="secondaryText" style={styles.number}>
        {phraseNumber}
      </AppText>
      <View style={styles.text}>{children}</View>
      {clip && (
        <AppText variant="count" color="secondaryText">
          {t('common.seconds', { seconds: (clip.durationMs / 1000).toFixed(1) })}
        </AppText>
      )}
      <Icon {...CLIP_STATE_ICONS[clipState]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: SIZE.touchTarget + SPACING.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
  },
  selected: { backgroundColor: colors.selectedRow },
  number: { minWidth: SPACING.xl, textAlign: 'right' },
  text: { flex: 1 },
}));
