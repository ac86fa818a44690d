import * as content from './contentOperations';
import { bindTransaction } from './fileDatabase';
import * as paths from './pathOperations';

const MAX_RANGE_BYTE_LENGTH = 8 * 1024 * 1024;

/** Browsers identify pictures, fonts, audio and video by their content. */
const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  css: 'text/css',
  html: 'text/html',
  js: 'text/javascript',
  svg: 'image/svg+xml',
  xhtml: 'application/xhtml+xml',
};

/** What a phone's web view provides to a page: the message bridge and overlay scroll indicators. */
const WEB_VIEW_MARKUP =
  '<script>window.ReactNativeWebView = { postMessage(data) { parent.postMessage(data); } };</script>' +
  '<style>* { scrollbar-width: none; }</style>';

const hasPath = bindTransaction('readonly', paths.hasPath);
const getByteLength = bindTransaction('readonly', content.getByteLength);
const readRange = bindTransaction('readonly', content.readRange);

function getHeaders(path: string): Record<string, string> {
  const extension = path.slice(path.lastIndexOf('.') + 1);
  return {
    'Accept-Ranges': 'bytes',
    'Content-Type': CONTENT_TYPE_BY_EXTENSION[extension] ?? 'application/octet-stream',
  };
}

async function createWholeResponse(path: string): Promise<Response> {
  const bytes = await readRange(path, 0, await getByteLength(path));
  return new Response(bytes, { headers: getHeaders(path) });
}

async function createPageResponse(path: string): Promise<Response> {
  const response = await createWholeResponse(path);
  const markup = await response.text();
  return new Response(markup.replace(/<head\b[^>]*>/i, `$&${WEB_VIEW_MARKUP}`), response);
}

async function createRangeResponse(path: string, first: number, last: number): Promise<Response> {
  const fileByteLength = await getByteLength(path);
  const end = Math.min(last + 1, first + MAX_RANGE_BYTE_LENGTH, fileByteLength);
  if (first >= end) return new Response(null, { status: 416 });
  return new Response(await readRange(path, first, end - first), {
    status: 206,
    headers: {
      ...getHeaders(path),
      'Content-Length': String(end - first),
      'Content-Range': `bytes ${first}-${end - 1}/${fileByteLength}`,
    },
  });
}

export async function createFileResponse(path: string, request: Request): Promise<Response> {
  if (!(await hasPath(path))) return Response.error();
  if (request.destination === 'iframe') return createPageResponse(path);
  const range = /^bytes=(\d+)-(\d+)?$/.exec(request.headers.get('Range') ?? '');
  if (!range) return createWholeResponse(path);
  return createRangeResponse(path, Number(range[1]), Number(range[2] ?? Infinity));
}
