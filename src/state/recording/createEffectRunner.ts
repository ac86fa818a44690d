import type { Effect } from '@/domain/recording/machine/effects';
import type { RecordingEvent } from '@/domain/recording/machine/events';
import type { Permissions } from '@/services/system';

import { createCaptureEffects } from './captureEffects';
import { createPlaybackEffects } from './playbackEffects';
import type { EffectContext } from './recordingStoreTypes';
import { removeReplacedClips, restoreClips } from './undoEffects';

/** Returns a function that performs one effect and dispatches its result. It never rejects. */
export function createEffectRunner(context: EffectContext): (effect: Effect) => Promise<void> {
  const { services, dispatchEvent } = context;
  const capture = createCaptureEffects(context);
  const playback = createPlaybackEffects(context);

  return async (effect) => {
    switch (effect.type) {
      case 'checkPermission':
        return dispatchEvent(await checkPermission(services.permissions));
      case 'requestPermission':
        return dispatchEvent(await requestPermission(services.permissions));
      case 'startCapture':
        await playback.stopPlayback();
        return capture.startCapture();
      case 'closeSegment':
        return capture.closeSegment(effect.label);
      case 'finishCapture':
        return capture.finishCapture();
      case 'retrySave':
        return capture.retrySave();
      case 'restoreClips': {
        const restoredPhraseIds = await restoreClips(context, effect.replacements);
        return dispatchEvent({ type: 'undoEnded', restoredPhraseIds });
      }
      case 'removeReplacedClips':
        return removeReplacedClips(context, effect.replacements);
      case 'playClip':
        return playback.playClip(effect.clip, effect.playbackId);
      case 'playChime':
        return playback.playChime();
      case 'stopPlayback':
        return playback.stopPlayback();
    }
  };
}

async function checkPermission(permissions: Permissions): Promise<RecordingEvent> {
  // After a failed check, the request at the next Record press decides.
  const result = await permissions.checkMicrophone().catch(() => 'requestable' as const);
  return { type: 'permissionChecked', result };
}

async function requestPermission(permissions: Permissions): Promise<RecordingEvent> {
  try {
    return { type: 'permissionRequested', result: await permissions.requestMicrophone() };
  } catch {
    return { type: 'captureStartFailed', cause: 'recorder' };
  }
}
