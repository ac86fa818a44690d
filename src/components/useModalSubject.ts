import { useState } from 'react';

export interface ModalSubject<Subject> {
  /** Null until the first openModal. Kept after closing, for the exit transition. */
  subject: Subject | null;
  isVisible: boolean;
  openModal(subject: Subject): void;
  closeModal(): void;
}

/** State for a sheet or dialog whose content depends on what it was opened for. */
export function useModalSubject<Subject extends object>(): ModalSubject<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  return {
    subject,
    isVisible,
    openModal(nextSubject): void {
      setSubject(nextSubject);
      setIsVisible(true);
    },
    closeModal: () => setIsVisible(false),
  };
}
