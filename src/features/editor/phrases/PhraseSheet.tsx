import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import type { ModalProps } from '@/components/ModalLayer';
import { PhraseRow } from '@/components/PhraseRow';
import { Sheet } from '@/components/Sheet';
import { SheetHeader } from '@/components/SheetHeader';
import { Touchable } from '@/components/Touchable';
import type { BookDocument, Phrase } from '@/domain/book';
import { getClipsByPhraseId, getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { getClipState } from '@/domain/recording/clipState';
import { useEditor } from '@/features/editor/EditorContext';
import { SPACING } from '@/theme/metrics';

import { PhraseEditor } from './PhraseEditor';

const LIST_HEIGHT_RATIO = 0.7;

/** Check phrases: every spoken phrase, with Split and Join on the selected one. */
export function PhraseSheet(modalProps: ModalProps): ReactElement {
  const { t } = useTranslation();
  const document = useEditor((state) => state.syncedDraft);
  const title = t('common.phraseCount', { count: getSpokenPhrases(document).length });
  return (
    <Sheet
      label={t('editor.phrases.check')}
      header={
        <SheetHeader title={title} confirmLabel={t('common.done')} onConfirm={modalProps.onClose} />
      }
      hasOwnScrolling
      {...modalProps}
    >
      <PhraseList document={document} />
    </Sheet>
  );
}

function PhraseList({ document }: { document: BookDocument }): ReactElement {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * LIST_HEIGHT_RATIO;
  const listRef = useRef<FlashListRef<Phrase>>(null);
  const isMotionReduced = useReducedMotion();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const clipsByPhraseId = getClipsByPhraseId(document);

  useEffect(() => {
    if (selectedIndex === null) return;
    const animated = !isMotionReduced;
    void listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated });
  }, [selectedIndex, isMotionReduced]);

  function renderPhrase(phrase: Phrase, index: number): ReactElement {
    const rowProps = { phraseNumber: index + 1, clip: clipsByPhraseId.get(phrase.id) };
    if (index === selectedIndex) {
      return (
        <PhraseEditor
          key={phrase.id}
          document={document}
          phrase={phrase}
          onEdited={() => setSelectedIndex(null)}
          {...rowProps}
        />
      );
    }
    const text = phrase.text.trim();
    const clipState = t(`common.clipState.${getClipState(rowProps.clip)}`);
    return (
      <Touchable
        aria-label={t('editor.phrases.row', { number: index + 1, text, clipState })}
        onPress={() => setSelectedIndex(index)}
      >
        <PhraseRow isSelected={false} {...rowProps}>
          <AppText>{text}</AppText>
        </PhraseRow>
      </Touchable>
    );
  }

  return (
    <View style={[styles.list, { height }]}>
      <FlashList
        ref={listRef}
        data={getSpokenPhrases(document)}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <AppText variant="secondary" color="secondaryText" style={styles.hint}>
            {t('editor.phrases.hint')}
          </AppText>
        }
        renderItem={({ item, index }) => renderPhrase(item, index)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  content: { paddingHorizontal: SPACING.xl },
  hint: { paddingBottom: SPACING.md, textAlign: 'center' },
});
