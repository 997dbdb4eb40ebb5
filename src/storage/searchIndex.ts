import { fold } from '@/domain/text';
import type { Sql } from './database';
import { mustFind } from './fragments';

/** Every text by which a person is found besides their name, as a JSON array. */
export const PERSON_TEXTS = `(SELECT json_group_array(text) FROM (
  SELECT text FROM detail WHERE personId = person.id
  UNION ALL SELECT label FROM personTag JOIN tag ON id = tagId WHERE personId = person.id
  UNION ALL SELECT text FROM giftIdea WHERE personId = person.id
  UNION ALL SELECT stuck FROM connect WHERE personId = person.id))`;

export interface PersonTexts {
  seq: number;
  name: string;
  texts: string;
}

export function searchRowFor({ seq, name, texts }: PersonTexts): {
  seq: number;
  foldedName: string;
  folded: string;
} {
  // The spaces around the name let a query ask for the start of a word, or for a whole one.
  return {
    seq,
    foldedName: ` ${fold(name)} `,
    folded: fold([name, ...(JSON.parse(texts) as string[])].join(' ')),
  };
}

export async function indexPerson(sql: Sql, person: PersonTexts): Promise<void> {
  const { seq, foldedName, folded } = searchRowFor(person);
  await sql.run('INSERT OR REPLACE INTO personSearch VALUES (?, ?, ?)', seq, foldedName, folded);
}

/** Ends every write that changes a person or what is written about them. */
export async function markChanged(sql: Sql, personId: string, at: string = sql.now): Promise<void> {
  await sql.run('UPDATE person SET updatedAt = ? WHERE id = ?', at, personId);
  const query = `SELECT seq, name, ${PERSON_TEXTS} AS texts FROM person WHERE id = ?`;
  await indexPerson(sql, await mustFind<PersonTexts>(sql, 'person', query, personId));
}
