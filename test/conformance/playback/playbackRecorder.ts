import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import { HIGHLIGHT_CLASS } from '@/page/markupNames';

import { PCM_SAMPLE_RATE } from '../../support/audio/pcm';

export interface PlaybackRecording {
  /** The audio element's output. Sample 0 is at time 0. */
  samples: Float32Array;
  /** The two times differ only when the machine dropped frames just before the change. */
  highlights: { text: string; earliestMs: number; latestMs: number }[];
}

const RECORDER_OPTIONS = {
  processorUrl: pathToFileURL(join(__dirname, 'captureProcessor.js')).href,
  highlightSelector: `.${HIGHLIGHT_CLASS}`,
  sampleRate: PCM_SAMPLE_RATE,
  maxDurationSeconds: 300,
  frameIntervalMs: 1000 / 60,
  /** Recorded after a stop request, to include audio that was still buffered. */
  tailSeconds: 0.3,
};

/** Runs in the page. Records the sound and the highlight on the audio context's clock. */
async function recordPlayback(audio: HTMLAudioElement, options: typeof RECORDER_OPTIONS) {
  const context = new AudioContext({ sampleRate: options.sampleRate });
  await context.audioWorklet.addModule(options.processorUrl);
  const samples = new Float32Array(options.maxDurationSeconds * options.sampleRate);
  const captureNode = new AudioWorkletNode(context, 'capture');
  captureNode.port.onmessage = ({ data }) => samples.set(data.samples, data.sampleIndex);
  context.createMediaElementSource(audio).connect(captureNode).connect(context.destination);

  const highlights: PlaybackRecording['highlights'] = [];
  let previousFrameMs = 0;
  // A task posted from an animation frame runs after the player's callback for that frame.
  function sampleHighlight(frameMs: number) {
    const text = document.querySelector(options.highlightSelector)?.textContent;
    const earliestMs = Math.min(frameMs, previousFrameMs + options.frameIntervalMs);
    if (text && text !== highlights.at(-1)?.text)
      highlights.push({ text, earliestMs, latestMs: frameMs });
    previousFrameMs = frameMs;
  }
  requestAnimationFrame(function handleFrame() {
    setTimeout(sampleHighlight, 0, context.currentTime * 1000);
    requestAnimationFrame(handleFrame);
  });

  async function finishRecording() {
    const endSeconds = context.currentTime + options.tailSeconds;
    while (context.currentTime < endSeconds) await new Promise(requestAnimationFrame);
    // Playwright transfers one string much faster than an array of this length.
    const recordedSamples = samples.subarray(0, endSeconds * options.sampleRate);
    const sampleList = Array.from(recordedSamples, (sample) => sample.toFixed(2)).join();
    return { sampleList, highlights };
  }
  return { context, highlights, finishRecording };
}

export async function startPlaybackRecorder(page: Page) {
  const handle = await page.locator('audio').evaluateHandle(recordPlayback, RECORDER_OPTIONS);
  await handle.evaluate(({ context }) => context.resume());
  return {
    async waitForHighlightCount(minCount: number) {
      await page.waitForFunction(({ recorder, count }) => recorder.highlights.length >= count, {
        recorder: handle,
        count: minCount,
      });
    },
    async finishRecording(): Promise<PlaybackRecording> {
      const { sampleList, highlights } = await handle.evaluate((recorder) =>
        recorder.finishRecording(),
      );
      return { samples: Float32Array.from(sampleList.split(','), Number), highlights };
    },
  };
}
