import type { Permissions, PermissionStatus } from '@/services/system';

interface FakePermissions extends Permissions {
  /** Changes the status as the system Settings app would. */
  setStatus(status: PermissionStatus): void;
  /** Sets the status that the system dialog leads to. The default is `granted`. */
  setRequestResult(status: PermissionStatus): void;
  getRequestCount(): number;
  getSettingsOpenCount(): number;
}

export function createFakePermissions(
  initialStatus: PermissionStatus = 'granted',
): FakePermissions {
  let currentStatus = initialStatus;
  let requestResult: PermissionStatus = 'granted';
  let requestCount = 0;
  let settingsOpenCount = 0;

  return {
    checkMicrophone: async () => currentStatus,
    async requestMicrophone() {
      requestCount += 1;
      if (currentStatus === 'requestable') {
        currentStatus = requestResult;
      }
      return currentStatus;
    },
    async openSettings() {
      settingsOpenCount += 1;
    },
    setStatus(status) {
      currentStatus = status;
    },
    setRequestResult(status) {
      requestResult = status;
    },
    getRequestCount: () => requestCount,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
