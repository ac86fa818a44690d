import fc from 'fast-check';

import { SPEECH_LEVEL } from '../../../dev/fakes/fakeRecorder';
import { ROOM_NOISE_LEVEL, type RecordingHarness } from './recordingHarness';

interface StepDefinition {
  weight: number;
  /** `variant` is a small integer that selects a phrase, a key, a level or a call. */
  runStep(harness: RecordingHarness, variant: number): unknown;
}

function selectItem<Item>(items: readonly [Item, ...Item[]], variant: number) {
  return items[variant % items.length] ?? items[0];
}

function selectCall({ recorder, player, writeControl }: RecordingHarness, variant: number) {
  return selectItem(
    [writeControl, ...Object.values(recorder.calls), ...Object.values(player.calls)],
    variant,
  );
}

/** Inserts a line for an even `variant`, and replaces one for an odd `variant`. */
function editLine({ editBook, getDocument, clock }: RecordingHarness, variant: number) {
  const lines = getDocument().book.bodyRaw.split('\n');
  lines.splice(variant % lines.length, variant % 2, `Edit ${clock.getMonotonicMs()} ${variant}`);
  return editBook({ bodyRaw: lines.join('\n') });
}

const STEPS = {
  record: { weight: 16, runStep: ({ actions }) => actions.pressRecord() },
  stop: { weight: 5, runStep: ({ actions }) => actions.pressStop() },
  play: { weight: 4, runStep: ({ actions }) => actions.pressPlay() },
  again: { weight: 2, runStep: ({ actions }) => actions.restartPhrase() },
  undo: { weight: 3, runStep: ({ actions }) => actions.undoCapture() },
  retry: { weight: 1, runStep: ({ actions }) => actions.retrySave() },
  unrecorded: { weight: 1, runStep: ({ actions }) => actions.selectNextUnrecorded() },
  tap: {
    weight: 5,
    runStep: ({ actions, getPhraseId }, variant) => actions.tapPhrase(getPhraseId(variant)),
  },
  key: {
    weight: 3,
    runStep: ({ actions }, variant) =>
      actions.pressKey({
        code: selectItem(['Space', 'Enter', 'Tab'], variant),
        isRepeat: variant === 3,
      }),
  },
  level: {
    weight: 2,
    runStep: ({ recorder }, variant) =>
      recorder.setLevel(selectItem([SPEECH_LEVEL, ROOM_NOISE_LEVEL, -30], variant)),
  },
  background: { weight: 1, runStep: ({ appLifecycle }) => appLifecycle.setState('background') },
  loseInput: { weight: 1, runStep: ({ recorder }) => recorder.loseInput() },
  leave: { weight: 1, runStep: ({ actions }) => actions.leaveScreen() },
  edit: { weight: 1, runStep: editLine },
  delayCall: {
    weight: 5,
    runStep: (harness, variant) => selectCall(harness, variant).delayNextCall(900),
  },
  failCall: {
    weight: 3,
    runStep: (harness, variant) => selectCall(harness, variant).failNextCall(),
  },
} satisfies Record<string, StepDefinition>;

type StepName = keyof typeof STEPS;

interface Step {
  name: StepName;
  variant: number;
  /** With null, the next step follows before pending work has finished. */
  delayMs: number | null;
}

export const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  name: fc.oneof(
    ...(Object.keys(STEPS) as StepName[]).map((name) => ({
      arbitrary: fc.constant(name),
      weight: STEPS[name].weight,
    })),
  ),
  variant: fc.nat(4),
  delayMs: fc.constantFrom(0, null, 30, 120, 260, 410, 700, 1100, 1900),
});

/** Runs the step and waits. The author then returns to the app and the screen for the next one. */
export async function runStep(harness: RecordingHarness, { name, variant, delayMs }: Step) {
  const definition: StepDefinition = STEPS[name];
  definition.runStep(harness, variant);
  if (delayMs !== null) {
    await harness.advanceTime(delayMs);
  }
  harness.appLifecycle.setState('foreground');
  harness.actions.enterScreen();
}
