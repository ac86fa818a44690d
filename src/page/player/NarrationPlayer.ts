import { HIGHLIGHT_CLASS } from '@/page/markupNames';

import type { PhraseClip } from './phraseClips';
import { findPageBreak, revealLine, revealPhrase, type PageBreak } from './viewport';

const SLOW_PLAYBACK_RATE = 0.75;
/** One by one pauses this early, to allow for one frame and for audio that is already buffered. */
const PAUSE_LEAD_SECONDS = 0.05;
/** A seek can land slightly before its target, which must not highlight the previous phrase. */
const SEEK_TOLERANCE_SECONDS = 0.25;
/** A clip ends in a pause, so its last words are shown at least this long before it ends. */
const MIN_PAGE_BREAK_LEAD_SECONDS = 0.3;

/** Plays one audio element through, and moves the highlight by polling its time on each frame. */
export class NarrationPlayer {
  private currentClip: PhraseClip | undefined;
  /** Where currentClip continues out of view. */
  private pageBreak: PageBreak | undefined;
  private isOneByOne = false;
  private hasPausedAtClipEnd = false;
  private frameRequestId = 0;

  constructor(
    private readonly audio: HTMLAudioElement,
    private readonly clips: readonly PhraseClip[],
  ) {
    audio.addEventListener('loadedmetadata', () => this.seekToCurrentClip());
    audio.addEventListener('play', () => this.handlePlay());
    audio.addEventListener('ended', () => this.stopPlayback());
  }

  /** Resumes from the start of the interrupted phrase, so the child hears it whole. */
  togglePlayback(): void {
    if (this.audio.paused) this.resumePlayback();
    else this.audio.pause();
  }

  /** The page does not move, so a second tap on the same spot reaches the same phrase. */
  togglePhrase(element: Element): void {
    const clip = this.clips.find((candidate) => candidate.element === element);
    if (clip === this.currentClip && !this.audio.paused) this.audio.pause();
    else if (clip) this.playFromClip(clip);
  }

  stopPlayback(): void {
    this.audio.pause();
    this.setCurrentClip(undefined);
  }

  setSlow(isSlow: boolean): void {
    // Loading the audio resets playbackRate to defaultPlaybackRate.
    this.audio.defaultPlaybackRate = isSlow ? SLOW_PLAYBACK_RATE : 1;
    this.audio.playbackRate = this.audio.defaultPlaybackRate;
  }

  setOneByOne(isOneByOne: boolean): void {
    this.isOneByOne = isOneByOne;
  }

  private resumePlayback(): void {
    const currentIndex = this.currentClip ? this.clips.indexOf(this.currentClip) : 0;
    const clip =
      this.clips[this.hasPausedAtClipEnd ? (currentIndex + 1) % this.clips.length : currentIndex];
    if (!clip) return;
    revealPhrase(clip.element);
    this.playFromClip(clip);
  }

  private playFromClip(clip: PhraseClip): void {
    this.setCurrentClip(clip);
    this.seekToCurrentClip();
    // iOS loads the metadata only after a play() call within the gesture. The `pause` and `error`
    // events already report every cause of a rejection.
    this.audio.play().catch(() => undefined);
  }

  private seekToCurrentClip(): void {
    if (this.currentClip && this.hasMetadata()) {
      this.audio.currentTime = this.currentClip.beginSeconds;
    }
  }

  private hasMetadata(): boolean {
    return this.audio.readyState >= HTMLMediaElement.HAVE_METADATA;
  }

  private handlePlay(): void {
    // A headset button or the lock screen starts the element without going through this class.
    if (this.hasPausedAtClipEnd) this.resumePlayback();
    cancelAnimationFrame(this.frameRequestId);
    this.pollAudio();
  }

  private pollAudio(): void {
    if (this.audio.paused) return;
    if (this.hasMetadata() && !this.audio.seeking) this.followTime(this.audio.currentTime);
    this.frameRequestId = requestAnimationFrame(() => this.pollAudio());
  }

  private followTime(seconds: number): void {
    const clip = this.currentClip;
    if (!clip || seconds < clip.beginSeconds - SEEK_TOLERANCE_SECONDS) {
      this.highlightClipAt(seconds);
    } else if (this.isOneByOne && seconds >= clip.endSeconds - PAUSE_LEAD_SECONDS) {
      this.audio.pause();
      this.hasPausedAtClipEnd = true;
    } else if (seconds >= clip.endSeconds) {
      this.highlightClipAt(seconds);
    } else if (this.pageBreak && seconds >= estimatePageBreakSeconds(clip, this.pageBreak)) {
      this.crossPageBreak(clip.element, this.pageBreak);
    }
  }

  private crossPageBreak(element: Element, { lineIndex }: PageBreak): void {
    revealLine(element, lineIndex);
    const nextBreak = findPageBreak(element);
    // The break is unchanged in a reading app that did not move the page.
    this.pageBreak = nextBreak && nextBreak.lineIndex > lineIndex ? nextBreak : undefined;
  }

  private highlightClipAt(seconds: number): void {
    const clip = this.clips.find((candidate) => seconds < candidate.endSeconds);
    if (!clip) return;
    revealPhrase(clip.element);
    this.setCurrentClip(clip);
  }

  private setCurrentClip(clip: PhraseClip | undefined): void {
    this.currentClip?.element.classList.remove(HIGHLIGHT_CLASS);
    clip?.element.classList.add(HIGHLIGHT_CLASS);
    this.currentClip = clip;
    this.hasPausedAtClipEnd = false;
    this.pageBreak = clip && findPageBreak(clip.element);
  }
}

/** Assumes an even reading pace. */
function estimatePageBreakSeconds(
  { beginSeconds, endSeconds }: PhraseClip,
  { fraction }: PageBreak,
): number {
  return Math.min(
    beginSeconds + fraction * (endSeconds - beginSeconds),
    endSeconds - MIN_PAGE_BREAK_LEAD_SECONDS,
  );
}
