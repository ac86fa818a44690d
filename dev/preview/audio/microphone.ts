import blockProcessorUrl from './blockProcessor?worker&url';

const UNPROCESSED_AUDIO: MediaTrackConstraints = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

export interface Microphone {
  /** The port of the BlockProcessor, which posts a BlockMessage about every 50 ms. */
  blockPort: MessagePort;
  close(): Promise<void>;
}

export async function openMicrophone(
  sampleRate: number,
  onDisconnect: () => void,
): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
  for (const track of stream.getTracks()) track.onended = onDisconnect;

  const context = new AudioContext({ sampleRate });
  await context.audioWorklet.addModule(blockProcessorUrl);
  const processor = new AudioWorkletNode(context, 'block-processor', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  const source = context.createMediaStreamSource(stream);
  source.connect(processor);

  return {
    blockPort: processor.port,
    async close() {
      source.disconnect();
      for (const track of stream.getTracks()) track.stop();
      await context.close();
    },
  };
}
