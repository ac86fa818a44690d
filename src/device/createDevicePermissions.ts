import type { Permission, PermissionStatus as NativeStatus } from 'react-native-permissions';

import type { Permissions, PermissionStatus, PlatformName } from '@/services/system';

export interface PermissionsLibrary {
  check(permission: Permission): Promise<NativeStatus>;
  request(permission: Permission): Promise<NativeStatus>;
  openSettings(): Promise<void>;
}

const MICROPHONE_PERMISSIONS: Record<PlatformName, Permission> = {
  ios: 'ios.permission.MICROPHONE',
  android: 'android.permission.RECORD_AUDIO',
};

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export function createDevicePermissions(
  permissions: PermissionsLibrary,
  platform: PlatformName,
): Permissions {
  const microphone = MICROPHONE_PERMISSIONS[platform];
  return {
    checkMicrophone: async () => STATUS_BY_NATIVE_STATUS[await permissions.check(microphone)],
    requestMicrophone: async () => STATUS_BY_NATIVE_STATUS[await permissions.request(microphone)],
    openSettings: () => permissions.openSettings(),
  };
}
