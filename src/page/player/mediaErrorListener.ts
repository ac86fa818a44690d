/** Also reports an error that occurred before this script ran. */
export function addMediaErrorListener(element: HTMLMediaElement, onError: () => void): void {
  element.addEventListener('error', onError);
  if (element.error) onError();
}
