import {
  initGlobalConverters_GENERIC,
  initGlobalConverters_SHARED,
} from 'r2-shared-js/dist/es8-es2017/src/init-globals';
import type { MediaOverlayNode } from 'r2-shared-js/dist/es8-es2017/src/models/media-overlay';
import {
  EpubParsePromise,
  getAllMediaOverlays,
} from 'r2-shared-js/dist/es8-es2017/src/parser/epub';

initGlobalConverters_SHARED();
initGlobalConverters_GENERIC();

function getLeafNodes(node: MediaOverlayNode): MediaOverlayNode[] {
  return node.Children?.flatMap(getLeafNodes) ?? [node];
}

/** Reads the Media Overlay with r2-shared-js, the parser of Thorium. */
export async function readClipsWithReadium(epubPath: string) {
  const publication = await EpubParsePromise(epubPath);
  const overlays = await getAllMediaOverlays(publication);
  publication.freeDestroy();
  return overlays.flatMap(getLeafNodes).map((node) => ({
    elementId: node.Text.split('#')[1],
    clipBeginMs: Number(node.AudioClipBegin) * 1000,
    clipEndMs: Number(node.AudioClipEnd) * 1000,
  }));
}
