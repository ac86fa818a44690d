const DEFAULT_BASE_NAME = 'Nazori';
/** A file name has at most 255 bytes, and a code point takes up to 4. */
const MAX_CODE_POINT_COUNT = 60;

/** Returns a name that is valid on iOS, Android, Windows and the common cloud drives. */
export function getEpubFileName(title: string): string {
  const sanitizedTitle = title
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .normalize('NFC')
    .replace(/[\p{Cc}\s/\\:*?"<>|]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const baseName = Array.from(sanitizedTitle)
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(/[. ]+$/, '');
  return `${baseName || DEFAULT_BASE_NAME}.epub`;
}
