const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_MEGABYTES = 0.1;
const MAX_QUOTED_LENGTH = 40;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns decimal megabytes, as the system's file browsers do. */
export function formatFileSize(byteLength: number): string {
  return `${Math.max(MIN_MEGABYTES, byteLength / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Shortens the author's text for quoting inside a message. */
export function truncateText(text: string): string {
  const characters = Array.from(text.trim());
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return characters.slice(0, MAX_QUOTED_LENGTH).join('') + ellipsis;
}
