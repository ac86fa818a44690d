import { holdOperation } from '../browser/previewPage';
import { createImage } from '../media/images';
import { createVideo } from '../media/videos';
import {
  DRAFT_TITLE,
  MISSING_FILE_ERROR,
  MISSING_PICTURE_TITLE,
  RECORDED_TITLE,
} from './sampleTitles';
import type { ScreenState } from './screenState';
import { getField, openBodyEdit, pickFile } from '../browser/editorActions';

export const MEDIA_STATES: ScreenState[] = [
  {
    name: 'media-importing',
    async enterState(app) {
      await openBodyEdit(app, DRAFT_TITLE);
      await holdOperation(app.page, 'writeFile');
      await pickFile(app, 'editor.toolbar.media', createImage('png'));
      return app.getText('editor.media.importing');
    },
  },
  {
    name: 'media-full-and-clamped',
    parameters: { hasSoftKeyboard: true },
    async enterState(app) {
      await openBodyEdit(app, DRAFT_TITLE);
      const picture = createImage('png');
      for (const bytes of [picture, createVideo('mp4', ['-c:v', 'mpeg4']), picture, picture]) {
        await pickFile(app, 'editor.toolbar.media', bytes);
      }
      await app.page.getByText('5/5').waitFor();
      await getField(app, 'editor.line.label').fill('99');
      return app.getText('editor.line.afterBodyLine');
    },
  },
  {
    name: 'media-missing-picture',
    parameters: { library: 'edgeCases' },
    expectedConsoleError: MISSING_FILE_ERROR,
    async enterState(app) {
      await openBodyEdit(app, MISSING_PICTURE_TITLE);
      await getField(app, 'editor.line.label').scrollIntoViewIfNeeded();
      return app.getButton('editor.media.name.video');
    },
  },
  {
    name: 'media-item',
    async enterState(app) {
      await openBodyEdit(app, RECORDED_TITLE);
      await app.pressButton('editor.media.name.image', { number: 1 });
      return getField(app, 'editor.media.description');
    },
  },
];
