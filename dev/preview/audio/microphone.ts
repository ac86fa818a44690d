import type { BlockMessage } from './blockProcessor';
import blockProcessorUrl from './blockProcessor?worker&url';

const UNPROCESSED_AUDIO: MediaTrackConstraints = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

interface MicrophoneListener {
  /** Receives consecutive blocks of mono samples, about every 50 ms. */
  onSamples(samples: Float32Array): void;
  onDisconnect(): void;
}

interface Microphone {
  /** Resolves after the last samples were delivered. */
  close(): Promise<void>;
}

/** Resolves once the first samples have arrived. */
export async function openMicrophone(
  sampleRate: number,
  listener: MicrophoneListener,
): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
  for (const track of stream.getTracks()) track.onended = listener.onDisconnect;

  const context = new AudioContext({ sampleRate });
  await context.audioWorklet.addModule(blockProcessorUrl);
  const processor = new AudioWorkletNode(context, 'block-processor', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  processor.port.onmessage = ({ data }: MessageEvent<BlockMessage>) => {
    if (data.samples.length > 0) listener.onSamples(data.samples);
  };

  function waitForBlock(isExpected: (block: BlockMessage) => boolean): Promise<void> {
    return new Promise((resolve) => {
      processor.port.addEventListener('message', ({ data }: MessageEvent<BlockMessage>) => {
        if (isExpected(data)) resolve();
      });
    });
  }

  const source = context.createMediaStreamSource(stream);
  source.connect(processor);
  await waitForBlock(() => true);

  return {
    async close() {
      processor.port.postMessage('end');
      await waitForBlock((block) => block.isLast);
      source.disconnect();
      for (const track of stream.getTracks()) track.stop();
      await context.close();
    },
  };
}
