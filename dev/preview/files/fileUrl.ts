const FILE_URL_PREFIX = '/device-files';

/** Returns the URL at which the service worker serves `path`. */
export function getFileUrl(path: string): string {
  return location.origin + FILE_URL_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** The inverse of getFileUrl; returns null for any other URL. */
export function getFilePath(url: string): string | null {
  const { origin, pathname } = new URL(url);
  if (origin !== location.origin || !pathname.startsWith(`${FILE_URL_PREFIX}/`)) return null;
  return decodeURIComponent(pathname.slice(FILE_URL_PREFIX.length));
}
