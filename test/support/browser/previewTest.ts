import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { encodePcm } from '../audio/ffmpeg';
import { createDefaultMicrophoneWav, getLaunchOptions } from './chromium';

/** Logged by react-native-modal on the web. */
const KNOWN_ERROR_PATTERNS = [/BackHandler is not supported on web/];

interface TestFixtures {
  /** Exempts matching console errors and uncaught exceptions, which otherwise fail the test. */
  allowConsoleError(pattern: RegExp): void;
  /** Sets the input of the following captures, as mono 44.1 kHz samples. */
  setMicrophoneInput(samples: Float32Array): void;
}

function getMicrophonePath(info: { project: { outputDir: string }; workerIndex: number }) {
  return path.join(info.project.outputDir, `microphone-${info.workerIndex}.wav`);
}

export const test = baseTest.extend<TestFixtures>({
  launchOptions: async ({ launchOptions }, provide, workerInfo) => {
    const microphonePath = getMicrophonePath(workerInfo);
    mkdirSync(path.dirname(microphonePath), { recursive: true });
    writeFileSync(microphonePath, createDefaultMicrophoneWav());
    await provide({ ...launchOptions, ...getLaunchOptions(microphonePath) });
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  setMicrophoneInput: async ({}, provide, testInfo) => {
    const microphonePath = getMicrophonePath(testInfo);
    const defaultWav = readFileSync(microphonePath);
    await provide((samples) => writeFileSync(microphonePath, encodePcm(samples, 'wav')));
    writeFileSync(microphonePath, defaultWav);
  },

  allowConsoleError: [
    async ({ context }, provide) => {
      const allowedPatterns = [...KNOWN_ERROR_PATTERNS];
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error())));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });

      await provide((pattern) => allowedPatterns.push(pattern));

      const isUnexpected = (error: string) =>
        !allowedPatterns.some((pattern) => pattern.test(error));
      expect(errors.filter(isUnexpected), 'unexpected console errors').toEqual([]);
    },
    { auto: true },
  ],
});
