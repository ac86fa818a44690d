import { holdOperation, setFaults } from '../browser/previewPage';
import {
  BUILT_TITLE,
  DRAFT_TITLE,
  LONG_TITLE,
  MISSING_FILE_ERROR,
  MISSING_PICTURE_TITLE,
  NO_BODY_TITLE,
  RECORDED_TITLE,
  STALE_TITLE,
  VERTICAL_TITLE,
} from './sampleTitles';
import type { ScreenState } from './screenState';

async function openBook(app, title) {
  await app.openBook(title);
  return app.getCurrentPhrase();
}

async function recordTwoPhrases(app, title = DRAFT_TITLE) {
  await app.openBook(title);
  await app.startRecording();
  await app.recordPhrases(2);
  return app.getText('recording.phase.recording');
}

async function pressRecordWhileBlocked(app) {
  await app.openBook(DRAFT_TITLE);
  await setFaults(app.page, { microphoneAccess: 'blocked' });
  await app.pressButton('recording.transport.record');
  return app.getButton('common.notNow');
}

async function openVideo(app) {
  await app.openBook(RECORDED_TITLE);
  await app.bookPage.getByRole('button', { name: app.t('recording.video.play') }).click();
  return app.getButton('common.close');
}

const EDGE_CASES = {
  parameters: { library: 'edgeCases' },
  expectedConsoleError: MISSING_FILE_ERROR,
};

export const RECORDING_STATES: ScreenState[] = [
  { name: 'recording-idle', enterState: (app) => openBook(app, DRAFT_TITLE) },
  { name: 'recording-stale', enterState: (app) => openBook(app, STALE_TITLE) },
  {
    name: 'recording-first-time-long-title',
    ...EDGE_CASES,
    enterState: (app) => openBook(app, LONG_TITLE),
  },
  {
    name: 'recording-missing-picture',
    ...EDGE_CASES,
    enterState: (app) => openBook(app, MISSING_PICTURE_TITLE),
  },
  {
    name: 'recording-no-body',
    ...EDGE_CASES,
    async enterState(app) {
      await app.getBookRow(NO_BODY_TITLE).click();
      return app.getButton('recording.emptyDraft.action');
    },
  },
  {
    name: 'recording-page-failed',
    async enterState(app) {
      await app.getBookRow(DRAFT_TITLE).waitFor();
      await setFaults(app.page, { isDiskFull: true });
      await app.getBookRow(DRAFT_TITLE).click();
      return app.getText('common.pageFailed.heading');
    },
  },
  {
    name: 'recording-starting',
    async enterState(app) {
      await app.openBook(DRAFT_TITLE);
      await holdOperation(app.page, 'startCapture');
      await app.pressButton('recording.transport.record');
      return app.getText('recording.phase.starting');
    },
  },
  { name: 'recording', isMainState: true, enterState: (app) => recordTwoPhrases(app) },
  {
    name: 'recording-vertical',
    isMainState: true,
    enterState: (app) => recordTwoPhrases(app, VERTICAL_TITLE),
  },
  {
    name: 'recording-saving',
    async enterState(app) {
      await recordTwoPhrases(app);
      await holdOperation(app.page, 'stopCapture');
      await app.pressButton('recording.transport.stop');
      return app.getText('recording.phase.saving');
    },
  },
  {
    name: 'recording-undone',
    async enterState(app) {
      await recordTwoPhrases(app, RECORDED_TITLE);
      await app.pressButton('recording.transport.stop');
      await app.pressButton('recording.transport.undo');
      return app.getButton('recording.transport.redo');
    },
  },
  {
    name: 'recording-interrupted',
    async enterState(app) {
      await recordTwoPhrases(app);
      await setFaults(app.page, { isCallActive: true });
      return app.getButton('common.close');
    },
  },
  {
    name: 'recording-save-failed',
    async enterState(app) {
      await recordTwoPhrases(app);
      await setFaults(app.page, { isDiskFull: true });
      return app.getText('recording.notice.saveFailed');
    },
  },
  { name: 'recording-permission-sheet', enterState: pressRecordWhileBlocked },
  {
    name: 'recording-microphone-off',
    async enterState(app) {
      await (await pressRecordWhileBlocked(app)).click();
      return app.getText('recording.microphone.off');
    },
  },
  {
    name: 'recording-playing',
    async enterState(app) {
      await app.openBook(BUILT_TITLE);
      await app.bookPage.getByRole('button').nth(2).click();
      await app.pressButton('recording.transport.play');
      return app.getText('recording.phase.playing');
    },
  },
  {
    name: 'recording-toast',
    async enterState(app) {
      await app.openBook(DRAFT_TITLE);
      await app.pressButton('recording.transport.play');
      return app.getText('recording.notice.reachedUnrecorded');
    },
  },
  { name: 'recording-video', enterState: openVideo },
  {
    name: 'recording-video-failed',
    expectedConsoleError: MISSING_FILE_ERROR,
    async enterState(app) {
      await setFaults(app.page, { shouldFailVideoLoad: true });
      await openVideo(app);
      return app.getText('recording.video.reload');
    },
  },
];
