import { strFromU8, unzipSync } from 'fflate';
import { giveFile, picture } from './errands';
import { filesOf, generateNotebook, zipOf } from './generated';

/** An export in which everyone has a photo, and every note holds the word. */
export function sampleExport(size, seed, word = 'quillfeather') {
  const notebook = generateNotebook(size, seed, { withPhotos: true });
  notebook.notes.forEach((note, index) => (note.body = `${word}-${index} ${note.body}`));
  const files = filesOf(notebook, (name) => new Uint8Array(picture(8, 8, seed + name.charCodeAt(0))));
  return { notebook, files, zip: zipOf(files) };
}

/** What a zip holds, with each photo's bytes in place of its name, which a restore may change. */
export function contentOf(zip) {
  const files = unzipSync(zip);
  const content = JSON.parse(strFromU8(files['notebook.json']));
  const persons = content.persons.map((person) => ({
    ...person,
    photoUri: files[`photos/${person.photoUri}`],
  }));
  return { ...content, persons, exportedAt: null, fileCount: Object.keys(files).length };
}

/** From Settings: picks the zip and types the word, up to the last tap. */
export async function offerReplacement(app, zip) {
  await giveFile(app, app.row('Restore'), zip);
  await app.field('Type REPLACE to confirm').fill('replace');
}
