import type { Permissions, PermissionStatus, PlatformName } from '@/services/system';

import type { FaultStore } from '../../faults/faults';

const STATUS_BY_BROWSER_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

async function checkBrowserPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return STATUS_BY_BROWSER_STATE[state];
}

async function requestBrowserPermission(): Promise<PermissionStatus> {
  if ((await checkBrowserPermission()) === 'granted') return 'granted';
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
  if (!stream) return checkBrowserPermission();
  for (const track of stream.getTracks()) track.stop();
  return 'granted';
}

/** The microphone needs both the simulated permission and the browser's own. */
export function createBrowserPermissions(platform: PlatformName, faults: FaultStore): Permissions {
  return {
    async checkMicrophone() {
      const { microphoneAccess } = faults.getState();
      if (microphoneAccess === 'notAsked' || microphoneAccess === 'denied') return 'requestable';
      const status = microphoneAccess === 'blocked' ? 'blocked' : await checkBrowserPermission();
      return status === 'blocked' && platform === 'android' ? 'requestable' : status;
    },
    async requestMicrophone() {
      const { microphoneAccess } = faults.getState();
      if (microphoneAccess === 'denied') return 'requestable';
      if (microphoneAccess === 'blocked') return 'blocked';
      faults.setState({ microphoneAccess: 'allowed' });
      return requestBrowserPermission();
    },
    async openSettings() {
      faults.setState({ isInBackground: true });
    },
  };
}
