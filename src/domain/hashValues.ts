import { buf as computeCrc32 } from 'crc-32';

/** Returns a short change-detection hash of JSON-serializable `values`. Not cryptographic. */
export function hashValues(values: unknown[]): string {
  const json = JSON.stringify(values);
  const checksum = computeCrc32(new TextEncoder().encode(json)) >>> 0;
  return checksum.toString(16).padStart(8, '0') + json.length.toString(16);
}
