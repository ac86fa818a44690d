import { JSDOM } from 'jsdom';
import JSZip from 'jszip';

import { getEntryPath, HREFS } from '@/epub/package/packagePaths';

export type Epub = Awaited<ReturnType<typeof readEpub>>;

const parser = new new JSDOM().window.DOMParser();

/** Throws unless `xml` is well-formed. */
export function parseXml(xml: string): Document {
  const document = parser.parseFromString(xml, 'application/xml');
  const error = document.querySelector('parsererror');
  if (error) throw new SyntaxError(`xml is not well-formed: ${error.textContent}`);
  return document;
}

export async function readEpub(epubBytes: Uint8Array) {
  const zip = await JSZip.loadAsync(epubBytes, { checkCRC32: true });

  function readEntry(path: string) {
    const entry = zip.file(path);
    if (!entry) throw new Error(`EPUB has no entry with path ${path}`);
    return entry.async('uint8array');
  }

  async function readXml(href: string) {
    return parseXml(Buffer.from(await readEntry(getEntryPath(href))).toString());
  }

  return {
    entryNames: Object.keys(zip.files),
    opf: await readXml(HREFS.packageDocument),
    smil: await readXml(HREFS.overlay),
    nav: await readXml(HREFS.navigation),
    coverPage: await readXml(HREFS.coverPage),
    textPage: await readXml(HREFS.textPage),
    audioBytes: await readEntry(getEntryPath(HREFS.audio)),
    readEntry,
  };
}

/** Returns the text of `node` without its ruby readings. */
export function getBaseText(node: Node): string {
  if (node.nodeName === 'rt') return '';
  return node.nodeValue ?? Array.from(node.childNodes, getBaseText).join('');
}

export function getTexts(root: ParentNode, selector: string) {
  return Array.from(root.querySelectorAll(selector), (element) => element.textContent);
}

export function getAttributes(root: ParentNode, selector: string, attributeName: string) {
  return Array.from(root.querySelectorAll(selector), (element) =>
    element.getAttribute(attributeName),
  );
}

function readClockValueMs(par: Element, attributeName: string) {
  return Math.round(parseFloat(getAttributes(par, 'audio', attributeName).join()) * 1000);
}

/** Returns the SMIL `par` elements in order, each with the text that it refers to. */
export function getOverlayClips({ smil, textPage }: Pick<Epub, 'smil' | 'textPage'>) {
  return Array.from(smil.querySelectorAll('par'), (par) => {
    const elementId = getAttributes(par, 'text', 'src').join().replace(/^.*#/, '');
    const element = textPage.getElementById(elementId);
    if (!element) throw new Error(`text page has no element with id ${elementId}`);
    return {
      elementId,
      text: getBaseText(element),
      clipBeginMs: readClockValueMs(par, 'clipBegin'),
      clipEndMs: readClockValueMs(par, 'clipEnd'),
    };
  });
}
