import { findConflicts } from '@/domain/merge';
import { memoryNotebook, names, personForm } from '../support/memoryNotebook';

async function twoPriyas() {
  const kit = await memoryNotebook();
  const { notebook, capture, passDays } = kit;
  const place = await notebook.addPlace('Gym', 'gym');
  const other = (await capture('Priya', 'Runs', { place })).person.id;
  passDays(1);
  await kit.startGathering('Class');
  await capture('Priya', '', { place, metAgainId: other });
  const kept = (await capture('Pryia', 'Paints', { place })).person.id;
  const birthday = { birthdayDay: '3', birthdayMonth: '5' };
  const edit = (id, fields, photo) =>
    notebook.editPerson(id, personForm({ places: [place], ...fields }), photo);
  await edit(
    other,
    { name: 'Priya', phone: '0111', tags: ['Chess', 'Jazz'], inCircle: true, rhythmDays: '14', ...birthday },
    'other.jpg',
  );
  await edit(kept, { name: 'Pryia', phone: '0222', tags: ['jazz'] }, 'kept.jpg');
  await notebook.saveNote(other, 'note', 'Plays the harpsichord');
  await notebook.addJotting('giftIdea', other, 'Socks');
  await notebook.logConnect(other, { type: 'message', occurredOn: '2027-01-01', stuck: 'New flat' });
  await notebook.logConnect(kept, { type: 'message', occurredOn: '2027-01-03', stuck: '' });
  const waiting = await kit.draft('Priya', 'Swims', { metAgainId: other });
  await notebook.keepDraft('capture', waiting.id, waiting);
  return { ...kit, place, kept, other };
}

test('a merge keeps all of both, counts a shared day once, and takes the choices', async () => {
  const { notebook, place, kept, other } = await twoPriyas();
  expect(findConflicts(await notebook.getPerson(kept), await notebook.getPerson(other))).toEqual([
    'name',
    'phone',
    'photo',
  ]);
  expect(await notebook.mergeInto(kept, other, { name: other, photo: other })).toBe('kept.jpg');

  expect(names(await notebook.listPeople(9))).toEqual(['Priya']);
  expect(await notebook.getProfile(kept)).toMatchObject({
    phone: '0222',
    photoUri: 'other.jpg',
    birthdayDay: 3,
    inCircle: true,
    rhythmDays: 14,
    lastConnectAt: '2027-01-03',
    details: [{ text: 'Runs' }, { text: 'Paints' }],
    notes: [{ id: 'note' }],
    tags: ['Chess', 'Jazz'],
    gifts: [{ text: 'Socks' }],
    connects: [{ stuck: '' }, { stuck: 'New flat' }],
    gatherings: [{ name: 'Class' }],
  });
  expect(await notebook.listRegulars(place.id, 9)).toMatchObject([{ metCount: 2 }]);
  expect(await notebook.findPeople(9, ['socks', 'paints'])).toMatchObject([{ id: kept }]);
  expect(await notebook.listDrafts()).toMatchObject([{ metAgain: { id: kept } }]);
});

test('a failure at any statement of a merge changes nothing', async () => {
  const { notebook, dump, failAtEachStatement, kept, other } = await twoPriyas();
  const before = dump();
  const merge = () => notebook.mergeInto(kept, other, {});
  expect(await failAtEachStatement(merge, () => expect(dump()).toEqual(before))).toBeGreaterThan(12);
  await expect(merge()).rejects.toThrow('no longer in the notebook');
  await expect(notebook.mergeInto(kept, kept, {})).rejects.toThrow('Choose someone else');
});

test('a form’s draft follows its person through a merge, and is deleted with them', async () => {
  const { notebook, kept, other } = await twoPriyas();
  await notebook.keepDraft('form', `detail ${other}`, { text: 'Half a thought' });
  await notebook.keepDraft('form', 'new gathering', { name: 'Fair' });
  await notebook.mergeInto(kept, other, {});
  expect(await notebook.getDraft(`detail ${kept}`)).toEqual({ text: 'Half a thought' });
  await notebook.deletePerson(kept);
  expect(await notebook.getDraft(`detail ${kept}`)).toBeNull();
  expect(await notebook.getDraft('new gathering')).toEqual({ name: 'Fair' });
});
