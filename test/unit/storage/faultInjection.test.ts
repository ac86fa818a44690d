import type { Disk } from '../../support/faults/disk';
import { EDITING_SCENARIOS } from '../../support/faults/editingScenarios';
import { FAULT_KINDS } from '../../support/faults/faultInjector';
import { RECORDING_SCENARIOS } from '../../support/faults/recordingScenarios';
import {
  createScenarioDisk,
  readBooksBeforeAction,
  runScenario,
} from '../../support/faults/runScenario';

type Run = Awaited<ReturnType<typeof runScenario>>;

const faultCounts: Record<string, number> = {};

afterAll(() => {
  const total = Object.values(faultCounts).reduce((sum, count) => sum + count, 0);
  process.stdout.write(`Injected faults: ${JSON.stringify({ total, ...faultCounts })}\n`);
});

describe.each([...EDITING_SCENARIOS, ...RECORDING_SCENARIOS])('$name', (scenario) => {
  let disk: Disk;
  let booksBefore: Run['books'];
  let faultlessRun: Run;

  beforeAll(async () => {
    disk = await createScenarioDisk(scenario);
    booksBefore = await readBooksBeforeAction(scenario, disk);
    faultlessRun = await runScenario(scenario, disk);
  });

  /** The state before the action is acceptable only when the author was not shown a success. */
  function expectIntactLibrary(run: Run) {
    const booksAfter = faultlessRun.books;
    const expectedStates =
      run.shownOutcome === 'success' ? [booksAfter] : [booksBefore, booksAfter];
    expect(expectedStates).toContainEqual(run.books);
    expect(run.listedSummaries).toEqual(run.storedSummaries);
    expect(run.missingPaths).toEqual([]);
    expect(run.unreferencedPaths).toEqual([]);
  }

  test('takes effect without a fault', () => {
    expect(faultlessRun).toMatchObject({ shownOutcome: 'success', books: scenario.expectedBooks });
    expectIntactLibrary(faultlessRun);
  });

  test.each(FAULT_KINDS)('leaves the library intact when any operation $name', async (kind) => {
    expect.hasAssertions();
    for (const [operationIndex, { description, isAtomic }] of faultlessRun.operations.entries()) {
      if (kind.isPartial && isAtomic) continue;
      try {
        expectIntactLibrary(await runScenario(scenario, disk, { kind, operationIndex }));
      } catch (cause) {
        throw new Error(`fault at operationIndex ${operationIndex}: ${description}`, { cause });
      }
      faultCounts[scenario.name] = (faultCounts[scenario.name] ?? 0) + 1;
    }
  });
});
