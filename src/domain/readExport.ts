import type { z } from 'zod';
import {
  APP_MARK,
  DERIVED_LISTS,
  envelope,
  LIST_NAMES,
  LISTS,
  PARENTS,
  SCHEMA_VERSION,
  type Entry,
  type ExportedNotebook,
  type ListName,
} from './exportFormat';
import { Refusal } from './refusal';
import { uniqueKey } from './text';
import { meetingsFromLinks } from './version1Links';
import { FOREIGN_ZIP, JSON_FILE } from './zipLayout';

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

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  object: 'a group of fields',
  date: 'a day such as 2027-06-10',
  datetime: 'a time such as 2027-06-10T18:30:00Z',
};

/** For the rules that have no message of their own. */
function inPlainWords(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'It is missing.';
  if (issue.code === 'invalid_value') return `It should be ${issue.values.join(' or ')}.`;
  if (issue.code === 'too_small') return `It should be at least ${issue.minimum}.`;
  if (issue.code === 'too_big') return `It should be at most ${issue.maximum}.`;
  const kind = KINDS[String(issue.expected ?? issue.format)];
  return kind ? `It should be ${kind}.` : 'That value isn’t allowed there.';
}

function check<Output>(rule: z.ZodType<Output>, value: unknown, ...where: (string | number)[]): Output {
  const quick = rule.safeParse(value);
  if (quick.success) return quick.data;
  const issue = rule.safeParse(value, { error: inPlainWords }).error?.issues[0];
  throw damaged([...where, ...(issue?.path ?? [])].join('.'), issue?.message ?? '');
}

const looseName = (field: string): string => field.toLowerCase().replace(/[^a-z]/g, '');

/** An unknown field is ignored and an absent one may be empty, so "Phone" would lose a number without a word. */
function checkSpelling({ shape }: z.ZodObject, entry: unknown, ...where: (string | number)[]): void {
  for (const given of Object.keys(entry ?? {})) {
    if (given in shape) continue;
    const meant = Object.keys(shape).find((field) => looseName(field) === looseName(given));
    if (meant) throw damaged([...where, given].join('.'), `It should be spelt ${meant}.`);
  }
}

/** Entry by entry, so that a million bad ones cost no more than the first. */
function checkList(list: ListName, entries: unknown): unknown[] {
  if (!Array.isArray(entries))
    throw new Refusal(`That export is incomplete: ${JSON_FILE} has no list of ${list}.`);
  return entries.map((entry, index) => {
    checkSpelling(LISTS[list], entry, list, index);
    return check<unknown>(LISTS[list], entry, list, index);
  });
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
  // Each version has lists that are worked out from the others, and so are not read.
  const unread = Object.fromEntries((isVersion1 ? ['meetings'] : DERIVED_LISTS).map((list) => [list, []]));
  const given: Entry = { ...content, ...unread, ...(isVersion1 && { schemaVersion: 2 }) };
  checkSpelling(envelope.shape.settings, given.settings, 'settings');
  const notebook = {
    ...check(envelope, given),
    ...Object.fromEntries(LIST_NAMES.map((list) => [list, checkList(list, given[list])])),
  } as ExportedNotebook;
  checkLinks(notebook);
  return isVersion1 ? { ...notebook, meetings: meetingsFromLinks(notebook) } : notebook;
}
