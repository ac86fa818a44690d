export interface CaptureProgress {
  /** Time from the start of the capture file. */
  positionMs: number;
  /** Input level in dBFS, from -160 to 0. */
  levelDb: number;
}

export interface CaptureListener {
  /** Called about every 50 ms. */
  onProgress(progress: CaptureProgress): void;
  /** Called at most once, when a call or another app takes the input. The caller then stops. */
  onInputLost(): void;
}

/** Records one continuous AAC-LC capture. Calls run in the order they were made. */
export interface Recorder {
  /** Resolves once the microphone is live. The parent directory of `path` must exist. */
  startCapture(path: string, listener: CaptureListener): Promise<void>;
  /** Resolves once the file is closed. After a rejection the file may still hold audio. */
  stopCapture(): Promise<void>;
}

export interface PlayableFile {
  path: string;
  durationMs: number;
}

/** Plays one file at a time. Calls run in the order they were made. */
export interface Player {
  /**
   * Replaces any current playback. Resolves once playback has started, and rejects when the file
   * cannot be played. `onEnd` is called once at the end, and never for stopped or replaced playback.
   */
  playClip(file: PlayableFile, onEnd: () => void): Promise<void>;
  stopPlayback(): Promise<void>;
}
