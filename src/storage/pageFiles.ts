import { createUuid } from '@/domain/createUuid';
import type { FontUrls } from '@/epub/style/stylesheet';
import type { FileSystem } from '@/services/FileSystem';
import type { BookFontFileName, BundledFonts } from '@/services/system';

import { getFontsDirectory, getPagesDirectory } from './fileLayout';
import { removeObsoletePath } from './removeObsoletePath';

/** Returns the HTML. Other files that the page loads go in `pageDirectory`. */
export type PageRenderer = (pageDirectory: string) => string | Promise<string>;

export interface PageFile {
  url: string;
  removePage(): Promise<void>;
}

/** Writes the pages that WebPageView shows. It can read only under the document directory. */
export interface PageFiles {
  /** Valid in any page from writePage. */
  fontUrls: FontUrls;
  writePage(renderHtml: PageRenderer): Promise<PageFile>;
}

const FONT_FILE_NAMES: Record<keyof FontUrls, BookFontFileName> = {
  andika: 'Andika.ttf',
  bizUdGothic: 'BIZUDGothic-Regular.ttf',
};

export function createPageFiles(fileSystem: FileSystem, bundledFonts: BundledFonts): PageFiles {
  let fontInstallation: Promise<void> | null = null;

  function getFontPath(fileName: BookFontFileName): string {
    return `${getFontsDirectory(fileSystem)}/${fileName}`;
  }

  async function installFont(fileName: BookFontFileName): Promise<void> {
    if (await fileSystem.hasPath(getFontPath(fileName))) return;
    const temporaryPath = `${getPagesDirectory(fileSystem)}/${fileName}`;
    await fileSystem.writeBytes(temporaryPath, await bundledFonts.readFont(fileName));
    await fileSystem.moveFile(temporaryPath, getFontPath(fileName));
  }

  /** One at a time, so that no write is still running when a retry follows a failure. */
  async function installEachFont(): Promise<void> {
    for (const fileName of Object.values(FONT_FILE_NAMES)) await installFont(fileName);
  }

  /** Concurrent callers share one installation, because a second move would fail. */
  async function installFonts(): Promise<void> {
    fontInstallation ??= installEachFont();
    try {
      await fontInstallation;
    } finally {
      fontInstallation = null;
    }
  }

  async function writePage(renderHtml: PageRenderer): Promise<PageFile> {
    const pageDirectory = `${getPagesDirectory(fileSystem)}/${createUuid()}`;
    const pagePath = `${pageDirectory}/index.html`;
    const removePage = (): Promise<void> => removeObsoletePath(fileSystem, pageDirectory);
    try {
      await installFonts();
      await fileSystem.createDirectory(pageDirectory);
      await fileSystem.writeText(pagePath, await renderHtml(pageDirectory));
    } catch (error) {
      await removePage();
      throw error;
    }
    return { url: fileSystem.getFileUrl(pagePath), removePage };
  }

  return {
    fontUrls: {
      andika: fileSystem.getFileUrl(getFontPath(FONT_FILE_NAMES.andika)),
      bizUdGothic: fileSystem.getFileUrl(getFontPath(FONT_FILE_NAMES.bizUdGothic)),
    },
    writePage,
  };
}
