/** Keeps the screen on while `audio` plays, since auto-lock would interrupt a long story. */
export function setUpWakeLock(audio: HTMLAudioElement): void {
  async function holdLockUntilPause(): Promise<void> {
    const pauseEvent = new Promise((resolve) =>
      audio.addEventListener('pause', resolve, { once: true }),
    );
    const lock = await navigator.wakeLock.request('screen');
    await pauseEvent;
    await lock.release();
  }

  // Older engines have no wakeLock, and a reading system can refuse it; playback continues.
  audio.addEventListener('play', () => void holdLockUntilPause().catch(() => undefined));
}
