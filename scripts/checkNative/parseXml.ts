import { type Document, DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

import { readText } from './project';

/** Throws unless the file is well-formed. */
export function parseXmlFile(filePath: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    return parser.parseFromString(readText(filePath), 'text/xml');
  } catch (error) {
    throw new Error(`${filePath} does not parse: ${error}`, { cause: error });
  }
}

export function getAttributeValues(document: Document, tagName: string, name: string): string[] {
  const elements = Array.from(document.getElementsByTagName(tagName));
  return elements.flatMap((element) => element.getAttribute(name) ?? []);
}
