import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PhraseRow } from '@/components/PhraseRow';
import { SectionCaption } from '@/components/SectionCaption';
import { Touchable } from '@/components/Touchable';
import type { BookDocument, Phrase } from '@/domain/book';
import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { getClipState } from '@/domain/recording/clipState';
import { useFontScale } from '@/state/AppContext';
import { SPACING } from '@/theme/metrics';
import { getTextStyle } from '@/theme/typography';

import { useRecordingActions, useRecordingContext, useRecordingState } from './RecordingContext';
import { useCurrentRowScroll } from './useCurrentRowScroll';

const ROW_LINE_COUNT = 2;

/** The side pane's list. Rows subscribe singly, so a press re-renders two of them. */
export function PhraseList({ document }: { document: BookDocument }): ReactElement {
  const phrases = useMemo(() => getSpokenPhrases(document), [document]);
  const { listRef, revealCurrentRow, pinRow } = useCurrentRowScroll();

  return (
    <View style={styles.pane}>
      <ListCaption />
      <FlashList
        ref={listRef}
        data={phrases}
        keyExtractor={(phrase) => phrase.id}
        onLoad={revealCurrentRow}
        contentContainerStyle={styles.rows}
        renderItem={({ item, index }) => (
          <ListRow phrase={item} phraseNumber={index + 1} onTap={pinRow} />
        )}
      />
    </View>
  );
}

function ListCaption(): ReactElement {
  const { t } = useTranslation();
  const recordedCount = useRecordingState((state) => state.recordedCount);
  const phraseCount = useRecordingState((state) => state.phraseCount);
  return (
    <View style={styles.caption}>
      <SectionCaption
        title={t('recording.phrases')}
        detail={t('common.recordedCount', { recordedCount, phraseCount })}
      />
    </View>
  );
}

interface ListRowProps {
  phrase: Phrase;
  phraseNumber: number;
  onTap(phraseId: string): void;
}

const ListRow = memo(function ListRow({ phrase, phraseNumber, onTap }: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const { pageRef } = useRecordingContext();
  const { tapPhrase } = useRecordingActions();
  const isCurrent = useRecordingState((state) => state.currentPhraseId === phrase.id);
  const clip = useRecordingState((state) => state.clipsByPhraseId.get(phrase.id));
  const isCaptured = useRecordingState(
    (state) => phraseNumber > state.capturedStartIndex && phraseNumber <= state.capturedEndIndex,
  );
  const isCaptureActive = useRecordingState((state) => state.isCaptureActive);
  const clipState = isCaptured ? 'recorded' : getClipState(clip);
  const text = phrase.text.trim();

  function playPhrase(): void {
    onTap(phrase.id);
    tapPhrase(phrase.id);
    pageRef.current?.requestFocus();
  }

  return (
    <Touchable
      aria-label={`${phraseNumber}. ${text} ${t(`common.clipState.${clipState}`)}`}
      isDisabled={isCaptureActive}
      onPress={playPhrase}
      style={styles.opaqueRow}
    >
      <PhraseRow
        phraseNumber={phraseNumber}
        clip={clip}
        clipState={clipState}
        isSelected={isCurrent}
      >
        <RowText text={text} />
      </PhraseRow>
    </Touchable>
  );
});

/** All rows have one height. FlashList estimates the rows that a jump skips, and would miss otherwise. */
function RowText({ text }: { text: string }): ReactElement {
  const { lineHeight } = getTextStyle('body', false, useFontScale());
  return (
    <View style={[styles.rowText, { minHeight: ROW_LINE_COUNT * lineHeight }]}>
      <AppText numberOfLines={ROW_LINE_COUNT}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  caption: { padding: SPACING.xl, paddingBottom: SPACING.md },
  // The narrator reads from the rows while a capture disables them.
  opaqueRow: { opacity: 1 },
  rowText: { justifyContent: 'center' },
  rows: { paddingHorizontal: SPACING.lg },
});
