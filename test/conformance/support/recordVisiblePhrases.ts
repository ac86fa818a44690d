/** Runs in the page. Collects the ids of the phrases whose every line was in view while highlighted. */
export function recordVisiblePhrases(highlightClass: string) {
  const phraseIds: string[] = [];
  const visibleLineKeys = new Set<string>();
  function isVisible({ left, top, right, bottom }: DOMRect) {
    return left >= -1 && top >= -1 && right <= innerWidth + 1 && bottom <= innerHeight + 1;
  }
  function recordLines(id: string, lineBoxes: DOMRect[]) {
    lineBoxes.forEach((box, index) => isVisible(box) && visibleLineKeys.add(`${id} ${index}`));
    const isComplete = lineBoxes.every((_, index) => visibleLineKeys.has(`${id} ${index}`));
    if (isComplete && !phraseIds.includes(id)) phraseIds.push(id);
  }
  requestAnimationFrame(function handleFrame() {
    for (const phrase of document.getElementsByClassName(highlightClass)) {
      recordLines(phrase.id, Array.from(phrase.getClientRects()));
    }
    requestAnimationFrame(handleFrame);
  });
  return phraseIds;
}
