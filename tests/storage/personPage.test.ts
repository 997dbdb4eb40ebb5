import { circleStatus, explainStillDue } from '@/domain/circle';
import { readExport } from '@/domain/readExport';
import { planReminders } from '@/domain/reminders';
import { CROWDED, crowdedNotebook } from '../support/crowded';
import { memoryNotebook, names } from '../support/memoryNotebook';

async function restored(exported) {
  const kit = await memoryNotebook();
  await kit.notebook.restoreAll(readExport(Buffer.from(JSON.stringify(exported))));
  return kit;
}

async function withAna() {
  const kit = await memoryNotebook();
  const { id } = (await kit.capture('Ana')).person;
  const log = (type, occurredOn, stuck = '') => kit.notebook.logConnect(id, { type, occurredOn, stuck });
  return { ...kit, id, log };
}

const jottings = (kind, list) => ({
  add: ({ notebook, id }, text) => notebook.addJotting(kind, id, text),
  read: (profile) => profile[list].map(({ text }) => text),
  remove: ({ notebook, id }, profile, text) =>
    notebook.deleteJotting(kind, id, profile[list].find((each) => each.text === text).id),
  restore: 'restoreJotting',
});

describe.each(
  Object.entries({
    detail: jottings('detail', 'details'),
    'gift idea': jottings('giftIdea', 'gifts'),
    tag: {
      add: ({ notebook, id }, text) => notebook.saveTag(id, text, null),
      read: ({ tags }) => tags,
      remove: ({ notebook, id }, _, text) => notebook.deleteTag(id, text),
      restore: 'restoreTag',
    },
    connect: {
      add: ({ log }, text) => log('call', '2027-01-05', text),
      read: ({ connects }) => connects.map(({ stuck }) => stuck).reverse(),
      remove: ({ notebook, id }, { connects }, text) =>
        notebook.deleteConnect(id, connects.find(({ stuck }) => stuck === text).id),
      restore: 'restoreConnect',
    },
  }),
)('Undo of a deleted %s', (_, { add, read, remove, restore }) => {
  async function deleting(text) {
    const kit = await withAna();
    const profile = () => kit.notebook.getProfile(kit.id);
    const stored = async () => {
      const { persons, exportedAt, ...lists } = await kit.notebook.exportAll();
      return { ...lists, lastConnectAt: persons[0].lastConnectAt };
    };
    for (const each of ['first', 'middle', 'last']) await add(kit, each);
    const before = await stored();
    const removed = await remove(kit, await profile(), text);
    expect(read(await profile())).not.toContain(text);
    return { kit, profile, stored, before, undo: () => kit.notebook[restore](kit.id, removed) };
  }

  test.each(['first', 'middle', 'last'])('puts the %s back exactly, and search finds it', async (text) => {
    const { kit, stored, before, undo } = await deleting(text);
    await undo();
    expect(await stored()).toEqual(before);
    expect(names(await kit.notebook.findPeople(9, [text]))).toEqual(['Ana']);
  });

  test('puts it before those written since', async () => {
    const { kit, profile, undo } = await deleting('last');
    for (const text of ['newer', 'newest']) await add(kit, text);
    await undo();
    expect(read(await profile())).toEqual(['first', 'middle', 'last', 'newer', 'newest']);
  });
});

test('Undo of a tag that has been made again since joins it, once', async () => {
  const { notebook, capture, id } = await withAna();
  await notebook.saveTag(id, 'jazz', null);
  const removed = await notebook.deleteTag(id, 'jazz');
  await notebook.saveTag((await capture('Kai')).person.id, 'Jazz', null);
  for (let time = 0; time < 2; time++) await notebook.restoreTag(id, removed);
  expect((await notebook.getProfile(id)).tags).toEqual(['Jazz']);
});

test('a holder respells a shared tag for everyone, and a new holder takes it as it is', async () => {
  const { notebook, capture, id } = await withAna();
  const kai = (await capture('Kai')).person.id;
  await notebook.setTags(id, ['jazz', 'chess']);
  await notebook.saveTag(kai, 'JAZZ', null);
  expect(await notebook.listKnownTags()).toEqual(['jazz', 'chess']);
  await notebook.saveTag(kai, 'Jazz', 'jazz');
  expect((await notebook.getProfile(id)).tags).toEqual(['Jazz', 'chess']);
});

test('a connect dated in the future counts only from its day, also after a restore', async () => {
  const old = await withAna();
  await old.notebook.setInCircle(old.id, true, 7);
  await old.log('visit', '2026-12-20', 'Real');
  await old.log('message', '2027-01-05');
  old.passDays(365);
  await old.log('message', '2027-01-09');
  await old.log('visit', '2028-01-06', 'From a wrong clock');
  old.passDays(-365);

  for (const { notebook, passDays, today } of [await restored(await old.notebook.exportAll()), old]) {
    const members = await notebook.listCircle();
    expect(members).toMatchObject([{ lastConnectAt: '2026-12-20', stuck: 'Real' }]);
    expect(
      planReminders(members, new Date('2027-01-06T12:00:00'), await notebook.getReminderSettings())
        .reminders[0].id,
    ).toBe('due-2027-01-07');
    expect(await notebook.getProfile(old.id)).toMatchObject({
      friend: members[0],
      lastStuck: { stuck: 'Real' },
    });
    passDays(3);
    expect(await notebook.listCircle()).toMatchObject([{ lastConnectAt: '2027-01-09' }]);
    passDays(362);
    expect(await notebook.listCircle()).toMatchObject([{ lastConnectAt: today() }]);
  }
});

test.each([
  [1, 'recent'],
  [365, 'due'],
])('someone who joined the circle %i days from now is %s', async (days, status) => {
  const { notebook, id, passDays, today } = await withAna();
  passDays(days);
  await notebook.setInCircle(id, true);
  passDays(-days);
  expect(circleStatus((await notebook.listCircle())[0], today())).toBe(status);
});

test('the gentle line lasts as long as a second message would count', async () => {
  const { notebook, id, log, passDays, today } = await withAna();
  await notebook.setInCircle(id, true, 7);
  await log('visit', '2026-12-01');
  await log('message', today());
  const lines = [];
  for (const days of [0, 7, 1]) {
    passDays(days);
    lines.push(explainStillDue((await notebook.listCircle())[0], today()));
  }
  expect(lines).toEqual([expect.any(String), expect.any(String), null]);
});

test('a day’s meetings are one entry, and undated visits none', async () => {
  const { notebook, capture, startGathering, connection, id, passDays } = await withAna();
  const gym = await notebook.addPlace('Gym', 'gym');
  await startGathering('Wedding', await notebook.addPlace('Barn', 'other'));
  for (const place of [gym, null]) await capture('Ana', '', { metAgainId: id, place });
  passDays(1);
  for (let time = 0; time < 2; time++) await notebook.meetAt([id], { ...gym, kind: 'place' });
  connection.rows(
    'INSERT INTO meeting (personId, metAt, isTimed, placeId, undatedDays) VALUES (?, ?, 0, ?, 3)',
    [id, '2020-01-01T00:00:00.000Z', gym.id],
  );

  const { encounters, firstEncounter } = await notebook.getProfile(id);
  expect(
    encounters.map(({ day, gathering, places }) => [day, gathering?.name, names(places).sort()]),
  ).toEqual([
    ['2027-01-07', undefined, ['Gym']],
    ['2027-01-06', 'Wedding', ['Barn', 'Gym']],
  ]);
  expect(firstEncounter).toEqual(encounters[1]);
});

test('a profile holds the first detail and the newest few of each list, and the rest are paged', async () => {
  const { notebook } = await restored(crowdedNotebook(200));
  const profile = await notebook.getProfile(CROWDED);
  const lists = Object.values(profile).filter(Array.isArray);
  expect(lists.map(({ length }) => length).sort()).toEqual([10, ...Array(7).fill(9)]);
  expect([profile.details[0].text, profile.details.at(-1).text]).toEqual([
    'Plays bass, hates coriander',
    'Detail 200',
  ]);
  for (const list of ['detail', 'giftIdea', 'tag', 'timeline', 'venue']) {
    const whole = await notebook.listEntries(CROWDED, list, 9999);
    expect(whole.length).toBeGreaterThanOrEqual(200);
    expect(await notebook.listEntries(CROWDED, list, 30)).toEqual(whole.slice(0, 30));
  }
});
