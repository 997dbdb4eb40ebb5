import { mergePeople, type MergeChoices } from '@/domain/merge';
import { Refusal } from '@/domain/refusal';
import { deriveLastConnect } from './circle';
import type { Sql } from './database';
import { getPerson } from './people';

const OWNED = ['detail', 'note', 'giftIdea', 'connect', 'meeting'];

/** Gives `keptId` all that `otherId` has, and deletes the other. Returns the photo that is no one's now. */
export async function mergeInto(
  sql: Sql,
  keptId: string,
  otherId: string,
  choices: MergeChoices,
): Promise<string | null> {
  const [kept, other] = [await getPerson(sql, keptId), await getPerson(sql, otherId)];
  if (!kept || !other) throw new Refusal('That person is no longer in the notebook.');
  if (keptId === otherId) throw new Refusal('Choose someone else to merge with.');
  const merged = mergePeople(kept, other, choices);

  for (const table of OWNED)
    await sql.run(`UPDATE ${table} SET personId = ? WHERE personId = ?`, keptId, otherId);
  // A tag that both have stays behind, and goes with the other person.
  await sql.run('UPDATE OR IGNORE personTag SET personId = ? WHERE personId = ?', keptId, otherId);
  await sql.run(
    `UPDATE draft SET content = json_set(content, '$.metAgain.id', ?) WHERE content ->> '$.metAgain.id' = ?`,
    keptId,
    otherId,
  );
  await sql.run(
    `UPDATE OR IGNORE draft SET id = replace(id, ' ' || ?2, ' ' || ?1)
     WHERE kind = 'form' AND instr(id || ' ', ' ' || ?2 || ' ')`,
    keptId,
    otherId,
  );
  await sql.run(
    `UPDATE person SET contactWritten = (SELECT contactWritten FROM person WHERE id = ?2)
     WHERE id = ?1 AND contactId IS NULL`,
    keptId,
    otherId,
  );
  await sql.run('DELETE FROM person WHERE id = ?', otherId);

  const { id, ...fields } = { ...merged, inCircle: Number(merged.inCircle), updatedAt: sql.now };
  const assignments = Object.keys(fields).map((column) => `${column} = ?`);
  await sql.run(`UPDATE person SET ${assignments.join(', ')} WHERE id = ?`, ...Object.values(fields), id);
  await deriveLastConnect(sql, id);
  return [kept.photoUri, other.photoUri].find((photo) => photo !== null && photo !== merged.photoUri) ?? null;
}
