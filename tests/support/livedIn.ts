import { atHour, dayOf, shiftDay } from '../../src/domain/calendar';
import { filesOf, zipOf } from './generated';
import { drawPortrait } from './portrait';

const PLACES = {
  barn: ['The Old Barn', 'other'],
  lisbon: ['Lisbon', 'city'],
  gym: ['Northside Climbing', 'gym'],
  church: ['St Mark’s', 'church'],
  cafe: ['Little Fern', 'cafe'],
};

/** Name, place, and how many days ago it began and ended. */
const GATHERINGS = {
  conference: ['International Conference of Community Gardeners', 'lisbon', 330, 328],
  supper: ['Street supper', null, 120, 120],
  wedding: ['Spring wedding', 'barn', 5, 4],
};

/** Oldest first: days ago, gathering or place, then "name: detail". A star gives a photo. */
const MET = [
  [370, null, '*Maya Okafor: Old flatmate, restores furniture', 'Tom Lindqvist: Plays bass, hates coriander'],
  [330, 'conference', '*Inês Carvalho: Grows tomatoes on a rooftop', 'Kenji Watanabe: Seed library in Osaka'],
  [329, 'conference', 'Maximiliana Featherstonehaugh-Cholmondeley: Gave the talk on compost'],
  [328, 'conference', '王小明: Lent me his umbrella', 'Fatima Zahra: Knows the best custard tarts'],
  [260, 'church', '*Ruth Adeyemi: Leads the choir', 'Father Declan: Cycles everywhere'],
  [200, 'gym', '*Sam: Tall, red chalk bag', 'Noor Haddad: Training for the Dolomites'],
  [150, 'gym', 'Big Dave: Sets the blue routes', 'Ola Berg: Climbs barefoot'],
  [120, 'supper', 'Mrs Kowalczyk: Number 14, has the spare key', '*Leo Marchetti: Brought the lasagne'],
  [120, 'supper', 'Aisha Rahman: Night nurse, twins called Zak and Ali', 'Gus'],
  [60, 'cafe', '*Juno: Barista, writing a novel about lighthouses'],
  [31, 'church', 'Seán O’Brien: New in town, from Galway'],
  [12, 'gym', 'Hana Novak: Just back from a wrist injury'],
  [5, 'wedding', '*Priya Nair: Bride’s sister, keeps bees', 'Oliver Grant: Best man, lost the rings twice'],
  [5, 'wedding', 'Sam: Groom’s cousin, teaches chemistry', '*Chloé Dubois: Made the cake'],
  [5, 'wedding', 'Uncle Raj: Tells the ferry story', 'Marta Silva: Vet, moving to Leeds'],
  [5, 'wedding', '*Ben Achebe: Table six, runs ultramarathons', 'Yuki: Took the Polaroids'],
  [
    5,
    'wedding',
    'Eleanor Whitcombe: Taught the bride piano for eleven years and still has her first recital on tape',
  ],
  [4, 'wedding', '*Diego Ramírez: Drove us to brunch', 'Freya: Wild swimmer, green coat'],
  [4, 'wedding', 'Callum Reid: Fiddle player', 'Amara Diallo: Architect, building a school'],
  [4, 'wedding', 'Grandma Jean: Ninety, danced until two', 'Theo: Wants the sourdough recipe'],
  [1, 'cafe', 'Wanjiru Kamau: Sketches the customers'],
  [1, null, 'Pete the plumber: Coming back on Friday'],
  [0, 'gym', '*Lucia Ferrari: Belayed me, studies volcanoes', 'Arjun: First day climbing'],
  [0, null, 'Nell Harper: Next door, greyhound called Biscuit'],
];

/** Who was seen again, where, and how many days ago. */
const MET_AGAIN = [
  ['Sam', 'gym', [150, 90, 40, 12, 0]],
  ['Noor Haddad', 'gym', [150, 12]],
  ['Ruth Adeyemi', 'church', [200, 31]],
  ['Juno', 'cafe', [20, 1]],
  ['Maya Okafor', 'wedding', [5]],
];

/** Name, rhythm, days since the last connect, days until the birthday. */
const CIRCLE = [
  ['Maya Okafor', 30, 5, 6],
  ['Tom Lindqvist', 30, 48, 140],
  ['Inês Carvalho', 90, 100, null],
  ['Ruth Adeyemi', 30, 26, 12],
  ['Sam', 14, 2, null],
  ['Leo Marchetti', 60, 55, 200],
  ['Priya Nair', 30, 1, 75],
];

const STUCK = [
  'Nervous about the interview on Thursday',
  'Their mum is home from hospital',
  'Finally finished the kitchen',
  '',
  'Thinking of a long walk in Portugal next spring',
  'Has started pottery, and is terrible at it',
  'Misses living by the sea',
];

/** Forty people and a year of keeping up, ending on `today`. Places and gatherings have the ids above. */
export function livedInNotebook(today = dayOf(new Date())) {
  const day = (ago) => shiftDay(today, -ago);
  const at = (ago, hour = ago === 0 ? 0 : 12) => atHour(day(ago), hour).toISOString();
  const meeting = (personId, ago, where) => ({
    personId,
    day: day(ago),
    metAt: at(ago),
    isTimed: false,
    gatheringId: GATHERINGS[where] ? where : null,
    placeId: GATHERINGS[where] ? GATHERINGS[where][1] : where,
    undatedDays: 0,
  });
  const met = MET.flatMap(([ago, where, ...lines]) => lines.map((line) => ({ ago, where, line }))).map(
    ({ line, ...rest }, index) => {
      const [name, detail] = line.replace('*', '').split(': ');
      return { ...rest, id: `person-${index}`, name, detail, hasPhoto: line.startsWith('*') };
    },
  );
  const named = (name) => met.find((person) => person.name === name);

  const persons = met.map(({ id, name, ago, hasPhoto }, index) => {
    const [, rhythmDays = null, , birthdayIn] = CIRCLE.find(([member]) => named(member).id === id) ?? [];
    const birthday = birthdayIn ? day(-birthdayIn).split('-').map(Number) : [];
    return {
      id,
      name,
      phone: rhythmDays ? `+44 7700 9000${10 + index}` : null,
      birthdayMonth: birthday[1] ?? null,
      birthdayDay: birthday[2] ?? null,
      photoUri: hasPhoto ? `${id}.jpg` : null,
      inCircle: rhythmDays !== null,
      rhythmDays,
      addedToCircleAt: rhythmDays && day(ago),
      createdAt: at(ago),
      updatedAt: at(ago),
    };
  });
  const connects = CIRCLE.flatMap(([name, rhythm, latest], member) =>
    Array.from({ length: Math.ceil((named(name).ago - latest) / rhythm) }, (_, turn) => ({
      id: `connect-${member}-${turn}`,
      personId: named(name).id,
      type: ['visit', 'call', 'video'][(member + turn) % 3],
      occurredOn: day(latest + turn * rhythm),
      stuck: STUCK[(member + turn) % STUCK.length],
      weight: 1,
    })),
  );
  const note = (name, ago, body) => {
    return { id: `note-${ago}`, personId: named(name).id, body, createdAt: at(ago), updatedAt: at(ago) };
  };
  const maya = named('Maya Okafor').id;

  return {
    app: 'friendship-notebook',
    schemaVersion: 2,
    exportedAt: at(0),
    persons,
    details: met
      .filter(({ detail }) => detail)
      .map(({ id, detail, ago }) => ({ id: `detail-${id}`, personId: id, text: detail, createdAt: at(ago) })),
    notes: [
      note('Maya Okafor', 80, 'Wants to open a workshop by the canal. Ask how the lease went.'),
      note('Priya Nair', 3, 'Three hives on an allotment. Offered to show me in May.'),
    ],
    tags: [{ id: 'university', label: 'university' }],
    personTags: [{ personId: maya, tagId: 'university' }],
    giftIdeas: [{ id: 'chisels', personId: maya, text: 'Japanese chisels', done: false }],
    connects,
    places: Object.entries(PLACES).map(([id, [name, kind]]) => ({ id, name, kind, createdAt: at(370) })),
    gatherings: Object.entries(GATHERINGS).map(([id, [name, placeId, first, last]]) => {
      return { id, name, placeId, startedAt: at(first, 10), endedAt: at(last, 23), state: 'ended' };
    }),
    personPlaces: [],
    gatheringPersons: [],
    meetings: [
      ...met.map(({ id, ago, where }) => ({ ...meeting(id, ago, where), isTimed: true })),
      ...MET_AGAIN.flatMap(([name, where, days]) => days.map((ago) => meeting(named(name).id, ago, where))),
    ].sort((one, other) => one.metAt.localeCompare(other.metAt)),
    myCard: { name: 'Alex Morgan', phone: '+44 7700 900001', email: '' },
    settings: { reminderHour: 9, lastReminderRun: null, wantsDue: true, wantsBirthdays: true },
  };
}

/** The export to restore, with its drawn photos. */
export function livedInZip(notebook = livedInNotebook()) {
  let drawn = 0;
  return zipOf(filesOf(notebook, () => drawPortrait(drawn++)));
}
