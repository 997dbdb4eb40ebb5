import { accept, tagLabel } from '@/domain/limits';
import { uniqueKey } from '@/domain/text';
import type { Sql } from './database';
import { touchPerson } from './fragments';
import { copyRow, putRowBack, removeRow, type RemovedRow } from './removals';

async function labelsOf(rows: Promise<{ label: string }[]>): Promise<string[]> {
  return (await rows).map(({ label }) => label);
}

/** A person's tags, newest first. */
export function listTags(sql: Sql, personId: string, limit: number): Promise<string[]> {
  const query =
    'SELECT label FROM personTag JOIN tag ON id = tagId WHERE personId = ? ORDER BY personTag.rowid DESC LIMIT ?';
  return labelsOf(sql.all(query, personId, limit));
}

/** Every tag, the most shared first. */
export function listKnownTags(sql: Sql): Promise<string[]> {
  return labelsOf(
    sql.all(
      'SELECT label FROM tag JOIN personTag ON id = tagId GROUP BY id ORDER BY count(*) DESC, uniqueKey',
    ),
  );
}

/** Respelling a tag that the person has respells it for everyone. A new holder takes the spelling there is. */
export async function setTags(sql: Sql, personId: string, typed: string[]): Promise<void> {
  const labels = typed.map((label) => accept(tagLabel, label));
  await touchPerson(sql, personId);
  const held = new Set((await listTags(sql, personId, -1)).map(uniqueKey));
  await sql.run('DELETE FROM personTag WHERE personId = ?', personId);
  for (const label of labels) {
    const key = uniqueKey(label);
    await sql.run(
      `INSERT INTO tag (id, label, uniqueKey) VALUES (?1, ?2, ?3)
       ON CONFLICT (uniqueKey) DO UPDATE SET label = ?2 WHERE ?4 AND label <> ?2`,
      sql.newId(),
      label,
      key,
      Number(held.has(key)),
    );
    const link =
      'INSERT INTO personTag (personId, tagId) SELECT ?, id FROM tag WHERE uniqueKey = ? ON CONFLICT DO NOTHING';
    await sql.run(link, personId, key);
  }
}

/** Adds a tag, or puts it in the place of `replaced`. */
export async function saveTag(
  sql: Sql,
  personId: string,
  typed: string,
  replaced: string | null,
): Promise<void> {
  const tags = (await listTags(sql, personId, -1)).reverse();
  const at = replaced === null ? -1 : tags.indexOf(replaced);
  tags[at < 0 ? tags.length : at] = typed;
  await setTags(sql, personId, tags);
}

export interface RemovedTag {
  tag: RemovedRow;
  link: RemovedRow;
}

export async function deleteTag(sql: Sql, personId: string, label: string): Promise<RemovedTag | null> {
  await touchPerson(sql, personId);
  const tag = await copyRow(sql, 'tag', 'uniqueKey = ?', uniqueKey(label));
  const link =
    tag && (await removeRow(sql, 'personTag', 'personId = ? AND tagId = ?', personId, String(tag.row.id)));
  return tag && link && { tag, link };
}

/** The tag itself goes with its last holder, and may have been made again since. */
export async function restoreTag(sql: Sql, personId: string, { tag, link }: RemovedTag): Promise<void> {
  await touchPerson(sql, personId);
  const present = await sql.first<{ id: string; isHeld: number }>(
    'SELECT id, EXISTS (SELECT 1 FROM personTag WHERE personId = ? AND tagId = id) AS isHeld FROM tag WHERE uniqueKey = ?',
    personId,
    String(tag.row.uniqueKey),
  );
  if (!present) await putRowBack(sql, tag);
  if (!present?.isHeld)
    await putRowBack(sql, { ...link, row: { ...link.row, ...(present && { tagId: present.id }) } });
}
