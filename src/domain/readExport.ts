import {
  APP_MARK,
  exportedNotebook,
  LIST_NAMES,
  SCHEMA_VERSION,
  type ExportedNotebook,
  type ListName,
} from './exportFormat';
import { Refusal } from './refusal';
import { uniqueKey } from './text';
import { meetingsFromLinks } from './version1Links';
import { FOREIGN_ZIP, JSON_FILE } from './zipLayout';

type Entry = Record<string, unknown>;

const PARENTS: Record<string, ListName> = {
  personId: 'persons',
  tagId: 'tags',
  placeId: 'places',
  gatheringId: 'gatherings',
};

/** Besides its id, what no two entries of a list may share. Null is no claim. */
const CLAIMS: Partial<Record<ListName, (entry: Entry) => unknown>> = {
  persons: ({ photoUri }) => photoUri,
  tags: ({ label }) => uniqueKey(String(label)),
  places: ({ name }) => uniqueKey(String(name)),
  gatherings: ({ state }) => (state === 'active' ? state : null),
};

function damaged(where: string, problem: string): Refusal {
  return new Refusal(`That export is damaged at ${where} in ${JSON_FILE}. ${problem}`);
}

function checkLinks(notebook: ExportedNotebook): void {
  const ids = new Map<ListName, Set<unknown>>();
  for (const list of LIST_NAMES) {
    const [seen, claimed] = [new Set<unknown>(), new Set<unknown>()];
    ids.set(list, seen);
    (notebook[list] as Entry[]).forEach((entry, index) => {
      const link = `${entry.personId} ${entry.tagId ?? entry.placeId ?? entry.gatheringId}`;
      // Someone can be met twice in a day.
      const key = list === 'meetings' ? index : (entry.id ?? link);
      const claim = CLAIMS[list]?.(entry) ?? null;
      if (seen.has(key) || claimed.has(claim))
        throw damaged(`${list}.${index}`, 'It repeats an earlier entry.');
      seen.add(key);
      if (claim !== null) claimed.add(claim);
      for (const [field, parent] of Object.entries(PARENTS)) {
        if (entry[field] && !ids.get(parent)?.has(entry[field])) {
          throw damaged(`${list}.${index}.${field}`, `No entry in ${parent} has that id.`);
        }
      }
    });
  }
}

function parse(bytes: Uint8Array): Entry | null {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) as Entry | null;
  } catch {
    throw new Refusal(`That export is damaged: ${JSON_FILE} isn’t complete JSON in UTF-8.`);
  }
}

/** The notebook in an export's JSON, checked whole before anything is written. */
export function readExport(bytes: Uint8Array): ExportedNotebook {
  const content = parse(bytes);
  if (content?.app !== APP_MARK) throw new Refusal(FOREIGN_ZIP);
  if (Number(content.schemaVersion) > SCHEMA_VERSION) {
    throw new Refusal('That export is from a newer version of the app. Update the app to restore it.');
  }
  const isVersion1 = content.schemaVersion === 1;
  const result = exportedNotebook.safeParse(
    isVersion1 ? { ...content, schemaVersion: 2, meetings: [] } : content,
  );
  if (!result.success) {
    const [issue] = result.error.issues;
    throw damaged(issue?.path.join('.') ?? '', issue?.message ?? '');
  }
  checkLinks(result.data);
  return isVersion1 ? { ...result.data, meetings: meetingsFromLinks(result.data) } : result.data;
}
