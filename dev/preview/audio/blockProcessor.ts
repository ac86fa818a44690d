// Runs on the audio thread. TypeScript has no library for the AudioWorklet global scope.
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: new () => unknown): void;
declare const sampleRate: number;

const BLOCK_DURATION_SECONDS = 0.05;

export interface BlockMessage {
  samples: Float32Array;
  isLast: boolean;
}

/** Posts its mono input in blocks. Any message makes it post the remainder and end. */
class BlockProcessor extends AudioWorkletProcessor {
  private readonly block = new Float32Array(Math.round(sampleRate * BLOCK_DURATION_SECONDS));
  private sampleCount = 0;
  private isRunning = true;

  constructor() {
    super();
    this.port.onmessage = () => {
      this.isRunning = false;
      this.postBlock();
    };
  }

  process(inputs: Float32Array[][]): boolean {
    if (!this.isRunning) return false;
    for (const sample of inputs[0]?.[0] ?? []) {
      this.block[this.sampleCount++] = sample;
      if (this.sampleCount === this.block.length) this.postBlock();
    }
    return true;
  }

  private postBlock(): void {
    const samples = this.block.slice(0, this.sampleCount);
    this.port.postMessage({ samples, isLast: !this.isRunning } satisfies BlockMessage);
    this.sampleCount = 0;
  }
}

registerProcessor('block-processor', BlockProcessor);
