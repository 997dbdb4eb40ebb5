import { z } from 'zod';
import { birthdayProblem } from './birthdays';
import { rhythmDays } from './circle';
import {
  cardForm,
  detailText,
  gatheringName,
  giftText,
  noteBody,
  optionalPhone,
  personName,
  placeName,
  stuckText,
  tagLabel,
} from './limits';
import { CONNECT_TYPES, PLACE_KINDS } from './model';

export const APP_MARK = 'friendship-notebook';
export const SCHEMA_VERSION = 2;

const id = z.string().regex(/^[\w-]{1,64}$/, 'Not an id.');
const day = z.iso.date();
// Other programs write a space for the T, and an offset without its colon.
const moment = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString());
const orNull = <Rule extends z.ZodType>(rule: Rule): z.ZodDefault<z.ZodNullable<Rule>> =>
  rule.nullable().default(null);

/** The fields of each list in `notebook.json`, which are also its table's columns. Parents come first. */
export const LISTS = {
  persons: z
    .object({
      id,
      name: personName,
      phone: orNull(optionalPhone),
      birthdayMonth: orNull(z.int()),
      birthdayDay: orNull(z.int()),
      birthdayYear: orNull(z.int()),
      photoUri: orNull(z.string().regex(/^[\w-]{1,64}\.jpg$/, 'Not the name of a photo.')),
      inCircle: z.boolean(),
      rhythmDays: orNull(rhythmDays),
      addedToCircleAt: orNull(day),
      lastConnectAt: orNull(day),
      contactId: orNull(z.string()),
      createdAt: moment,
      updatedAt: moment,
    })
    .refine((person) => !birthdayProblem(person), 'The birthday is no real date.')
    .refine(
      (person) => !person.inCircle || (person.rhythmDays !== null && person.addedToCircleAt !== null),
      'A circle member needs rhythmDays and addedToCircleAt.',
    ),
  details: z.object({ id, personId: id, text: detailText, createdAt: moment }),
  notes: z.object({ id, personId: id, body: noteBody, createdAt: moment, updatedAt: moment }),
  tags: z.object({ id, label: tagLabel }),
  personTags: z.object({ personId: id, tagId: id }),
  giftIdeas: z.object({ id, personId: id, text: giftText, done: z.boolean() }),
  connects: z.object({
    id,
    personId: id,
    type: z.enum(CONNECT_TYPES),
    occurredOn: day,
    stuck: stuckText,
    weight: z.number(),
  }),
  places: z.object({ id, name: placeName, kind: z.enum(PLACE_KINDS), createdAt: moment }),
  personPlaces: z.object({
    personId: id,
    placeId: id,
    firstMetAt: moment,
    lastMetAt: moment,
    metCount: z.int().min(1),
  }),
  gatherings: z
    .object({
      id,
      name: gatheringName,
      placeId: orNull(id),
      startedAt: moment,
      endedAt: orNull(moment),
      state: z.enum(['active', 'ended']),
    })
    .refine(
      ({ state, endedAt }) => (state === 'active') === (endedAt === null),
      'state and endedAt disagree.',
    )
    // Release 1 wrote such an end when the clock went back.
    .overwrite((gathering) =>
      gathering.endedAt !== null && gathering.endedAt < gathering.startedAt
        ? { ...gathering, endedAt: gathering.startedAt }
        : gathering,
    ),
  gatheringPersons: z.object({ gatheringId: id, personId: id, linkedAt: moment }),
  meetings: z
    .object({
      personId: id,
      day: orNull(day),
      metAt: moment,
      isTimed: z.boolean(),
      gatheringId: orNull(id),
      placeId: orNull(id),
      undatedDays: z.int().min(0).default(0),
    })
    .refine(
      (meeting) => (meeting.day === null) === meeting.undatedDays > 0,
      'A meeting needs a day or undatedDays.',
    ),
};

export type ListName = keyof typeof LISTS;
export const LIST_NAMES = Object.keys(LISTS) as ListName[];

/** Views of the meetings, there for readers of the export. */
export const DERIVED_LISTS: ListName[] = ['personPlaces', 'gatheringPersons'];

export type Entry = Record<string, unknown>;

/** The list whose ids each linking field holds. */
export const PARENTS: Record<string, ListName> = {
  personId: 'persons',
  tagId: 'tags',
  placeId: 'places',
  gatheringId: 'gatherings',
};

const settings = z.object({
  reminderHour: z.int().min(0).max(23),
  lastReminderRun: orNull(day),
  wantsDue: z.boolean().default(true),
  wantsBirthdays: z.boolean().default(true),
});

/** All of `notebook.json` but the lists. */
export const envelope = z.object({
  app: z.literal(APP_MARK),
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: moment,
  myCard: cardForm,
  settings,
});

export type ExportedNotebook = z.infer<typeof envelope> & {
  [Name in ListName]: z.infer<(typeof LISTS)[Name]>[];
};
