import { createDevicePermissions } from '@/device/createDevicePermissions';
import type { PlatformName } from '@/services/system';

import { createFakePermissionsLibrary } from '../../support/nativeLibraries/fakePermissionsLibrary';
import { PLATFORMS } from '../../support/nativeLibraries/platforms';

function setUpPermissions(platform: PlatformName, dialogAnswer: 'allow' | 'deny') {
  return createDevicePermissions(createFakePermissionsLibrary(platform, dialogAnswer), platform);
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('reports the microphone as requestable before the first request', async () => {
    expect(await setUpPermissions(platform, 'allow').checkMicrophone()).toBe('requestable');
  });

  test('reports an accepted request as granted', async () => {
    expect(await setUpPermissions(platform, 'allow').requestMicrophone()).toBe('granted');
  });

  test('reports blocked once the system shows no more dialogs', async () => {
    const permissions = setUpPermissions(platform, 'deny');
    await permissions.requestMicrophone();

    expect(await permissions.requestMicrophone()).toBe('blocked');
  });

  test('reports a permission that was granted in Settings', async () => {
    const permissions = setUpPermissions(platform, 'deny');
    await permissions.requestMicrophone();

    await permissions.openSettings();

    expect(await permissions.checkMicrophone()).toBe('granted');
  });
});
