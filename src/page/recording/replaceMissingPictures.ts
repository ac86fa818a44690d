import { MISSING_PICTURE_TEMPLATE_ID } from './protocol';

function replacePicture(picture: HTMLImageElement): void {
  const template = document.getElementById(MISSING_PICTURE_TEMPLATE_ID);
  if (template instanceof HTMLTemplateElement)
    picture.replaceWith(template.content.cloneNode(true));
}

/** Replaces each picture that has failed to load, or fails later, with the page's placeholder. */
export function replaceMissingPictures(): void {
  document.querySelectorAll('img').forEach((picture) => {
    if (picture.complete && picture.naturalWidth === 0) replacePicture(picture);
    else picture.addEventListener('error', () => replacePicture(picture));
  });
}
