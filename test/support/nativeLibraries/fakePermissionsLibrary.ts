import type { PermissionStatus } from 'react-native-permissions';

import type { PermissionsLibrary } from '@/device/createDevicePermissions';
import type { PlatformName } from '@/services/system';

/** iOS shows its dialog once. Android shows it twice, and its check never reports `blocked`. */
export function createFakePermissionsLibrary(
  platform: PlatformName,
  dialogAnswer: 'allow' | 'deny',
): PermissionsLibrary {
  const microphone =
    platform === 'ios' ? 'ios.permission.MICROPHONE' : 'android.permission.RECORD_AUDIO';
  let remainingDialogCount = platform === 'ios' ? 1 : 2;
  let status: PermissionStatus = 'denied';

  return {
    async check(permission) {
      if (permission !== microphone) return 'unavailable';
      return platform === 'android' && status === 'blocked' ? 'denied' : status;
    },
    async request(permission) {
      if (permission !== microphone) return 'unavailable';
      if (status !== 'denied') return status;
      remainingDialogCount -= 1;
      if (dialogAnswer === 'allow') status = 'granted';
      else if (remainingDialogCount === 0) status = 'blocked';
      return status;
    },
    /** The user grants the permission there. */
    async openSettings() {
      status = 'granted';
    },
  };
}
