import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { SectionCaption } from '@/components/SectionCaption';
import { Touchable } from '@/components/Touchable';
import { findCommaSplitOffsets } from '@/domain/phrases/commaSplitting';
import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { useEditor } from '@/features/editor/EditorContext';
import { SIZE, SPACING } from '@/theme/metrics';

import { PhraseSheet } from './PhraseSheet';
import { useSplitChange } from './useSplitChange';

export function PhraseSection(): ReactElement {
  const { t } = useTranslation();
  const document = useEditor((state) => state.syncedDraft);
  const { dialog, changeOptions, splitLongPhrases } = useSplitChange();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasLongPhrases = useMemo(() => findCommaSplitOffsets(document).length > 0, [document]);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <View style={styles.section}>
      <SectionCaption title={t('editor.phrases.caption')} />
      <Card>
        <View style={styles.checkboxes}>
          <Checkbox
            label={t('editor.phrases.spaces')}
            isChecked={document.book.splitOnSpace}
            onChange={(splitOnSpace) => changeOptions({ splitOnSpace })}
          />
          <Checkbox
            label={t('editor.phrases.periods')}
            isChecked={document.book.splitOnPeriod}
            onChange={(splitOnPeriod) => changeOptions({ splitOnPeriod })}
          />
        </View>
        <ActionRow
          label={t('editor.phrases.check')}
          count={getSpokenPhrases(document).length}
          icon={ChevronRight}
          onPress={openSheet}
        />
        {hasLongPhrases && (
          <ActionRow
            label={t('editor.phrases.commas')}
            icon={Scissors}
            onPress={splitLongPhrases}
          />
        )}
      </Card>
      <ConfirmDialog {...dialog} />
      <PhraseSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}

interface ActionRowProps {
  label: string;
  count?: number;
  icon: LucideIcon;
  onPress(): void;
}

function ActionRow({ label, count, icon, onPress }: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  const countSuffix = count === undefined ? '' : `, ${t('common.phraseCount', { count })}`;
  return (
    <>
      <Divider />
      <Touchable aria-label={label + countSuffix} onPress={onPress} style={styles.row}>
        <AppText style={styles.rowLabel}>{label}</AppText>
        <AppText variant="count" color="secondaryText">
          {count}
        </AppText>
        <Icon glyph={icon} color="secondaryText" />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  checkboxes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rowLabel: { flex: 1 },
});
