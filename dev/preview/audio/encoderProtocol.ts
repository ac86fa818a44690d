/** The messages between a capture and its encoder worker. */
import type { CaptureProgress } from '@/services/audio';

export const SAMPLE_RATE = 44_100;

export type EncoderCommand = { type: 'start'; blockPort: MessagePort } | { type: 'end' };

export type EncoderMessage =
  | { type: 'ready' }
  | { type: 'progress'; progress: CaptureProgress }
  | { type: 'bytes'; bytes: Uint8Array }
  /** Follows the last `bytes` message. */
  | { type: 'ended' };
