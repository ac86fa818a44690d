import { openRecording } from '../../support/recording/recordingHarness';

const openUnaskedBook = () => openRecording({ permissionStatus: 'requestable' });

test('requests the microphone at the first Record press and not before', async () => {
  const { narratePhrases, permissions, getView } = await openUnaskedBook();
  expect(permissions.getRequestCount()).toBe(0);

  await narratePhrases(1);

  expect(getView()).toMatchObject({ microphoneStatus: 'granted', phase: 'recording' });
});

test.each([
  ['requestable', 'denied'],
  ['blocked', 'blocked'],
] as const)(
  'disables Record and shows the sheet after the answer %s',
  async (answer, microphoneStatus) => {
    const { narratePhrases, permissions, getView } = await openUnaskedBook();
    permissions.setRequestResult(answer);

    await narratePhrases(1);

    expect(getView()).toMatchObject({
      microphoneStatus,
      canRecord: false,
      isPermissionSheetVisible: true,
    });
  },
);

test('records although the permission dialog sent the app to the background', async () => {
  const { actions, appLifecycle, advanceTime, getView } = await openUnaskedBook();

  actions.pressRecord();
  appLifecycle.setState('background');
  appLifecycle.setState('foreground');
  await advanceTime(0);

  expect(getView().phase).toBe('recording');
});

test('shows the sheet on opening an unrecorded book with a blocked microphone', async () => {
  const { getView } = await openRecording({ permissionStatus: 'blocked' });

  expect(getView()).toMatchObject({ canRecord: false, isPermissionSheetVisible: true });
});

test('plays a recorded book with a blocked microphone, without the sheet', async () => {
  const { actions, getView } = await openRecording({
    permissionStatus: 'blocked',
    isRecorded: true,
  });

  actions.pressPlay();

  expect(getView()).toMatchObject({ phase: 'playing', isPermissionSheetVisible: false });
});

test('enables Record on return from Settings with access granted', async () => {
  const { appLifecycle, permissions, advanceTime, getView } = await openRecording({
    permissionStatus: 'blocked',
  });

  appLifecycle.setState('background');
  permissions.setStatus('granted');
  appLifecycle.setState('foreground');
  await advanceTime(0);

  expect(getView()).toMatchObject({ canRecord: true, isPermissionSheetVisible: false });
});

test('keeps a refusal when a later check reports requestable, as on Android', async () => {
  const { narratePhrases, appLifecycle, permissions, advanceTime, getView } =
    await openUnaskedBook();
  permissions.setRequestResult('blocked');
  await narratePhrases(1);

  appLifecycle.setState('background');
  permissions.setStatus('requestable');
  appLifecycle.setState('foreground');
  await advanceTime(0);

  expect(getView().microphoneStatus).toBe('blocked');
});
