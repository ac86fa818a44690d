let markerCount = 0;

export function getLineBoxes(element: Element): DOMRect[] {
  return Array.from(element.getClientRects());
}

export function getCenter(box: DOMRect): { x: number; y: number } {
  return { x: box.left + box.width / 2, y: box.top + box.height / 2 };
}

export function isCenterInside(box: DOMRect, container: DOMRect): boolean {
  const { x, y } = getCenter(box);
  return x >= container.left && x <= container.right && y >= container.top && y <= container.bottom;
}

function findFirstCharacter(element: Element, lineBox: DOMRect): Range | undefined {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const textNode = walker.currentNode as Text;
    for (let offset = 0; offset < textNode.length; offset++) {
      range.setStart(textNode, offset);
      range.setEnd(textNode, offset + 1);
      const characterBoxes = Array.from(range.getClientRects());
      if (characterBoxes.some((box) => isCenterInside(box, lineBox))) return range;
    }
  }
  return undefined;
}

/** Inserts an empty fragment target after a line. At a line break it cannot change the layout. */
export function insertLineEndMarker(element: Element, lineIndex: number): Element {
  const marker = document.createElement('span');
  marker.id = `${element.id}-marker-${markerCount++}`;
  const nextLineBox = getLineBoxes(element)[lineIndex + 1];
  const nextLineStart = nextLineBox && findFirstCharacter(element, nextLineBox);
  if (nextLineStart) nextLineStart.insertNode(marker);
  else element.appendChild(marker);
  return marker;
}
