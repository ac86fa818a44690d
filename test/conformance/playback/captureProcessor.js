/* global AudioWorkletProcessor, currentFrame, registerProcessor */

/** Posts each block of its input, with the block's position on the audio context's clock. */
class CaptureProcessor extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage({ sampleIndex: currentFrame, samples });
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
