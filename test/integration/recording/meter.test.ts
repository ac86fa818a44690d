import { fireEvent, screen } from '@testing-library/react-native';

import { findButton } from '../../support/app/editorDriver';
import { openRecording, startRecording } from '../../support/app/recordingDriver';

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

test('the meter does not render for 250 ms after a press begins', async () => {
  const app = await openRecording();
  await startRecording();

  fireEvent(await findButton('Next phrase'), 'pressIn');

  expect(await collectRenderedTypes(app, 250)).toEqual([]);
});

test('the meter returns to its normal rate while a button stays pressed', async () => {
  const app = await openRecording();
  await startRecording();

  fireEvent(await findButton('Next phrase'), 'pressIn');
  await app.advanceTime(300);

  expect(await collectRenderedTypes(app, 100)).toEqual([METER_ELEMENT_TYPE]);
});

test('the press that starts a capture does not delay the meter', async () => {
  const app = await openRecording();

  fireEvent(await findButton('Record'), 'pressIn');
  await startRecording();

  expect(await collectRenderedTypes(app, 100)).toEqual([METER_ELEMENT_TYPE]);
});
