import { explain } from '@/domain/refusal';
import { contacts } from '@/services/contacts';
import { notifications } from '@/services/notifications';
import { openNumber } from '@/services/otherApps';
import { zips } from '@/services/zips';
import {
  addressBook,
  CACHE,
  disk,
  DOCUMENTS,
  filesIn,
  isAndroid,
  JPEG_START,
  links,
  locale,
  notificationCentre,
  putFile,
  recogniser,
  shareSheet,
  system,
  zipper,
} from './device';
import { playSpeech } from './fakes/speech';

const ignore = () => undefined;

describe('speech', () => {
  /** It remembers refusals until the app restarts. */
  function freshSpeech() {
    let speech;
    jest.isolateModules(() => {
      for (const [name, library] of Object.entries(LIBRARIES)) jest.doMock(name, () => library);
      ({ speech } = jest.requireActual('@/services/speech'));
    });
    return speech;
  }
  const LIBRARIES = Object.fromEntries(
    ['expo', 'expo-localization', 'react-native'].map((name) => [name, module.require(name)]),
  );

  test('listens in the device’s language, and asks for nothing beforehand', async () => {
    locale.languageTag = 'fr-BE';
    const speech = freshSpeech();
    expect(await speech.findObstacle()).toBeNull();
    expect(recogniser.microphone.timesAsked).toBe(0);
    speech.start(['Ravi']);
    expect(recogniser.starts).toMatchObject([{ lang: 'fr-FR', contextualStrings: ['Ravi'] }]);
  });

  test.each([
    ['there is no on-device recogniser', () => (recogniser.isOnDevice = false), 'device'],
    ['recognition is off', () => (recogniser.isAvailable = false), 'switchedOff'],
    ['the language is not offered', () => (locale.languageTag = 'cy-GB'), 'language'],
    ['the check fails', () => (recogniser.installedLocales = null), 'device'],
    ['the microphone is refused', () => (recogniser.microphone.status = 'denied'), 'permission'],
    ...(isAndroid
      ? [
          ['Android is older than 13', () => (system.version = 32), 'device'],
          ['the language is not downloaded', () => (recogniser.installedLocales = []), 'language'],
        ]
      : []),
  ])('never starts when %s', async (_why, arrange, obstacle) => {
    arrange();
    const speech = freshSpeech();
    expect(await speech.findObstacle()).toBe(obstacle);
    speech.start([]);
    expect(recogniser.starts).toEqual([]);
  });

  test('a refusal at the prompt hides the mic, although Android would ask again', async () => {
    recogniser.microphone.answer = 'denied';
    const speech = freshSpeech();
    expect(await speech.askForMicrophone()).toBe(false);
    expect(await speech.findObstacle()).toBe('permission');
  });

  test('the level runs from 0 to 1', () => {
    const onLevel = jest.fn();
    freshSpeech().listen({ onEvent: ignore, onLevel });
    playSpeech([-2, 5, 12].map((value) => ({ type: 'volumechange', value })));
    expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });
});

test('a reminder whose time passes during planning does not stop the rest', async () => {
  const reminder = (id, at) => ({ id, at: new Date(at).toISOString(), title: '', body: '', personId: null });
  await notifications.schedule([reminder('past', Date.now() - 1), reminder('next', Date.now() + 60_000)], []);
  expect([...notificationCentre.pending.keys()]).toEqual(['next']);
});

describe('contacts', () => {
  test('one with no name or number is listed safely', async () => {
    addressBook.held = [{ id: '1', name: null, phones: [null, '0123'] }];
    expect(await contacts.list()).toMatchObject([{ id: '1', name: '', phones: ['0123'] }]);
  });
});

describe('Text and Call', () => {
  test('only dialable characters reach the URL', async () => {
    await openNumber('sms', '+33 6 39 98 00 01?body=Hi');
    expect(links.opened).toEqual(['sms:+33639980001']);
  });

  test.each([{ canOpen: false }, { failsToOpen: true }])(
    'a device with %j says that it cannot call',
    async (device) => {
      Object.assign(links, device);
      await expect(openNumber('tel', '0123')).rejects.toThrow('This device can’t place calls');
    },
  );
});

describe('zips', () => {
  const share = async () =>
    (await zips.pack('export.zip', { json: '{}', photoNames: ['a.jpg'] }, ignore)).share();
  beforeEach(() => void putFile(`${DOCUMENTS}/photos/a.jpg`, JPEG_START));

  test('a shared zip restores, leaves the user’s own file alone, and is cleared later', async () => {
    await share();
    disk.files.delete(`${DOCUMENTS}/photos/a.jpg`);
    disk.toPick = shareSheet.shared[0].bytes;
    const opened = await (await zips.pick()).open();
    expect(Buffer.from(await opened.read('notebook.json')).toString()).toBe('{}');
    await opened.keepPhotos([{ path: 'photos/a.jpg', name: 'a.jpg' }], ignore);
    opened.close();
    zips.clearLeftovers();
    const usersOwn = isAndroid ? ['/downloads/picked.zip'] : [];
    expect([...disk.files.keys()]).toEqual([...usersOwn, `${DOCUMENTS}/photos/a.jpg`]);
  });

  test('running out of space, during the zip or before it, says so and leaves nothing', async () => {
    zipper.failure = 'write failed: ENOSPC';
    expect(await share().catch(explain)).toMatch(/out of space/);
    disk.freeBytes = 1;
    expect(await share().catch(explain)).toMatch(/out of space/);
    expect(filesIn(CACHE)).toEqual([]);
  });

  test('picking nothing is no error, and a file that is no zip is refused and leaves nothing', async () => {
    expect(await zips.pick()).toBeNull();
    disk.toPick = new Uint8Array(5);
    await expect((await zips.pick()).open()).rejects.toThrow(/isn’t a zip/);
    expect(filesIn(CACHE)).toEqual([]);
  });
});
