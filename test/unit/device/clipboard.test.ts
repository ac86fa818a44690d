import { createDeviceClipboard } from '@/device/createDeviceClipboard';

test.each([
  ['ios', '今日は晴れ。', '今日は晴れ。'],
  ['android', '今日は晴れ。', '今日は晴れ。'],
  ['ios', 'null', 'null'],
  ['android', 'null', ''],
] as const)('on %s, reads the native value "%s" as "%s"', async (platform, value, expectedText) => {
  const clipboard = createDeviceClipboard({ getString: async () => value }, platform);

  expect(await clipboard.readText()).toBe(expectedText);
});
