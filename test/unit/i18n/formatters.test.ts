import { formatDuration, formatFileSize, truncateText } from '@/i18n/formatters';

test.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [402_000, '6:42'],
  [3_725_000, '1:02:05'],
])('formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [4_120_000, '4.1 MB'],
  [9_000, '0.1 MB'],
])('formats %d bytes as %s', (byteLength, expectedText) => {
  expect(formatFileSize(byteLength)).toBe(expectedText);
});

test('truncates long text without splitting a surrogate pair', () => {
  expect(truncateText(`a${'𠮟'.repeat(50)}`)).toBe(`a${'𠮟'.repeat(39)}…`);
});
