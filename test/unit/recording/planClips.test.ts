import { planClips } from '@/domain/recording/clips/planClips';
import type { Segment, SegmentEnding } from '@/domain/recording/clips/segment';

const SAMPLE_INTERVAL_MS = 50;

/** Returns one meter reading for every 50 ms. */
function createLevels(levelDb: number, durationMs: number) {
  return new Array<number>(durationMs / SAMPLE_INTERVAL_MS).fill(levelDb);
}

const createSpeech = (durationMs: number) => createLevels(-20, durationMs);
const createNoise = (durationMs: number) => [-61, ...createLevels(-60, durationMs).slice(1)];

/** Lays the parts end to end. A part that follows Again has the same phrase. */
function createSegments(...parts: [ending: SegmentEnding, ...levels: number[][]][]): Segment[] {
  let endMs = 0;
  let phraseIndex = 0;
  return parts.map(([ending, ...levels]) => {
    const startMs = endMs;
    const phraseId = `phrase-${phraseIndex}`;
    const samples = levels
      .flat()
      .map((levelDb) => ({ positionMs: (endMs += SAMPLE_INTERVAL_MS), levelDb }));
    phraseIndex += ending === 'again' ? 0 : 1;
    return { phraseId, ending, startMs, endMs, recordedAt: '', samples };
  });
}

describe('speech detection', () => {
  test.each([
    ['150 ms above -35 dB', [createLevels(-40, 1000), createLevels(-34, 150)], 'speech'],
    ['100 ms above -35 dB', [createLevels(-40, 1000), createLevels(-34, 100)], 'silent'],
    ['a soft voice 16 dB above the noise', [createNoise(1000), createLevels(-44, 150)], 'speech'],
    ['sound 14 dB above the noise', [createNoise(1000), createLevels(-46, 500)], 'silent'],
    ['noise after no-signal readings', [createLevels(-160, 200), createNoise(500)], 'silent'],
    ['a constant meter', [createLevels(-160, 1000)], 'unknown'],
  ])('classifies %s', (_name, levels, expectedPresence) => {
    const [plan] = planClips(createSegments(['record', ...levels]));

    expect(plan?.speechPresence).toBe(expectedPresence);
  });

  test('does not classify a noise gate before an interruption as a muted input', () => {
    const pause = createLevels(-160, 300);
    const [plan] = planClips(
      createSegments(['record', pause, createSpeech(1000), pause], ['interruption', pause]),
    );

    expect(plan?.speechPresence).toBe('speech');
  });
});

describe('the open clip at Stop', () => {
  const LEVELS = {
    speech: [...createNoise(500), ...createSpeech(500)],
    unknown: createLevels(-160, 1000),
    silent: createNoise(1000),
  };

  function getLastDecision(segments: Segment[]) {
    const plan = [...planClips(segments)].find(({ endMs }) => endMs === segments.at(-1)?.endMs);
    if (!plan) return 'discarded';
    return plan.shouldReplace ? 'kept' : 'kept if the phrase has no clip';
  }

  test.each([
    ['speech', 'kept'],
    ['unknown', 'kept'],
    ['silent', 'kept if the phrase has no clip'],
  ] as const)('of the first phrase, when %s, is %s', (presence, expectedDecision) => {
    expect(getLastDecision(createSegments(['stop', LEVELS[presence]]))).toBe(expectedDecision);
  });

  test.each([
    ['speech', 'kept'],
    ['unknown', 'kept if the phrase has no clip'],
    ['silent', 'discarded'],
  ] as const)('of a later phrase, when %s, is %s', (presence, expectedDecision) => {
    const segments = createSegments(['record', LEVELS[presence]], ['stop', LEVELS[presence]]);

    expect(getLastDecision(segments)).toBe(expectedDecision);
  });

  test('still counts as the first after Again', () => {
    const segments = createSegments(['again', LEVELS.unknown], ['stop', LEVELS.unknown]);

    expect(getLastDecision(segments)).toBe('kept');
  });

  test('is discarded under 300 ms', () => {
    expect(getLastDecision(createSegments(['stop', createSpeech(250)]))).toBe('discarded');
  });

  test('is discarded when its only speech is the end of the previous phrase', () => {
    const segments = createSegments(
      ['record', LEVELS.speech],
      ['stop', createSpeech(200), createNoise(800)],
    );

    expect(getLastDecision(segments)).toBe('discarded');
  });
});

describe('a boundary', () => {
  function getBoundaryMs(earlierLevels: number[][], laterLevels: number[][]) {
    const [earlier, later] = planClips(
      createSegments(['record', ...earlierLevels], ['record', ...laterLevels]),
    );
    expect(later?.startMs).toBe(earlier?.endMs);
    return earlier?.endMs;
  }

  test('moves forward to the quietest sample after an early press', () => {
    const laterLevels = [createSpeech(100), [-40, -55], createSpeech(800)];

    expect(getBoundaryMs([createSpeech(1000)], laterLevels)).toBe(1200);
  });

  test('moves back to the quietest sample after a late press', () => {
    const earlierLevels = [createSpeech(800), [-55], createSpeech(150)];

    expect(getBoundaryMs(earlierLevels, [createSpeech(1000)])).toBe(850);
  });

  test('moves no more than 250 ms', () => {
    const laterLevels = [createSpeech(250), [-55], createSpeech(700)];

    expect(getBoundaryMs([createSpeech(1000)], laterLevels)).toBe(1000);
  });

  test('moves no more than a third of the shorter clip', () => {
    const laterLevels = [createSpeech(100), [-55], createSpeech(150)];

    expect(getBoundaryMs([createSpeech(1000)], laterLevels)).toBe(1000);
  });
});

describe('silence at the edge of a clip', () => {
  test('is shortened to 0.4 s when over 1.5 s', () => {
    const segments = createSegments([
      'record',
      createNoise(1950),
      createSpeech(1050),
      createNoise(2000),
    ]);

    expect([...planClips(segments)]).toMatchObject([{ startMs: 1600, endMs: 3400 }]);
  });

  test('is kept up to 1.5 s', () => {
    const segments = createSegments(['record', createSpeech(1000), createNoise(1500)]);

    expect([...planClips(segments)]).toMatchObject([{ endMs: 2500 }]);
  });

  test('is kept when speech is less than 20 dB above it', () => {
    const segments = createSegments(['record', createLevels(-42, 1000), createNoise(3000)]);

    expect([...planClips(segments)]).toMatchObject([{ speechPresence: 'speech', endMs: 4000 }]);
  });

  test('is kept when the meter has no samples for part of it', () => {
    const segments = createSegments(['record', createSpeech(1000), createNoise(3000)]);
    segments[0]?.samples.splice(40, 20);

    expect([...planClips(segments)]).toMatchObject([{ endMs: 4000 }]);
  });
});
