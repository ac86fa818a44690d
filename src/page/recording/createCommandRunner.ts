import { runAfterPaintDelay } from '@/page/runAfterPaintDelay';

import { markCurrent, setClipState, unmarkCurrent } from './phraseElements';
import { LOCKED_CLASS, type PageCommand } from './protocol';
import { isPartlyVisible, revealPhrases } from './revealPhrases';

/** Returns the function that applies the screen's commands to the page. */
export function createCommandRunner(phraseElements: Element[]): (command: PageCommand) => void {
  const root = document.documentElement;
  let currentElement: Element | undefined;
  let nextElement: Element | undefined;
  let tapTarget: Node | null = null;

  function revealCurrent(isAnimated: boolean): void {
    if (currentElement) revealPhrases(currentElement, nextElement ?? currentElement, isAnimated);
  }

  /** The story's first layout can request a font that the title did not need. */
  function revealInitialPhrase(): void {
    revealCurrent(false);
    void document.fonts.ready.then(() => revealCurrent(false));
  }

  /** Outside a capture a visible tapped phrase does not move, so that a second tap reaches it too. */
  function isCurrentPinned(): boolean {
    if (currentElement === undefined || root.classList.contains(LOCKED_CLASS)) return false;
    return currentElement.contains(tapTarget) && isPartlyVisible(currentElement);
  }

  function revealUnlessPinned(): void {
    if (isCurrentPinned()) return;
    tapTarget = null;
    revealCurrent(true);
  }

  document.addEventListener('click', ({ target }) => {
    tapTarget = target instanceof Node ? target : null;
  });
  window.addEventListener('resize', () => revealCurrent(false));
  // Fonts and pictures change the layout until the load event.
  window.addEventListener('load', () => revealCurrent(false));

  return function runCommand(command: PageCommand): void {
    switch (command.type) {
      case 'setCurrent': {
        const previousElement = currentElement;
        currentElement = phraseElements[command.index];
        nextElement = phraseElements[command.index + 1];
        unmarkCurrent(previousElement);
        markCurrent(currentElement, command.isHighlighted);
        if (previousElement === undefined) revealInitialPhrase();
        else runAfterPaintDelay(revealUnlessPinned);
        break;
      }
      case 'setClipStates':
        command.clipStates.forEach((clipState, index) =>
          setClipState(phraseElements[index], clipState),
        );
        break;
      case 'markRecorded':
        for (const element of phraseElements.slice(command.startIndex, command.endIndex)) {
          setClipState(element, 'recorded');
        }
        break;
      case 'setAppearance':
        document.body.style.fontSize = `${command.textSize}px`;
        root.dataset.scheme = command.scheme;
        revealCurrent(false);
        break;
      case 'setLocked':
        root.classList.toggle(LOCKED_CLASS, command.isLocked);
        break;
    }
  };
}
