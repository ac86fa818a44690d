import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

import { encodePcm } from '../audio/ffmpeg';
import { createSpeech } from '../audio/speech';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

/** Prefers the headless shell, which opens a browser context in under half the time. */
export function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    which.sync('chromium')
  );
}

/** Returns a WAV file of speech without pauses. */
export function createDefaultMicrophoneWav() {
  const text = 'the narrator reads one long line and goes on reading it all the way to the end';
  return encodePcm(createSpeech(text), 'wav');
}

/** Each capture reads the WAV file at `microphonePath` anew, and plays it in a loop. */
export function getLaunchOptions(microphonePath: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-audio-capture=${microphonePath}`,
    ],
  };
}
