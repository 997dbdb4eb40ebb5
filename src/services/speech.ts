import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechObstacle } from '@/domain/dictation';
import { nearestLanguage } from '@/domain/speechLanguage';
import type { Speech } from './speech.types';

// Importing the package itself throws where its native half is missing.
const recogniser = requireOptionalNativeModule<typeof ExpoSpeechRecognitionModule>('ExpoSpeechRecognition');

// Android 12 can claim on-device support while the library still uses the network there.
const FIRST_ON_DEVICE_ANDROID = 33;
const LOUDEST = 10;

/** Set only while every gate has passed. */
let language: string | undefined;
/** What iOS reveals only on starting. It holds until the app restarts. */
let refused: SpeechObstacle | null = null;
let wasDenied = false;

/** The library takes iOS's audio session and never gives it back, which leaves the user's music stopped. */
function releaseAudio(): void {
  try {
    recogniser?.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // A phone call has the session, or a new run, whose own end releases it.
  }
}

// Not in `listen`: a sheet that closes has stopped listening before its run ends.
if (Platform.OS === 'ios') recogniser?.addListener('end', releaseAudio);

async function findObstacle(): Promise<SpeechObstacle | null> {
  const isAndroid = Platform.OS === 'android';
  if (!recogniser || (isAndroid && Number(Platform.Version) < FIRST_ON_DEVICE_ANDROID)) return 'device';
  if (!recogniser.isRecognitionAvailable()) return 'switchedOff';
  if (!recogniser.supportsOnDeviceRecognition()) return 'device';

  const { locales, installedLocales } = await recogniser.getSupportedLocales({});
  language = nearestLanguage(getLocales()[0].languageTag, isAndroid ? installedLocales : locales);
  if (!language) return 'language';

  const { granted, canAskAgain } = await recogniser.getMicrophonePermissionsAsync();
  return granted || (canAskAgain && !wasDenied) ? refused : 'permission';
}

export const speech: Speech = {
  async findObstacle() {
    const obstacle = await findObstacle().catch(() => 'device' as const);
    if (obstacle) language = undefined;
    return obstacle;
  },
  async askForMicrophone() {
    // Asking on Android pauses the app, even when the answer is already yes.
    if ((await recogniser?.getMicrophonePermissionsAsync())?.granted) return true;
    wasDenied = !(await recogniser?.requestMicrophonePermissionsAsync())?.granted;
    return !wasDenied;
  },
  start(hints) {
    if (!language) return;
    recogniser?.start({
      lang: language,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      maxAlternatives: 5,
      contextualStrings: hints,
      iosTaskHint: 'dictation',
      volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
    });
  },
  stop: () => recogniser?.stop(),
  abort: () => recogniser?.abort(),
  listen({ onEvent, onLevel }) {
    const subscriptions = [
      ...(['start', 'end', 'nomatch'] as const).map((type) =>
        recogniser?.addListener(type, () => onEvent({ type })),
      ),
      recogniser?.addListener('result', ({ isFinal, results }) =>
        onEvent({ type: 'result', isFinal, transcripts: results.map(({ transcript }) => transcript) }),
      ),
      recogniser?.addListener('error', ({ error }) => {
        if (error === 'language-not-supported') refused = 'language';
        if (error === 'service-not-allowed') refused = 'switchedOff';
        onEvent({ type: 'error', code: error });
      }),
      recogniser?.addListener('volumechange', ({ value }) =>
        onLevel(Math.min(1, Math.max(0, value / LOUDEST))),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  },
};
