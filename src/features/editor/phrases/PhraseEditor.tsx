import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Link from 'lucide-react-native/icons/link';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BarButton } from '@/components/BarButton';
import { Button } from '@/components/Button';
import { PhraseRow } from '@/components/PhraseRow';
import type { BookDocument, Clip, Phrase } from '@/domain/book';
import {
  canJoinWithNext,
  getSplitOffsets,
  joinWithNext,
  splitPhraseAt,
} from '@/domain/phrases/phraseEditing';
import { isBodyPhrase } from '@/domain/phrases/splitPhrases';
import { useEditorStore } from '@/features/editor/EditorContext';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import type { DraftChange } from '@/state/editor/editorState';
import { SPACING } from '@/theme/metrics';

import { SplitPointText } from './SplitPointText';

interface PhraseEditorProps {
  document: BookDocument;
  phrase: Phrase;
  phraseNumber: number;
  clip: Clip | undefined;
  onEdited(): void;
}

/** The selected row of Check phrases, with its split point and actions. */
export function PhraseEditor({
  document,
  phrase,
  onEdited,
  ...rowProps
}: PhraseEditorProps): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useEditorStore().getState();
  const { isNarrow } = useWindowLayout();
  const isJoinable = canJoinWithNext(document, phrase);
  const offsets = useMemo(() => getSplitOffsets(document, phrase), [document, phrase]);
  const [offsetIndex, setOffsetIndex] = useState(Math.floor(offsets.length / 2));
  const splitOffset = offsets[offsetIndex];

  function editPhrase(change: DraftChange): void {
    applyEdit(change);
    onEdited();
  }

  function splitPhrase(): void {
    if (splitOffset !== undefined) editPhrase((draft) => splitPhraseAt(draft, splitOffset));
  }

  return (
    <View style={styles.editor}>
      <PhraseRow isSelected {...rowProps}>
        <SplitPointText
          phrase={phrase}
          offsets={offsets}
          selectedIndex={offsetIndex}
          onSelect={setOffsetIndex}
        />
      </PhraseRow>
      {offsets.length > 1 && (
        <View style={styles.stepper}>
          <BarButton
            label={t('editor.phrases.splitEarlier')}
            icon={ChevronLeft}
            isIconOnly
            isDisabled={offsetIndex === 0}
            onPress={() => setOffsetIndex(offsetIndex - 1)}
          />
          <Note text={t('editor.phrases.splitHint')} />
          <BarButton
            label={t('editor.phrases.splitLater')}
            icon={ChevronRight}
            isIconOnly
            isDisabled={offsetIndex === offsets.length - 1}
            onPress={() => setOffsetIndex(offsetIndex + 1)}
          />
        </View>
      )}
      {isBodyPhrase(phrase) ? (
        <>
          <View style={styles.actions}>
            <Button
              label={t('editor.phrases.split')}
              variant="secondary"
              icon={isNarrow ? undefined : Scissors}
              isDisabled={splitOffset === undefined}
              onPress={splitPhrase}
              style={styles.action}
            />
            <Button
              label={t('editor.phrases.join')}
              variant="secondary"
              icon={isNarrow ? undefined : Link}
              isDisabled={!isJoinable}
              onPress={() => editPhrase((draft) => joinWithNext(draft, phrase))}
              style={styles.action}
            />
          </View>
          {!isJoinable && <Note text={t('editor.phrases.lineEndNote')} />}
          {document.clips.length > 0 && <Note text={t('editor.phrases.clipNote')} />}
        </>
      ) : (
        <Note text={t('editor.phrases.titleNote')} />
      )}
    </View>
  );
}

function Note({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="secondary" color="secondaryText" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.md, paddingBottom: SPACING.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1, maxWidth: '100%' },
  note: { flexShrink: 1, textAlign: 'center' },
});
