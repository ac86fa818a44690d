import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner, type BannerProps } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { shouldSuggestPeriods } from '@/domain/phrases/splitOptions';
import { MISSING_CHARACTER_MARK } from '@/domain/tidy/aozoraCharacters';
import { detectTidyIssues, tidyText, type MissingCharacter } from '@/domain/tidy/tidyText';
import { useEditor, useEditorStore } from '@/features/editor/EditorContext';
import { useSplitChange } from '@/features/editor/phrases/useSplitChange';
import { useUndoableEdit } from '@/features/editor/useUndoableEdit';

import { MissingCharacterSheet } from './MissingCharacterSheet';

/** Shows the first that applies: Tidy text, the ※ marks that it left, or "Also periods". */
export function TextSuggestion({ isHidden }: { isHidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditorStore();
  const editWithUndo = useUndoableEdit();
  const splitChange = useSplitChange();
  const book = useEditor((state) => state.syncedDraft.book);
  const [tidyIssue] = useMemo(() => detectTidyIssues(book.bodyRaw), [book.bodyRaw]);
  const [isTidyDismissed, setIsTidyDismissed] = useState(false);
  const [isPeriodsDismissed, setIsPeriodsDismissed] = useState(false);
  const [missingCharacters, setMissingCharacters] = useState<MissingCharacter[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function tidyBody(): void {
    Keyboard.dismiss();
    const { draft, applyEdit } = editor.getState();
    const result = tidyText(draft);
    const count = result.addedRubyCount;
    const message = count > 0 ? t('editor.tidy.doneWithRuby', { count }) : t('editor.tidy.done');
    editWithUndo(message, () => applyEdit(() => result.document));
    setMissingCharacters(result.missingCharacters);
  }

  function selectBanner(): BannerProps | null {
    if (tidyIssue && !isTidyDismissed) {
      return {
        tone: 'info',
        message: t(`editor.tidy.${tidyIssue}`),
        action: { label: t('editor.tidy.action'), onPress: tidyBody },
        onDismiss: () => setIsTidyDismissed(true),
      };
    }
    if (missingCharacters.length > 0 && book.bodyRaw.includes(MISSING_CHARACTER_MARK)) {
      return {
        tone: 'warning',
        message: t('editor.missing.banner', { count: missingCharacters.length }),
        action: { label: t('editor.missing.action'), onPress: () => setIsSheetVisible(true) },
        onDismiss: () => setMissingCharacters([]),
      };
    }
    if (isPeriodsDismissed || !shouldSuggestPeriods(book)) return null;
    return {
      tone: 'info',
      message: t('editor.phrases.suggestPeriods'),
      action: {
        label: t('editor.phrases.turnOn'),
        onPress: () => splitChange.changeOptions({ splitOnPeriod: true }),
      },
      onDismiss: () => setIsPeriodsDismissed(true),
    };
  }

  const banner = isHidden ? null : selectBanner();
  return (
    <>
      {banner && <Banner key={banner.message} {...banner} />}
      <ConfirmDialog {...splitChange.dialog} />
      <MissingCharacterSheet
        characters={missingCharacters}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
