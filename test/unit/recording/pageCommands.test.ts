import { getSpokenPhrases } from '@/domain/phrases/spokenPhrases';
import { getPageCommands } from '@/features/recording/page/getPageCommands';

import { openRecording } from '../../support/recording/recordingHarness';

/** Starts a capture at phrase index 2, and closes `closedCount` phrases. */
async function startCapture(closedCount) {
  const harness = await openRecording({ phraseCount: 8 });
  await harness.tapPhraseAt(2);
  await harness.narratePhrases(closedCount + 1);
  return { ...harness, spokenPhrases: getSpokenPhrases(harness.getDocument()) };
}

test.each([
  { closedCount: 0, startIndex: 2, endIndex: 3 },
  { closedCount: 3, startIndex: 5, endIndex: 6 },
])(
  'a press after $closedCount closed phrases marks only its own phrase',
  async ({ closedCount, startIndex, endIndex }) => {
    const { spokenPhrases, getView, narratePhrases } = await startCapture(closedCount);
    const previousView = getView();

    await narratePhrases(1);

    const commands = getPageCommands(spokenPhrases, getView(), previousView);
    expect(commands).toContainEqual({ type: 'markRecorded', startIndex, endIndex });
  },
);

test('a page that loads during a capture gets every closed phrase', async () => {
  const { spokenPhrases, getView } = await startCapture(3);

  const commands = getPageCommands(spokenPhrases, getView());

  expect(commands).toContainEqual({ type: 'markRecorded', startIndex: 2, endIndex: 5 });
});

test('a change of clips during a capture marks every closed phrase again', async () => {
  const { spokenPhrases, getView } = await startCapture(3);
  const previousView = { ...getView(), clipsByPhraseId: new Map() };

  const commands = getPageCommands(spokenPhrases, getView(), previousView);

  expect(commands).toContainEqual({ type: 'markRecorded', startIndex: 2, endIndex: 5 });
});
