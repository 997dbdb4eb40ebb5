// Follows expo-speech-recognition's ExpoSpeechRecognitionModule.swift, ExpoSpeechRecognizer.swift and ExpoSpeechService.kt.
import { askFor, deviceState, expoModule, isAndroid, permissionResponse, unasked } from './nativeModule';

export const recogniser = deviceState(() => ({
  microphone: unasked(),
  isAvailable: true,
  isOnDevice: true,
  locales: ['en-US', 'fr-FR'],
  /** Android only. With null, asking for the languages fails. */
  installedLocales: ['en-US', 'fr-FR'],
  /** The options of each start. */
  starts: [],
  /** The events that answer stop(). */
  onStop: [{ type: 'end' }],
  /** Starting interrupts other apps' sound on iOS, until the session is given back and they are told. */
  isMusicPlaying: true,
}));

/** Sends events as written in `support/speechScripts`. */
export function playSpeech(events) {
  for (const { type, code, isFinal, transcripts, value } of events) {
    const results = transcripts?.map((transcript) => ({ transcript, confidence: 0, segments: [] }));
    const payloads = {
      result: { isFinal, results },
      error: { error: code, message: '' },
      volumechange: { value },
    };
    module.emit(type, payloads[type] ?? null);
  }
}

const answer = (events) => void setTimeout(() => playSpeech(events));

const module = expoModule(
  'ExpoSpeechRecognition',
  {
    isRecognitionAvailable: () => recogniser.isAvailable,
    supportsOnDeviceRecognition: () => recogniser.isOnDevice,
    async getSupportedLocales() {
      const { locales, installedLocales } = recogniser;
      if (!installedLocales) throw new Error('Failed to retrieve supported locales with error: 7');
      return { locales, installedLocales: isAndroid ? installedLocales : locales };
    },
    getMicrophonePermissionsAsync: async () => permissionResponse(recogniser.microphone),
    requestMicrophonePermissionsAsync: async () => askFor(recogniser.microphone),
    start(options) {
      recogniser.starts.push(options);
      if (recogniser.microphone.status !== 'granted') {
        return answer([{ type: 'error', code: 'not-allowed' }, { type: 'end' }]);
      }
      if (!isAndroid) recogniser.isMusicPlaying = false;
      answer([{ type: 'start' }]);
    },
    stop: () => answer(recogniser.onStop),
    abort: () => answer([{ type: 'error', code: 'aborted' }, { type: 'end' }]),
    setAudioSessionActiveIOS(isActive, options) {
      if (!isActive && options?.notifyOthersOnDeactivation) recogniser.isMusicPlaying = true;
    },
  },
  ['start', 'end', 'result', 'error', 'nomatch', 'volumechange'],
);
