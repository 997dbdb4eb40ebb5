function loadAdapter({ os = 'android', version = 34, native = {}, isMissing = false } = {}) {
  const listeners = {};
  const recogniser = {
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ locales: ['en-US', 'fr-FR'], installedLocales: ['fr-FR'] }),
    getMicrophonePermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    start: jest.fn(),
    addListener(name, listener) {
      listeners[name] = listener;
      return { remove: () => delete listeners[name] };
    },
    ...native,
  };
  jest.resetModules();
  jest.doMock('expo', () => ({ requireOptionalNativeModule: () => (isMissing ? null : recogniser) }));
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'fr-FR' }] }));
  jest.doMock('react-native', () => ({ Platform: { OS: os, Version: version } }));
  return { speech: jest.requireActual('@/services/speech').speech, recogniser, listeners };
}

test('listens on the device, in the device’s language, and asks for nothing beforehand', async () => {
  const { speech, recogniser } = loadAdapter();
  expect(await speech.findObstacle()).toBeNull();
  expect(recogniser.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  speech.start(['Ravi']);
  expect(recogniser.start).toHaveBeenCalledWith(
    expect.objectContaining({
      requiresOnDeviceRecognition: true,
      lang: 'fr-FR',
      contextualStrings: ['Ravi'],
    }),
  );
});

test.each([
  ['the native module is missing', { isMissing: true }, 'device'],
  ['Android is older than 13', { version: 32 }, 'device'],
  ['there is no on-device recogniser', { native: { supportsOnDeviceRecognition: () => false } }, 'device'],
  ['recognition is off', { os: 'ios', native: { isRecognitionAvailable: () => false } }, 'switchedOff'],
  [
    'the language is not downloaded',
    { native: { getSupportedLocales: async () => ({ locales: ['fr-FR'], installedLocales: [] }) } },
    'language',
  ],
  ['the check fails', { native: { getSupportedLocales: () => Promise.reject(new Error('7')) } }, 'device'],
  [
    'the microphone is refused',
    { native: { getMicrophonePermissionsAsync: async () => ({ granted: false, canAskAgain: false }) } },
    'permission',
  ],
])('never starts when %s', async (_why, device, obstacle) => {
  const { speech, recogniser } = loadAdapter(device);
  expect(await speech.findObstacle()).toBe(obstacle);
  speech.start([]);
  expect(recogniser.start).not.toHaveBeenCalled();
});

test('a refusal at the prompt hides the mic although Android would ask again', async () => {
  const { speech } = loadAdapter({
    native: { requestMicrophonePermissionsAsync: async () => ({ granted: false }) },
  });
  expect(await speech.askForMicrophone()).toBe(false);
  expect(await speech.findObstacle()).toBe('permission');
});

test('passes events on, and remembers that iOS has no model for the language', async () => {
  const { speech, listeners } = loadAdapter({ os: 'ios', version: '18.0' });
  const [onEvent, onLevel] = [jest.fn(), jest.fn()];
  const stopListening = speech.listen({ onEvent, onLevel });
  listeners.result({ isFinal: true, results: [{ transcript: 'Sean' }, { transcript: 'Shaun' }] });
  listeners.error({ error: 'language-not-supported' });
  [-2, 5, 12].forEach((value) => listeners.volumechange({ value }));
  stopListening();

  expect(onEvent.mock.calls.flat()).toEqual([
    { type: 'result', isFinal: true, transcripts: ['Sean', 'Shaun'] },
    { type: 'error', code: 'language-not-supported' },
  ]);
  expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
  expect(await speech.findObstacle()).toBe('language');
  expect(listeners).toEqual({});
});
