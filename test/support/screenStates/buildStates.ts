import { holdOperation, setFaults } from '../browser/previewPage';
import {
  BUILT_TITLE,
  DRAFT_TITLE,
  MISSING_CLIP_TITLE,
  MISSING_FILE_ERROR,
  RECORDED_TITLE,
  STALE_TITLE,
  VERTICAL_TITLE,
} from './sampleTitles';
import type { ScreenState } from './screenState';

const UNRECORDED_PHRASE_COUNT = 12;
/** One second of a tone at about -70 dBFS, the level of a quiet room. */
const ROOM_TONE = Float32Array.from({ length: 44_100 }, (_, index) => Math.sin(index / 20) / 2200);

async function buildBook(app) {
  await app.openBook(RECORDED_TITLE);
  await app.pressButton('build.build');
  return app.getButton('build.readingApps.heading');
}

async function playPreview(app, title) {
  await app.openBook(title);
  await app.pressButton('build.preview');
  const previewPage = app.page.getByTitle(app.t('build.previewPage')).contentFrame();
  await previewPage.getByRole('button').first().click();
  return previewPage.locator('.is-current');
}

export const BUILD_STATES: ScreenState[] = [
  {
    name: 'build-silent-clips',
    microphoneInput: ROOM_TONE,
    async enterState(app) {
      await app.openBook(DRAFT_TITLE);
      await app.startRecording();
      await app.recordPhrases(UNRECORDED_PHRASE_COUNT);
      await app.pressButton('build.build');
      return app.getButton('build.silent.buildAnyway');
    },
  },
  {
    name: 'build-running',
    async enterState(app) {
      await app.openBook(RECORDED_TITLE);
      await holdOperation(app.page, 'writeFile', 7);
      await app.pressButton('build.build');
      return app.getText('build.building');
    },
  },
  {
    name: 'build-failed',
    async enterState(app) {
      await app.openBook(RECORDED_TITLE);
      await setFaults(app.page, { isDiskFull: true });
      await app.pressButton('build.build');
      return app.getButton('common.retry');
    },
  },
  {
    name: 'build-unreadable-clip',
    parameters: { library: 'edgeCases' },
    expectedConsoleError: MISSING_FILE_ERROR,
    async enterState(app) {
      await app.openBook(MISSING_CLIP_TITLE);
      await app.pressButton('build.build');
      return app.getText('build.problem.heading');
    },
  },
  { name: 'build-finished', isMainState: true, enterState: buildBook },
  {
    name: 'build-reading-apps',
    async enterState(app) {
      await (await buildBook(app)).click();
      return app.getText('build.readingApps.send.title');
    },
  },
  {
    name: 'share-incomplete',
    async enterState(app) {
      await app.openBook(STALE_TITLE);
      await app.pressButton('build.share');
      return app.getButton('build.backToBook');
    },
  },
  {
    name: 'preview',
    isMainState: true,
    async enterState(app) {
      const highlightedPhrase = await playPreview(app, BUILT_TITLE);
      await app.page.getByRole('radio', { name: app.t('build.pageTheme.sepia') }).click();
      return highlightedPhrase;
    },
  },
  { name: 'preview-vertical', enterState: (app) => playPreview(app, VERTICAL_TITLE) },
];
