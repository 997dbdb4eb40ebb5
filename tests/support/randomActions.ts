import * as fc from 'fast-check';
import { dayOf, shiftDay } from '../../src/domain/calendar';
import { Refusal } from '../../src/domain/refusal';
import { replacePhoto } from '../../src/state/photoKeeping';
import { personForm } from './memoryNotebook';

const text = fc.oneof(
  fc.constantFrom(
    'Ravi',
    'Seán',
    'gym',
    'GYM ',
    '王小明',
    "'); --",
    '<b>"%\\',
    '🐝 bees\nmore',
    '',
    'x'.repeat(90),
  ),
  fc.string({ unit: 'grapheme', maxLength: 6 }),
);

/** Each is given the kit, some text, a small number, and one existing thing of each kind, if any. */
const ACTIONS = {
  capture: (kit, { text, place }) => kit.capture(text, text, { place }),
  meetAgain: (kit, { text, place, person }) => kit.capture('Again', text, { place, metAgainId: person.id }),
  undo: async (kit, { text, place }) => kit.notebook.undoCapture(await kit.capture(text, '', { place })),
  startGathering: (kit, { text, place, gathering }) => kit.startGathering(text, place, gathering.id),
  endGathering: ({ notebook }, { gathering }) => notebook.endGathering(gathering.id),
  renameGathering: ({ notebook }, { gathering, text }) => notebook.renameGathering(gathering.id, text),
  deleteGathering: ({ notebook }, { gathering }) => notebook.deleteGathering(gathering.id),
  leaveGathering: ({ notebook }, { gathering, person }) =>
    notebook.removeFromGathering(person.id, gathering.id),
  addPlace: ({ notebook }, { text }) => notebook.addPlace(text, 'cafe'),
  editPlace: ({ notebook }, { place, text }) => notebook.editPlace(place?.id ?? '', text, 'gym'),
  deletePlace: ({ notebook }, { place }) => notebook.deletePlace(place?.id ?? ''),
  addGift: ({ notebook }, { person, text }) => notebook.addJotting('giftIdea', person.id, text),
  tickGift: ({ notebook }, { giftIdea }) => notebook.setGiftDone(giftIdea.personId, giftIdea.id, true),
  editDetail: ({ notebook }, { detail, text }) =>
    notebook.editJotting('detail', detail.personId, detail.id, text),
  deleteDetail: ({ notebook }, { detail }) => notebook.deleteJotting('detail', detail.personId, detail.id),
  setTags: ({ notebook }, { person, text, number }) =>
    notebook.setTags(person.id, [text, 'Chess'].slice(number % 3)),
  saveNote: ({ notebook }, { person, text, number }) =>
    notebook.saveNote(person.id, `${person.id}-${number % 2}`, text),
  deleteNote: ({ notebook }, { note }) => notebook.deleteNote(note.id),
  logConnect: ({ notebook }, { person, text, number }) =>
    notebook.logConnect(person.id, {
      type: ['message', 'call', 'other'][number % 3],
      occurredOn: shiftDay(dayOf('2027-01-06T12:00'), -number),
      stuck: text,
    }),
  deleteConnect: ({ notebook }, { connect }) => notebook.deleteConnect(connect.personId, connect.id),
  editPerson: ({ notebook }, { person, text, number, place }) =>
    replacePhoto(person.photoUri, number % 2 ? text || 'photo' : null, (photo) => {
      const birthday = { birthdayDay: '14', birthdayMonth: '5', birthdayYear: number % 2 ? '1990' : '' };
      const fields = {
        name: text,
        tags: ['chess'],
        places: place ? [place] : [],
        inCircle: number > 4,
        ...birthday,
      };
      return notebook.editPerson(person.id, personForm(fields), photo);
    }),
  deletePerson: ({ notebook }, { person }) =>
    replacePhoto(person.photoUri, null, () => notebook.deletePerson(person.id)),
  saveCard: ({ notebook }, { text }) => notebook.saveCard({ name: text, phone: '0123', email: '' }),
  passDay: async (kit) => kit.passDays(1),
};

const name = fc.constantFrom(
  ...Object.keys(ACTIONS),
  'capture',
  'capture',
  'capture',
  'editPerson',
  'addPlace',
);
export const actions = fc.array(fc.record({ name, text, number: fc.nat(9) }), {
  minLength: 40,
  maxLength: 80,
});

/** An action may be refused with a message. Any other failure is a fault. */
export async function perform(kit, { name, text, number }) {
  const any = (table) => {
    const rows = kit.rows(`SELECT * FROM ${table}`);
    return rows[number % rows.length];
  };
  const missing = { id: 'gone', personId: 'gone', photoUri: null };
  const things = ['person', 'gathering', 'detail', 'note', 'giftIdea', 'connect'].map((table) => [
    table,
    any(table) ?? missing,
  ]);
  await ACTIONS[name](kit, {
    text,
    number,
    place: any('place') ?? null,
    ...Object.fromEntries(things),
  }).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
  });
}
