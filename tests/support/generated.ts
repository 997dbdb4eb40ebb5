import { strToU8, zipSync } from 'fflate';
import { meetingsFromLinks } from '../../src/domain/version1Links';

const SYLLABLES =
  'an be ca do el fa gi ha in jo ka le mi no or pa qui ra sa té ul vi wa xe ya zo mar ten sol rik'.split(' ');
const DAY = 24 * 60 * 60 * 1000;

export function seededRandom(seed) {
  let state = seed % 2147483646 || 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/**
 * A version 1 export's JSON with made-up words. Each person has a detail, two 40-word notes, a gathering and
 * a place; one in twenty is in the circle. Words follow Zipf's law over a vocabulary of 20,000.
 */
export function generateVersion1(size, seed, { withPhotos = false } = {}) {
  const random = seededRandom(seed);
  const below = (limit) => Math.floor(random() * limit);
  const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
  const coin = () => times(2 + below(3), () => SYLLABLES[below(SYLLABLES.length)]).join('');
  const vocabulary = times(20_000, coin);
  const words = (count) =>
    times(count, () => vocabulary[Math.floor(vocabulary.length ** random()) - 1]).join(' ');
  const properName = () => coin().replace(/^./, (letter) => letter.toUpperCase());
  const id = () =>
    [8, 4, 4, 4, 12].map((length) => times(length, () => below(16).toString(16)).join('')).join('-');
  const at = (index) => new Date(Date.UTC(2017, 0) + Math.floor((index / size) * 3600 * DAY)).toISOString();

  const places = times(5 + Math.floor(size / 100), (index) => ({
    id: id(),
    name: `${properName()} ${index}`,
    kind: 'other',
    createdAt: at(0),
  }));
  const gatherings = times(Math.ceil(size / 25), (index) => ({
    id: id(),
    name: `${properName()} party`,
    placeId: places[below(places.length)].id,
    startedAt: at(index * 25),
    endedAt: at(index * 25 + 24),
    state: 'ended',
  }));
  const persons = times(size, (index) => {
    const inCircle = index % 20 === 0;
    return {
      id: id(),
      name: `${properName()} ${properName()}`,
      phone: null,
      birthdayMonth: inCircle ? 1 + below(12) : null,
      birthdayDay: inCircle ? 1 + below(28) : null,
      birthdayYear: null,
      photoUri: withPhotos ? `${id()}.jpg` : null,
      inCircle,
      rhythmDays: inCircle ? 30 : null,
      addedToCircleAt: inCircle ? at(index).slice(0, 10) : null,
      lastConnectAt: null,
      contactId: null,
      createdAt: at(index),
      updatedAt: at(index),
    };
  });
  const each = (make) => persons.flatMap((person, index) => make(person.id, person.createdAt, index));
  return {
    app: 'friendship-notebook',
    schemaVersion: 1,
    exportedAt: at(size),
    persons,
    details: each((personId, createdAt) => ({ id: id(), personId, text: words(4), createdAt })),
    notes: each((personId, createdAt) =>
      times(2, () => ({ id: id(), personId, body: words(40), createdAt, updatedAt: createdAt })),
    ),
    tags: [],
    personTags: [],
    giftIdeas: [],
    connects: [],
    places,
    personPlaces: each((personId, firstMetAt) => ({
      personId,
      placeId: places[Math.floor(random() ** 2 * places.length)].id,
      firstMetAt,
      lastMetAt: firstMetAt,
      metCount: 1 + below(5),
    })),
    gatherings,
    gatheringPersons: each((personId, linkedAt, index) => ({
      gatheringId: gatherings[Math.floor(index / 25)].id,
      personId,
      linkedAt,
    })),
    myCard: { name: '', phone: '', email: '' },
    settings: { reminderHour: 9, lastReminderRun: null },
  };
}

/** The same notebook as this release exports it. */
export function generateNotebook(size, seed, options?) {
  const old = generateVersion1(size, seed, options);
  const settings = { ...old.settings, wantsDue: true, wantsBirthdays: true };
  return { ...old, schemaVersion: 2, meetings: meetingsFromLinks(old), settings };
}

/** The files of an export. `photoOf` gives each photo's bytes. */
export function filesOf(notebook, photoOf = (name) => strToU8(name)) {
  const photos = notebook.persons.flatMap(({ photoUri }) =>
    photoUri ? [[`photos/${photoUri}`, photoOf(photoUri)]] : [],
  );
  return { 'notebook.json': strToU8(JSON.stringify(notebook)), ...Object.fromEntries(photos) };
}

export const zipOf = (files, level = 1) => Buffer.from(zipSync(files, { level }));
