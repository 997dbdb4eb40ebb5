import { describeLosses } from '@/domain/mendExport';
import { readExport } from '@/domain/readExport';
import { generateNotebook, seededRandom } from '../support/generated';
import { memoryNotebook } from '../support/memoryNotebook';

const PAGE = 8192;
const LIMITS = { people: 9, notes: 9, gatherings: 9, places: 9 };
const reread = (content) => readExport(Buffer.from(JSON.stringify(content)));

test('whichever page is zeroed, Export gives a file that restores and owns up to every loss', async () => {
  const original = generateNotebook(100, 1);
  const whole = await memoryNotebook();
  await whole.notebook.restoreAll(original);
  const bytes = whole.connection.sqlite.export();
  const random = seededRandom(1);
  const met = new Set();
  for (let start = 0; start < bytes.length; start += PAGE * Math.ceil(random() * 3)) {
    const damaged = await memoryNotebook(undefined, bytes.slice().fill(0, start, start + PAGE)).catch(
      (error) => {
        // The first pages hold the schema.
        expect(error.message).toMatch(/damaged|malformed/);
      },
    );
    if (!damaged) continue;
    const losses = {};
    const salvaged = await damaged.notebook.exportAll(losses);
    expect(await damaged.notebook.isSound()).toBe(false);
    for (const list of ['details', 'notes', 'giftIdeas', 'connects', 'places', 'gatherings', 'meetings']) {
      expect(salvaged[list].length + (losses[list] ?? 0)).toBe(original[list].length);
    }
    expect(salvaged.persons.filter(({ name }) => name === 'Name lost')).toHaveLength(losses.persons ?? 0);
    await (await memoryNotebook()).notebook.restoreAll(reread(salvaged));
    describeLosses(losses).forEach((loss) => met.add(loss.replace(/^\S+ /, '')));
  }
  expect([...met]).toEqual(expect.arrayContaining(['notes', 'people’s names']));
});

test('a restore fills in the fields of My card that were left empty', async () => {
  const { notebook } = await memoryNotebook();
  await notebook.saveCard({ name: 'Zoë', phone: '', email: '' });
  const myCard = { name: 'Z', phone: '555 0100', email: 'zoe@example.com' };
  await notebook.restoreAll({ ...generateNotebook(1, 1), myCard });
  expect(await notebook.getCard()).toEqual({ ...myCard, name: 'Zoë' });
});

test('a replacing restore needs consent, is all or nothing, and leaves nothing of the old to find', async () => {
  const { notebook, capture, dump, failAtEachStatement } = await memoryNotebook();
  await capture('Quillfeather');
  expect(JSON.stringify(await notebook.search('quillfether', LIMITS))).toMatch(/Quillfeather/);
  const [before, content] = [dump(), generateNotebook(3, 1)];
  await expect(notebook.restoreAll(content)).rejects.toThrow(/nothing was restored/);
  await failAtEachStatement(
    () => notebook.restoreAll(content, true),
    () => expect(dump()).toEqual(before),
  );
  expect(await notebook.exportAll()).toEqual({ ...content, exportedAt: expect.any(String) });
  expect(JSON.stringify(dump())).not.toMatch(/quillfeather/i);
  expect(JSON.stringify(await notebook.search('quillfether', LIMITS))).not.toMatch(/Quillfeather/);
});

test('an export is due with ten people and a change over 30 days after the last one', async () => {
  const { notebook, capture, passDays } = await memoryNotebook();
  async function isDueAfter(days) {
    passDays(days);
    await capture('Ravi');
    return notebook.isExportDue();
  }
  for (let count = 1; count < 10; count++) expect(await isDueAfter(10)).toBe(false);
  expect(await isDueAfter(0)).toBe(true);
  for (const quieten of [notebook.noteExport, notebook.putOffExport]) {
    await quieten();
    expect(await isDueAfter(29)).toBe(false);
    passDays(2);
    expect(await notebook.isExportDue()).toBe(false);
    expect(await isDueAfter(0)).toBe(true);
  }
});
