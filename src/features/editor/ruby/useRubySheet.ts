import { useTranslation } from 'react-i18next';

import { useModalSubject, type ModalSubject } from '@/components/useModalSubject';
import type { RubySpan } from '@/domain/book';
import { createUuid } from '@/domain/createUuid';
import { findRubySpanAt } from '@/domain/ruby/rubyEditing';
import { findRubyRepeats } from '@/domain/ruby/rubyRepeats';
import { getBaseText, getTargetRefusal, type RubyTarget } from '@/domain/ruby/rubyRules';
import { useEditorStore } from '@/features/editor/EditorContext';
import { useShowToast } from '@/state/AppContext';

export interface RubyRequest {
  /** Differs for each opening of the sheet. */
  id: string;
  target: RubyTarget;
  /** Null when a new span is added. */
  span: RubySpan | null;
  baseText: string;
  repeatCount: number;
}

export interface RubySheetControls {
  modal: ModalSubject<RubyRequest>;
  editSpan(span: RubySpan): void;
  /** Edits the selected span, adds one to the selection, or says why it cannot. */
  openForSelection(): void;
}

export function useRubySheet(): RubySheetControls {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const editor = useEditorStore();
  const modal = useModalSubject<RubyRequest>();

  function openSheet(target: RubyTarget, span: RubySpan | null): void {
    const { draft } = editor.getState();
    const baseText = getBaseText(draft.book, target).trim();
    const repeatCount = findRubyRepeats(draft, target).length;
    modal.openModal({ id: createUuid(), target, span, baseText, repeatCount });
  }

  function editSpan({ id }: RubySpan): void {
    // A chip shows the synced draft, so typing may have moved or dropped its span.
    const span = editor.getState().draft.rubySpans.find((candidate) => candidate.id === id);
    if (span) openSheet(span, span);
  }

  function openForSelection(): void {
    const { draft, getSelection } = editor.getState();
    const selection = getSelection();
    const span = findRubySpanAt(draft, selection);
    const refusal = getTargetRefusal(draft, selection);
    if (span) openSheet(span, span);
    else if (refusal) showToast({ message: t(`editor.ruby.refusal.${refusal}`) });
    else openSheet(selection, null);
  }

  return { modal, editSpan, openForSelection };
}
