import { screen } from '@testing-library/react-native';

import { findButton } from '../../support/app/editorDriver';
import { openRecording, startRecording } from '../../support/app/recordingDriver';
import { startTouch } from '../../support/app/touchEvents';

const METER_ELEMENT_TYPE = 'RNSVGPath';

function getHostElements() {
  return screen.root.findAll((element) => typeof element.type === 'string');
}

/** Returns the types of the host elements that render during the next `durationMs`. */
async function collectRenderedTypes(app, durationMs) {
  const previousProps = new Set(getHostElements().map((element) => element.props));
  await app.advanceTime(durationMs);
  return getHostElements()
    .filter((element) => !previousProps.has(element.props))
    .map((element) => element.type);
}

test('a meter update renders only the meter', async () => {
  const app = await openRecording();
  await startRecording();

  expect(await collectRenderedTypes(app, 500)).toEqual([METER_ELEMENT_TYPE]);
});

test('the meter does not render for 200 ms after a press begins', async () => {
  const app = await openRecording();
  await startRecording();

  startTouch(await findButton('Next phrase'));

  expect(await collectRenderedTypes(app, 200)).toEqual([]);
});

test('the meter returns to its normal rate while a button stays pressed', async () => {
  const app = await openRecording();
  await startRecording();

  startTouch(await findButton('Next phrase'));
  await app.advanceTime(300);

  expect(await collectRenderedTypes(app, 100)).toEqual([METER_ELEMENT_TYPE]);
});

test('the press that starts a capture does not delay the meter', async () => {
  const app = await openRecording();

  startTouch(await findButton('Record'));
  await startRecording();

  expect(await collectRenderedTypes(app, 100)).toEqual([METER_ELEMENT_TYPE]);
});
