import {
  addFlag,
  markCurrent,
  preparePhraseElements,
  removeFlags,
  unmarkCurrent,
} from './phraseElements';
import {
  DARK_CLASS,
  LOCKED_CLASS,
  SILENT_FLAG,
  UNRECORDED_FLAG,
  type PageCommand,
} from './protocol';
import { revealPhrases } from './revealPhrases';

/** Returns the function that applies the screen's commands to the page. */
export function createCommandRunner(): (command: PageCommand) => void {
  const elementsByIndex = preparePhraseElements();
  const rootClasses = document.documentElement.classList;
  let currentElement: Element | undefined;
  let nextElement: Element | undefined;

  function revealCurrent(isAnimated: boolean): void {
    if (currentElement && nextElement) revealPhrases(currentElement, nextElement, isAnimated);
  }

  window.addEventListener('resize', () => revealCurrent(false));
  // Fonts and pictures change the layout until the load event.
  window.addEventListener('load', () => revealCurrent(false));

  return function runCommand(command: PageCommand): void {
    switch (command.type) {
      case 'setCurrent': {
        const previousElement = currentElement;
        currentElement = elementsByIndex.get(command.phraseIndex);
        nextElement = elementsByIndex.get(command.nextPhraseIndex);
        // Measuring before the class change avoids a forced style recalculation.
        revealCurrent(previousElement !== undefined);
        unmarkCurrent(previousElement);
        markCurrent(currentElement, command.isHighlighted);
        break;
      }
      case 'setFlags':
        elementsByIndex.forEach(removeFlags);
        command.unrecordedIndexes.forEach((index) =>
          addFlag(elementsByIndex.get(index), UNRECORDED_FLAG),
        );
        command.silentIndexes.forEach((index) => addFlag(elementsByIndex.get(index), SILENT_FLAG));
        break;
      case 'markRecorded':
        for (let index = command.firstIndex; index <= command.lastIndex; index++) {
          removeFlags(elementsByIndex.get(index));
        }
        break;
      case 'setAppearance':
        document.body.style.fontSize = `${command.textSize}px`;
        rootClasses.toggle(DARK_CLASS, command.isDark);
        revealCurrent(false);
        break;
      case 'setLocked':
        rootClasses.toggle(LOCKED_CLASS, command.isLocked);
        break;
    }
  };
}
