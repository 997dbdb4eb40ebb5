export const interim = (...transcripts) => ({ type: 'result', isFinal: false, transcripts });
export const final = (...transcripts) => ({ type: 'result', isFinal: true, transcripts });
export const error = (code) => ({ type: 'error', code });
export const END = { type: 'end' };

const NOTHING_HEARD = 'Didn’t catch that. Try again, or type.';
const TRY_AGAIN = 'Dictation stopped. Tap the mic to go on.';

/**
 * The event orders of real recognisers. With the detail focused and the mic on, `heard` is played;
 * then, if there is an `onStop`, the mic is tapped again and answers with that. Each ends idle.
 */
export const SPEECH_SCRIPTS = [
  {
    title: 'interim results replace each other and finals add up',
    heard: [interim('Keep'), interim('Keeps bees'), final('Keeps bees'), interim(' in'), final(' in Leeds')],
    onStop: [END],
    detail: 'Keeps bees in Leeds',
  },
  {
    title: 'the final comes after stop',
    heard: [interim('Keeps be')],
    onStop: [final('Keeps bees'), END],
    detail: 'Keeps bees',
  },
  { title: 'an empty final', heard: [interim('Keeps bees')], onStop: [final(), END], detail: 'Keeps bees' },
  {
    title: 'stop gives a client error',
    heard: [interim('Keeps bees')],
    onStop: [error('client'), END],
    detail: 'Keeps bees',
  },
  { title: 'nothing at all after stop', heard: [interim('Keeps bees')], onStop: [], detail: 'Keeps bees' },
  {
    title: 'no match',
    heard: [{ type: 'nomatch' }, error('no-speech'), END],
    detail: '',
    news: NOTHING_HEARD,
  },
  {
    title: 'an error with no end',
    heard: [interim('Keeps'), error('unknown')],
    detail: 'Keeps',
    news: TRY_AGAIN,
  },
  ...['interrupted', 'audio-capture', 'busy', 'network'].map((code) => ({
    title: `the error ${code}`,
    heard: [interim('Keeps'), error(code), END],
    detail: 'Keeps',
    news: TRY_AGAIN,
  })),
];

export const REFUSALS = ['not-allowed', 'service-not-allowed', 'language-not-supported'];
export const NEWS = new RegExp(`${NOTHING_HEARD}|${TRY_AGAIN}`);
