import { readExport } from '@/domain/readExport';
import { livedInNotebook } from '../support/livedIn';
import { memoryNotebook } from '../support/memoryNotebook';

async function restored(change?) {
  const content = livedInNotebook('2027-03-11');
  change?.(content);
  const { notebook } = await memoryNotebook();
  await notebook.restoreAll(readExport(new TextEncoder().encode(JSON.stringify(content))));
  return notebook;
}

test('someone is listed under their first meeting, however often they were met since', async () => {
  const people = await (await restored()).listPeople(99);
  expect(people).toHaveLength(40);
  expect(people.filter(({ name }) => name === 'Sam')).toMatchObject([
    { day: '2027-03-06', venue: 'Spring wedding' },
    { day: '2026-08-23', venue: 'Northside Climbing' },
  ]);
});

test('someone with no meeting from when they were added is listed under that day', async () => {
  const notebook = await restored((content) => content.meetings.splice(0, 2));
  expect((await notebook.listPeople(99)).slice(-2)).toMatchObject([
    { name: 'Tom Lindqvist', day: '2026-03-06', venue: null },
    { name: 'Maya Okafor', day: '2026-03-06', venue: null },
  ]);
});

test('each page of people starts where the last one ended', async () => {
  const notebook = await restored();
  const first = await notebook.listPeople(25);
  expect([...first, ...(await notebook.listPeople(25, first.at(-1).seq))]).toEqual(
    await notebook.listPeople(99),
  );
});

test('a gathering’s faces are its own guests, those with photos first', async () => {
  const [, supper] = await (await restored()).listGatherings(9);
  expect(supper.faces.map(({ name }) => name)).toEqual([
    'Leo Marchetti',
    'Mrs Kowalczyk',
    'Aisha Rahman',
    'Gus',
  ]);
});
