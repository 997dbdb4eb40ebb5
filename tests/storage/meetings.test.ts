import { daysOf, likelyLastDay } from '@/domain/gatherings';
import { memoryNotebook, names } from '../support/memoryNotebook';

async function withBenAndGym() {
  const kit = await memoryNotebook();
  const gym = await kit.notebook.addPlace('Gym', 'gym');
  const regulars = async (place = gym) =>
    (await kit.notebook.listRegulars(place.id, 99)).map(({ name, metCount }) => `${name} ${metCount}`);
  const guests = async (id) =>
    (await kit.notebook.listGuests(id, 99)).map(({ name, day }) => `${name} ${day.slice(5)}`);
  return { ...kit, gym, regulars, guests, ben: (await kit.capture('Ben')).person.id };
}

test('joining three gatherings at a place counts three days there', async () => {
  const { notebook, startGathering, passDays, gym, ben, regulars } = await withBenAndGym();
  for (let week = 0; week < 3; week++) {
    const id = await startGathering('Class', gym);
    await notebook.meetAt([ben], { kind: 'gathering', id });
    await notebook.endGathering({ id });
    passDays(7);
  }
  expect(await regulars()).toEqual(['Ben 3']);
  expect((await notebook.getPlace(gym.id)).peopleCount).toBe(1);
});

test('picking someone at a place counts each day once, and says who is already there', async () => {
  const { notebook, passDays, gym, ben, regulars } = await withBenAndGym();
  const venue = { ...gym, kind: 'place' };
  for (const days of [0, 0, 1, 1]) {
    passDays(days);
    await notebook.meetAt([ben], venue);
  }
  expect(await regulars()).toEqual(['Ben 3']);
  expect(await notebook.describeCandidates([ben], venue)).toEqual([{ id: ben, isIn: true, inCircle: false }]);
  passDays(1);
  expect(await notebook.describeCandidates([ben], venue)).toMatchObject([{ isIn: false }]);
});

test('a forgotten guest is dated to the wedding, with no time', async () => {
  const { notebook, capture, startGathering, passDays, gym, ben, regulars } = await withBenAndGym();
  const id = await startGathering('Wedding', gym);
  await capture('Ben', '', { metAgainId: ben });
  await notebook.endGathering({ id });
  passDays(3);
  await capture('Ben', 'Gave a speech', { metAgainId: ben, gatheringId: id });
  await capture('Lena', '', { gatheringId: id });
  expect((await regulars()).sort()).toEqual(['Ben 1', 'Lena 1']);
  expect((await notebook.listGuests(id, 9))[0]).toMatchObject({
    name: 'Lena',
    day: '2027-01-06',
    timedAt: null,
  });
});

test.each(['place', 'gathering'])('taking someone out of a %s is undone exactly', async (kind) => {
  const { notebook, capture, startGathering, passDays, dump, gym, ben, regulars } = await withBenAndGym();
  const gatheringId = await startGathering('Class', gym);
  await notebook.meetAt([ben], { kind: 'gathering', id: gatheringId });
  passDays(1);
  await capture('Ben', '', { metAgainId: ben, place: { id: null, name: 'Café' } });
  const { meeting } = dump();
  const before = await notebook.takeOut(ben, { kind, id: kind === 'place' ? gym.id : gatheringId });
  expect(await regulars()).toEqual([]);
  expect(names((await notebook.getProfile(ben)).places)).toEqual(['Café']);
  await notebook.restoreMeetings(before);
  expect(dump().meeting).toEqual(meeting);

  await notebook.deletePlace(gym.id);
  expect(await notebook.canRestoreMeetings(before)).toBe(false);
  await expect(notebook.restoreMeetings(before)).rejects.toThrow(/can’t be undone/);
});

test('starting a gathering offers those added earlier that day and not yet filed', async () => {
  const { notebook, capture, startGathering, passDays, gym, regulars } = await withBenAndGym();
  passDays(1);
  const breakfast = await startGathering('Breakfast');
  await capture('Filed');
  await notebook.endGathering({ id: breakfast });
  for (const name of ['Ana', 'Kai']) await capture(name);
  const early = await notebook.listEarlyArrivals();
  expect(names(early)).toEqual(['Ana', 'Kai']);
  await notebook.startGathering({
    name: 'DevNorth',
    place: gym,
    ending: null,
    guestIds: early.map(({ id }) => id),
  });
  expect(await regulars()).toEqual(['Kai 1', 'Ana 1']);
  expect(await notebook.listEarlyArrivals()).toEqual([]);
});

describe('a conference that was left running', () => {
  async function leftRunning() {
    const kit = await withBenAndGym();
    const id = await kit.startGathering('DevNorth', kit.gym);
    for (const [name, days] of Object.entries({ Ana: 0, Kai: 2, Barber: 7 })) {
      kit.passDays(days);
      await kit.capture(name);
    }
    return { ...kit, id };
  }

  test('ends on its real last day without the later people, and that can be undone', async () => {
    const { notebook, id, today, dump, guests, regulars } = await leftRunning();
    const before = dump();
    const lastDay = likelyLastDay(
      '2027-01-06',
      (await notebook.listGuestDays(id)).map(({ day }) => day),
      today(),
    );
    const ended = await notebook.endGathering({ id, late: { lastDay, takesLaterPeopleOut: true } });
    expect(daysOf(await notebook.getGathering(id))).toEqual({
      firstDay: '2027-01-06',
      lastDay: '2027-01-08',
    });
    expect(await guests(id)).toEqual(['Kai 01-08', 'Ana 01-06']);
    expect(await regulars()).toEqual(['Kai 1', 'Ana 1']);
    expect(names(await notebook.listPeople(1))).toEqual(['Barber']);

    expect(await notebook.canReopenGathering(ended)).toBe(true);
    await notebook.reopenGathering(ended);
    expect(dump()).toEqual(before);
  });

  test('can keep the later people, who are dated to its last day', async () => {
    const { notebook, id, guests, startGathering } = await leftRunning();
    const ended = await notebook.endGathering({
      id,
      late: { lastDay: '2027-01-08', takesLaterPeopleOut: false },
    });
    expect(await guests(id)).toEqual(['Barber 01-08', 'Kai 01-08', 'Ana 01-06']);
    await startGathering('Another');
    expect(await notebook.canReopenGathering(ended)).toBe(false);
  });

  test('takes its guests along when its place and dates change', async () => {
    const { notebook, id, guests, regulars } = await leftRunning();
    await notebook.endGathering({ id, late: { lastDay: '2027-01-08', takesLaterPeopleOut: true } });
    const edit = (place, firstDay, lastDay) =>
      notebook.editGathering(id, { name: 'DevNorth', place, firstDay, lastDay });
    await edit(null, '2027-01-01', '2027-01-03');
    expect(await guests(id)).toEqual(['Kai 01-03', 'Ana 01-01']);
    await edit({ id: null, name: 'Hall' }, '2027-01-02', '2027-01-02');
    expect(await guests(id)).toEqual(['Kai 01-02', 'Ana 01-02']);
    expect([await regulars(), await regulars(await notebook.getPlaceNamed('Hall'))]).toEqual([
      [],
      ['Kai 1', 'Ana 1'],
    ]);
    await expect(edit(null, '2027-01-03', '2027-01-02')).rejects.toThrow('can’t end before it starts');
    await expect(edit(null, '2027-01-03', '2028-01-02')).rejects.toThrow('today or an earlier day');
  });
});

test('a gathering never ends before it starts, although the clock goes back', async () => {
  const { notebook, startGathering, passDays } = await memoryNotebook();
  const id = await startGathering('Party');
  passDays(-30);
  await notebook.endGathering({ id });
  const { startedAt, endedAt } = await notebook.getGathering(id);
  expect(endedAt).toBe(startedAt);
});

test('the place used last is offered first, then the usual ones, and none from long ago', async () => {
  const { notebook, capture, passDays } = await memoryNotebook();
  for (const [name, days] of [
    ['Old', 0],
    ['Gym', 90],
    ['Gym', 1],
    ['Café', 1],
    ['School', 1],
  ]) {
    passDays(days);
    await capture('Someone', '', { place: { id: null, name } });
  }
  expect(names(await notebook.listLikelyPlaces(9))).toEqual(['School', 'Gym', 'Café']);
});

test('someone who was left unfiled on a day of the gathering joins it on that day', async () => {
  const kit = await memoryNotebook();
  const before = (await kit.capture('Al')).person.id;
  kit.passDays(1);
  const during = (await kit.capture('Ed')).person.id;
  const id = await kit.startGathering('Expo');
  kit.passDays(1);
  await kit.notebook.meetAt([before, during], { kind: 'gathering', id });
  expect(await kit.notebook.listGuestDays(id)).toMatchObject([
    { name: 'Ed', day: '2027-01-07' },
    { name: 'Al', day: '2027-01-08' },
  ]);
});
