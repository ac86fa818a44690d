import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import type { ModalSubject } from './useModalSubject';

export interface Confirmation {
  heading: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Names a recommended way to stay, which is then shown first. The default is a plain Cancel. */
  stayLabel?: string;
  onConfirm?(): void;
  onStay?(): void;
}

/** Asks a yes-or-no question. The first answer runs once, after the dialog is gone. */
export function ConfirmDialog({
  subject,
  isVisible,
  closeModal,
}: ModalSubject<Confirmation>): ReactElement | null {
  const { t } = useTranslation();
  const answerRef = useRef<'onConfirm' | 'onStay' | null>(null);
  if (subject === null) return null;

  function selectAnswer(answer: 'onConfirm' | 'onStay'): void {
    answerRef.current ??= answer;
    closeModal();
  }

  function runAnswer(): void {
    const answer = answerRef.current;
    answerRef.current = null;
    if (answer) subject?.[answer]?.();
  }

  const { heading, message, confirmLabel, isDestructive, stayLabel } = subject;
  const confirm = { label: confirmLabel, onPress: () => selectAnswer('onConfirm') };
  const stay = { label: stayLabel ?? t('common.cancel'), onPress: () => selectAnswer('onStay') };
  return (
    <Dialog
      heading={heading}
      message={message}
      actions={
        stayLabel
          ? [stay, { ...confirm, variant: 'secondary' }]
          : [
              { ...confirm, variant: isDestructive ? 'danger' : 'primary' },
              { ...stay, variant: 'secondary' },
            ]
      }
      isVisible={isVisible}
      onClose={closeModal}
      onDismissed={runAnswer}
    />
  );
}
