import type { Phrase } from '@/domain/book';
import { getClipState } from '@/domain/recording/clipState';
import type { RecordingView } from '@/domain/recording/recordingView';
import type { PageCommand } from '@/page/recording/protocol';

/** Returns the commands that turn a page showing `previousView`, or a new page, into `view`. */
export function getPageCommands(
  spokenPhrases: Phrase[],
  view: RecordingView,
  previousView?: RecordingView,
): PageCommand[] {
  const hasChanged = (field: keyof RecordingView): boolean => view[field] !== previousView?.[field];
  const commands: PageCommand[] = [];

  // The end of a capture resets the flags too, since a failed save leaves the clips unchanged.
  const shouldResetFlags = hasChanged('clipsByPhraseId') || hasChanged('isCaptureActive');
  if (shouldResetFlags) {
    const clipStates = spokenPhrases.map(({ id }) => getClipState(view.clipsByPhraseId.get(id)));
    commands.push(
      { type: 'setClipStates', clipStates },
      { type: 'setLocked', isLocked: view.isCaptureActive },
    );
  }
  if (hasChanged('currentPhraseNumber') || hasChanged('isHighlighted')) {
    commands.push({
      type: 'setCurrent',
      index: view.currentPhraseNumber - 1,
      isHighlighted: view.isHighlighted,
    });
  }
  if (shouldResetFlags || hasChanged('capturedEndIndex')) {
    const markedEndIndex = previousView && !shouldResetFlags ? previousView.capturedEndIndex : 0;
    commands.push({
      type: 'markRecorded',
      startIndex: Math.max(view.capturedStartIndex, markedEndIndex),
      endIndex: view.capturedEndIndex,
    });
  }
  return commands;
}
