import { readCaptureLink } from '@/domain/captureLink';
import { offerFacts, offerSplit, showFact } from '@/domain/captureOffers';
import { chipsOf, filingOf } from '@/domain/draft';
import { openSheet } from '../support/captureRun';
import { memoryNotebook, names, personForm } from '../support/memoryNotebook';

async function open() {
  const kit = await memoryNotebook();
  await kit.notebook.addPlace('Corner Cafe', 'cafe');
  await kit.notebook.endGathering({
    id: await kit.startGathering('DevNorth', { id: null, name: 'Town Hall' }),
  });
  const sheet = await openSheet(kit);
  const show = (facts) => facts.map((fact) => showFact(fact, kit.today()));
  return {
    kit,
    sheet,
    chips: () => show(chipsOf(filingOf(sheet.draft))),
    offers: () => show(offerFacts(sheet.draft, [], sheet.reader)),
  };
}

// Model-labelled: the sentence, the name, the chips that are set, and those that are offered.
describe.each([
  ['I met Luis at the corner cafe', 'Luis', ['Corner Cafe'], []],
  ['Met Sarah at DevNorth', 'Sarah', ['DevNorth', 'Town Hall'], []],
  ['Luis works at the Corner Cafe', 'Luis', [], ['Corner Cafe']],
  ['I met Omar at the Boathouse', 'Omar', [], ['Boathouse']],
  ['Ravi, his number is 07700 900123', 'Ravi', ['07700 900123'], []],
  ['Mei, her birthday is the 3rd of May', 'Mei', ['Birthday 3 May'], []],
  ['Tom and Jess just moved here', 'Tom and Jess', [], ['Two people: Tom, Jess']],
])('"%s"', (sentence, name, set, offered) => {
  test.each(['said', 'linked'])('is filed when %s', async (way) => {
    const { sheet, chips, offers } = await open();
    await (way === 'said' ? sheet.say(sentence) : sheet.link({ text: sentence }));
    expect([sheet.draft.name, chips(), offers()]).toEqual([name, set, offered]);
  });

  test('is only offered when typed, and one tap splits it', async () => {
    const { sheet, chips } = await open();
    await sheet.type('name', sentence);
    expect([sheet.draft.name, chips(), offerSplit(sheet.draft, sheet.reader).name]).toEqual([
      sentence,
      [],
      name,
    ]);
    await sheet.send({ type: 'splitTaken' });
    expect([sheet.draft.name, chips()]).toEqual([name, set]);
  });
});

test('"yesterday" dates the meeting', async () => {
  const { sheet } = await open();
  await sheet.say('I met Sarah yesterday');
  expect(filingOf(sheet.draft).day).toBe('2027-01-05');
});

test('a chip taken off while it listens stays off, and is offered', async () => {
  const { sheet, chips, offers } = await open();
  await sheet.say('I met Luis at the corner cafe');
  await sheet.send({ type: 'factLeftOut', fact: filingOf(sheet.draft).places[0] });
  await sheet.send({ type: 'heard', readings: ['I met Luis at the corner cafe, he does the crossword'] });
  expect([sheet.draft.detail, chips(), offers()]).toEqual([
    expect.stringMatching(/crossword$/),
    [],
    ['Corner Cafe'],
  ]);
});

test('a said number replaces one on file only after a tap', async () => {
  const { kit, sheet, chips, offers } = await open();
  const { id } = (await kit.capture('Ravi')).person;
  await kit.notebook.editPerson(id, personForm({ phone: '0111' }), null);
  await sheet.say('Ravi, his number is 07700 900123');
  await sheet.send({ type: 'metAgain', person: await kit.notebook.getKnownPerson(id) });
  expect([chips(), offers()]).toEqual([[], ['07700 900123']]);
  await sheet.send({ type: 'factTaken', fact: sheet.draft.said[0] });
  expect(chips()).toEqual(['07700 900123']);
});

test('mending one of two names drops the pair, so that no old spelling is saved', async () => {
  const { sheet, chips, offers } = await open();
  await sheet.say('Tom and Jess just moved here');
  await sheet.send({ type: 'factTaken', fact: offerFacts(sheet.draft, [], sheet.reader)[0] });
  await sheet.type('name', 'Tom and Jessie');
  expect([chips(), offers()]).toEqual([[], ['Two people: Tom, Jessie']]);
});

test('speech adds to typed text, and replaces what is selected', async () => {
  const { sheet } = await open();
  await sheet.type('name', 'Neve');
  await sheet.type('detail', 'Rows');
  await sheet.say('Niamh.', 'name', { start: 0, end: 4 });
  await sheet.say('Walsh.');
  await sheet.say('and sails', 'detail');
  expect(sheet.draft).toMatchObject({ name: 'Niamh Walsh', detail: 'Rows and sails' });
});

test('saying the sentence again into an emptied Name splits it again, and typed words stay', async () => {
  const { sheet, chips } = await open();
  await sheet.say('I met Lewis at the corner cafe');
  await sheet.type('detail', `${sheet.draft.detail}, tall`);
  await sheet.type('name', '');
  await sheet.say('Luis keeps bees');
  expect([sheet.draft.name, sheet.draft.detail, chips()]).toEqual(['Luis', 'Keeps bees, tall', []]);
});

test('a tap on a heard word makes it the name, adds it or takes it off', async () => {
  const { sheet } = await open();
  await sheet.say('Ravi knows Mei Lin');
  const tap = (index) =>
    sheet.send({ type: 'wordTapped', index }).then(() => [sheet.draft.name, sheet.draft.detail]);
  expect(await tap(2)).toEqual(['Mei', expect.stringMatching(/^Ravi knows\W+Lin$/)]);
  expect(await tap(3)).toEqual(['Mei Lin', 'Ravi knows']);
  expect(await tap(2)).toEqual(['Lin', 'Ravi knows Mei']);
  expect(await tap(null)).toEqual(['Ravi knows Mei Lin', '']);
});

test('other spellings outlast later phrases and a mended detail, and a tap swaps them', async () => {
  const { sheet } = await open();
  await sheet.say(['Shaun', 'Sean', 'Shaun.', 'Shawn']);
  await sheet.send({ type: 'heard', readings: ['Shaun builds boats'] });
  await sheet.type('detail', 'Builds canoes');
  expect(sheet.state.spellings).toEqual(['Sean', 'Shawn']);
  await sheet.send({ type: 'spelled', name: 'Sean' });
  expect([sheet.draft.name, sheet.state.spellings]).toEqual(['Sean', ['Shaun', 'Shawn']]);
});

test('a new sentence starts a new person, with the old draft one tap away', async () => {
  const { kit, sheet } = await open();
  await sheet.type('name', 'Ol');
  const next = await openSheet(kit);
  await next.say('Kofi is a pilot');
  expect([next.draft.name, names(next.state.waiting)]).toEqual(['Kofi', ['Ol']]);
});

test.each([
  [{ name: 'Ravi keeps bees' }, { name: 'Ravi keeps bees', detail: '' }],
  [{ text: 'Ravi keeps bees' }, { name: 'Ravi', detail: 'Keeps bees' }],
  [
    { name: ['Mei', 'Lin'], text: 'cellist', detail: 'tall' },
    { name: 'Mei Lin', detail: 'cellist tall' },
  ],
])('the link %j fills %j', async (link, words) => {
  const { sheet } = await open();
  await sheet.link(link);
  expect(sheet.draft).toMatchObject(words);
});

test('a link may have 10,000 characters and no more', () => {
  expect(readCaptureLink({ text: '🐝'.repeat(10_000) }).text).toHaveLength(20_000);
  expect(readCaptureLink({ name: 'a', detail: 'a'.repeat(10_000) })).toBe('tooLong');
});

test.each([
  ['the field keeps up', ['OlK', 'Ko', 'Kof'], 'Kof'],
  ['the field still holds the old name', ['OlK', 'OlKo', 'Kof'], 'Kof'],
  ['the new name starts like the old', ['OlO', 'Ol', 'Oli'], 'Oli'],
])('keys typed before a draft can be read start a new person when %s', async (_, texts, name) => {
  const { kit, sheet: first } = await open();
  await first.type('name', 'Ol');
  await first.type('detail', 'Sails');
  const sheet = await openSheet(kit);
  for (const text of texts) {
    await sheet.send({ type: 'typedUnread', text });
    expect(name.startsWith(sheet.draft.name)).toBe(true);
  }
  expect(await kit.notebook.listDrafts()).toMatchObject([
    { name, detail: '' },
    { name: 'Ol', detail: 'Sails' },
  ]);
});

test.each([
  [['Ravi keeps bees', 'and he has two daughters'], 'Ravi', 'Keeps bees and he has two daughters'],
  [['Leo', 'he is a pilot'], 'Leo', 'he is a pilot'],
  [['didn’t catch his name, tall guy', 'Henrik'], 'Henrik', 'Tall guy'],
  [['Leo.', 'Fontaine.'], 'Leo Fontaine', ''],
  [['um this guy is', 'Henrik he builds synths'], 'Henrik', expect.stringMatching(/builds synths$/)],
  [
    ['Nina is a dentist', 'Omar is her husband'],
    'Nina',
    expect.stringMatching(/dentist Omar is her husband$/),
  ],
])('a second breath joins the first: %j', async (breaths, name, detail) => {
  const { sheet } = await open();
  for (const breath of breaths) await sheet.say(breath);
  expect(sheet.draft).toMatchObject({ name, detail });
});

test('a place and a day that carry over give way to those that are said', async () => {
  const { kit, sheet, chips, offers } = await open();
  const facts = [
    { kind: 'place', id: (await kit.notebook.addPlace('Boathouse', 'other')).id, name: 'Boathouse' },
    { kind: 'day', day: '2027-01-01' },
  ];
  for (const fact of facts) await sheet.send({ type: 'factTaken', fact });
  for (const name of ['Rosa', 'Tom']) {
    await sheet.type('name', name);
    await sheet.save({ addsAnother: true });
    expect([chips(), filingOf(sheet.draft).day]).toEqual([['Boathouse'], '2027-01-01']);
  }
  await sheet.say('I met Sam at the Corner Cafe yesterday');
  expect([chips(), offers(), filingOf(sheet.draft).day]).toEqual([
    ['Corner Cafe'],
    ['Boathouse'],
    '2027-01-05',
  ]);
  await sheet.save({ addsAnother: true });
  expect([chips(), filingOf(sheet.draft).day]).toEqual([[], '2027-01-06']);
});

test('someone met before a gathering began is only offered it', async () => {
  const kit = await memoryNotebook();
  await kit.startGathering('Expo', { id: null, name: 'Hall' });
  const sheet = await openSheet(kit);
  await sheet.say('I met Fatima yesterday, she is a nurse');
  expect(chipsOf(filingOf(sheet.draft))).toEqual([]);
  const fact = offerFacts(sheet.draft, [], sheet.reader).find(({ kind }) => kind === 'gathering');
  await sheet.send({ type: 'factTaken', fact });
  expect(names(chipsOf(filingOf(sheet.draft)))).toEqual(['Expo', 'Hall']);
});
