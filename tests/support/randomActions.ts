import * as fc from 'fast-check';
import { shiftDay } from '../../src/domain/calendar';
import { Refusal } from '../../src/domain/refusal';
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
  startGathering: async (kit, { text, place }) =>
    kit.startGathering(text, place, (await kit.notebook.getActiveGathering())?.id),
  endGathering: ({ notebook }, { gathering }) => notebook.endGathering({ id: gathering.id }),
  editGathering: ({ notebook, today }, { gathering, text, place, number }) =>
    notebook.editGathering(gathering.id, {
      name: text,
      place,
      firstDay: shiftDay(today(), -number),
      lastDay: today(),
    }),
  deleteGathering: ({ notebook }, { gathering }) => notebook.deleteGathering(gathering.id),
  joinGathering: ({ notebook }, { gathering, person }) =>
    notebook.meetAt([person.id], { kind: 'gathering', id: gathering.id }, true),
  leaveGathering: ({ notebook }, { gathering, person }) =>
    notebook.takeOut(person.id, { kind: 'gathering', id: gathering.id }),
  leavePlace: ({ notebook }, { place, person }) =>
    notebook.takeOut(person.id, { kind: 'place', id: place?.id ?? '' }),
  merge: async ({ notebook }, { person }) =>
    notebook.mergeInto(person.id, (await notebook.listPeople(1))[0]?.id ?? '', {}),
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
      occurredOn: shiftDay('2027-01-06', -number),
      stuck: text,
    }),
  deleteConnect: ({ notebook }, { connect }) => notebook.deleteConnect(connect.personId, connect.id),
  editPerson({ notebook, newId }, { person, text, number, place }) {
    const birthday = { birthdayDay: '14', birthdayMonth: '5', birthdayYear: number % 2 ? '1990' : '' };
    const fields = {
      name: text,
      tags: ['chess'],
      places: place ? [place] : [],
      inCircle: number > 4,
      ...birthday,
    };
    return notebook.editPerson(person.id, personForm(fields), number % 2 ? `${newId()}.jpg` : null);
  },
  deletePerson: ({ notebook }, { person }) => notebook.deletePerson(person.id),
  saveCard: ({ notebook }, { text }) => notebook.saveCard({ name: text, phone: '0123', email: '' }),
  passDay: async (kit) => kit.passDays(1),
};

export const ACTION_NAMES = Object.keys(ACTIONS);
const name = fc.constantFrom(...ACTION_NAMES, 'capture', 'capture', 'capture', 'editPerson', 'addPlace');
export const actions = fc.array(fc.record({ name, text, number: fc.nat(9) }), {
  minLength: 40,
  maxLength: 80,
});

/** The refusals that this step has earned. Any other, and any other failure, is a fault. */
function fairRefusals(text, things) {
  return [
    /already have a place|has already ended|Choose someone else/,
    !/[^\s\p{C}]/u.test(text) && /^Enter /,
    text.length > 40 && /can have up to/,
    things.some(([, thing]) => !thing || thing.id === 'gone') && /no longer in the notebook/,
  ].filter(Boolean);
}

/** Gives the refusal that the action met, if any. */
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
  things.push(['place', any('place') ?? null]);
  try {
    await ACTIONS[name](kit, { text, number, ...Object.fromEntries(things) });
    return null;
  } catch (error) {
    if (error instanceof Refusal && fairRefusals(text, things).some((fair) => fair.test(error.message)))
      return error;
    throw error;
  }
}
