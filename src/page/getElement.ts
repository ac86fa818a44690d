export function getElement<ElementType extends HTMLElement>(id: string): ElementType {
  const element = document.querySelector<ElementType>(`#${id}`);
  if (!element) throw new Error(`document has no element with id "${id}"`);
  return element;
}
