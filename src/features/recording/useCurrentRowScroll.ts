import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Phrase } from '@/domain/book';

import { useRecordingContext } from './RecordingContext';

/** Where the current row lands after a scroll, as a fraction of the list's height. */
const CURRENT_ROW_POSITION = 0.2;

interface CurrentRowScroll {
  listRef: RefObject<FlashListRef<Phrase> | null>;
  revealCurrentRow(): void;
  /** Keeps the list still while `phraseId` is current and visible, so that a second tap reaches its row. */
  pinRow(phraseId: string): void;
}

/** Scrolls the list of `listRef` whenever the current phrase is about to leave its view. */
export function useCurrentRowScroll(): CurrentRowScroll {
  const { renderStore } = useRecordingContext();
  const listRef = useRef<FlashListRef<Phrase>>(null);
  const pinnedPhraseIdRef = useRef<string>(null);
  const isAnimated = !useReducedMotion();

  const revealCurrentRow = useCallback(() => {
    const { currentPhraseId, currentPhraseNumber } = renderStore.getState();
    const list = listRef.current;
    if (list === null) return;
    const index = currentPhraseNumber - 1;
    if (currentPhraseId === pinnedPhraseIdRef.current && isRowVisible(list, index)) return;
    pinnedPhraseIdRef.current = null;
    revealRow(list, index, isAnimated);
  }, [isAnimated, renderStore]);

  const pinRow = useCallback((phraseId: string) => {
    pinnedPhraseIdRef.current = phraseId;
  }, []);

  useEffect(
    () =>
      renderStore.subscribe(({ currentPhraseNumber, isHighlighted }, previousState) => {
        const hasMoved = currentPhraseNumber !== previousState.currentPhraseNumber;
        const hasStarted = isHighlighted && !previousState.isHighlighted;
        if (hasMoved || hasStarted) revealCurrentRow();
      }),
    [renderStore, revealCurrentRow],
  );

  return { listRef, revealCurrentRow, pinRow };
}

function isRowVisible(list: FlashListRef<Phrase>, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return index >= startIndex && index <= endIndex;
}

function revealRow(list: FlashListRef<Phrase>, index: number, isAnimated: boolean): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // The first and the last visible rows may be cut off.
  if (index > startIndex && index < endIndex - 1) return;

  const layout = list.getLayout(index);
  if (layout && isRowVisible(list, index)) {
    const offset = layout.y - list.getWindowSize().height * CURRENT_ROW_POSITION;
    list.scrollToOffset({ offset: Math.max(0, offset), animated: isAnimated });
  } else {
    // This renders the list five times on the way, so it is kept for jumps.
    void list.scrollToIndex({ index, viewPosition: CURRENT_ROW_POSITION });
  }
}
