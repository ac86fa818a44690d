/** Runs in the page. Collects the phrases whose first, and last, line was in view while highlighted. */
export function recordVisiblePhrases(highlightClass: string) {
  const ids = { withVisibleStart: [] as string[], withVisibleEnd: [] as string[] };
  function addIfVisible(list: string[], id: string, box: DOMRect | undefined) {
    const isVisible =
      box &&
      box.left >= -1 &&
      box.top >= -1 &&
      box.right <= innerWidth + 1 &&
      box.bottom <= innerHeight + 1;
    if (isVisible && !list.includes(id)) list.push(id);
  }
  requestAnimationFrame(function handleFrame() {
    for (const phrase of document.getElementsByClassName(highlightClass)) {
      const lineBoxes = Array.from(phrase.getClientRects());
      addIfVisible(ids.withVisibleStart, phrase.id, lineBoxes.at(0));
      addIfVisible(ids.withVisibleEnd, phrase.id, lineBoxes.at(-1));
    }
    requestAnimationFrame(handleFrame);
  });
  return ids;
}
