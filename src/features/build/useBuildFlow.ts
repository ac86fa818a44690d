import { useModalSubject, type ModalSubject } from '@/components/useModalSubject';
import type { BookDocument, Phrase } from '@/domain/book';
import { getBookStatus } from '@/domain/bookStatus';
import { getClipsByPhraseId, isFullyRecorded } from '@/domain/phrases/spokenPhrases';
import { useStores } from '@/state/AppContext';
import type { BuildResult } from '@/state/build/buildState';

import type { BuildStage } from './buildStage';

export interface BuildFlow {
  sheet: ModalSubject<BuildStage>;
  requestBuild(): void;
  requestShare(): void;
  cancelBuild(): void;
}

function findSilentPhrases(document: BookDocument): Phrase[] {
  const clipsByPhraseId = getClipsByPhraseId(document);
  return document.phrases.filter(({ id }) => clipsByPhraseId.get(id)?.speechPresence === 'silent');
}

/** Runs Build and Share for one book, and chooses what BuildSheet shows. */
export function useBuildFlow(document: BookDocument): BuildFlow {
  const bookId = document.book.id;
  const buildStore = useStores().build;
  const { buildBook, cancelBuild, prepareEpub, shareBook } = buildStore.getState();
  const sheet = useModalSubject<BuildStage>();

  /** Opens the sheet only if `operation` starts a build or fails. Returns whether an EPUB is ready. */
  async function runInSheet(
    operation: (bookId: string) => Promise<BuildResult>,
    onRetry: () => void,
  ): Promise<boolean> {
    let hasStarted = false;
    const unsubscribe = buildStore.subscribe(({ progressByBookId }) => {
      if (hasStarted || !(bookId in progressByBookId)) return;
      hasStarted = true;
      sheet.openModal({ name: 'building' });
    });
    const result = await operation(bookId);
    unsubscribe();

    if (result.outcome === 'built' && hasStarted) sheet.openModal({ name: 'finished' });
    if (result.outcome === 'cancelled') sheet.closeModal();
    if (result.outcome === 'failed' || result.outcome === 'incomplete') {
      sheet.openModal({ name: 'failed', problem: result, onRetry });
    }
    return result.outcome === 'built';
  }

  async function runBuild(): Promise<void> {
    await runInSheet(buildBook, () => void runBuild());
  }

  // An open sheet stays open, because iOS dismisses the share sheet with the modal beneath it.
  async function runShare(): Promise<void> {
    if (!(await runInSheet(prepareEpub, () => void runShare()))) return;
    const result = await shareBook(bookId);
    if (result.outcome === 'failed')
      sheet.openModal({ name: 'failed', problem: result, onRetry: retryShare });
  }

  function retryShare(): void {
    sheet.openModal({ name: 'finished' });
    void runShare();
  }

  function confirmSilentClips(runAction: () => Promise<void>): void {
    const onContinue = (): void => void runAction();
    const silentPhrases = isFullyRecorded(document) ? findSilentPhrases(document) : [];
    if (silentPhrases.length === 0 || getBookStatus(document) === 'built') onContinue();
    else sheet.openModal({ name: 'confirmingSilence', silentPhrases, onContinue });
  }

  return {
    sheet,
    requestBuild: () => confirmSilentClips(runBuild),
    requestShare: () => confirmSilentClips(runShare),
    cancelBuild: () => cancelBuild(bookId),
  };
}
