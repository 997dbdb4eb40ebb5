import { showBirthday } from './birthdays';
import type { Person } from './model';

/** What a person has only one of. */
export const MERGE_FIELDS = ['name', 'phone', 'birthday', 'photo'] as const;
export type MergeField = (typeof MERGE_FIELDS)[number];

/** For each field on which the two differ, the id of the one whose value stays. */
export type MergeChoices = Partial<Record<MergeField, string>>;

export function valueOf(person: Person, field: MergeField): string | null {
  if (field === 'birthday') return showBirthday(person);
  return field === 'photo' ? person.photoUri : person[field];
}

export function findConflicts(one: Person, other: Person): MergeField[] {
  return MERGE_FIELDS.filter((field) => {
    const [ours, theirs] = [valueOf(one, field), valueOf(other, field)];
    return ours !== null && theirs !== null && ours !== theirs;
  });
}

const least = <Value extends string | number>(values: (Value | null)[]): Value | null =>
  values.reduce((best, value) => (value !== null && (best === null || value < best) ? value : best), null);

/** The one person that two become, under the id of `kept`. */
export function mergePeople(kept: Person, other: Person, choices: MergeChoices): Person {
  const source = (field: MergeField): Person =>
    valueOf(kept, field) === null || choices[field] === other.id ? other : kept;
  const { birthdayDay, birthdayMonth, birthdayYear } = source('birthday');
  const members = [kept, other].filter(({ inCircle }) => inCircle);
  return {
    ...kept,
    name: source('name').name,
    phone: source('phone').phone,
    photoUri: source('photo').photoUri,
    birthdayDay,
    birthdayMonth,
    birthdayYear,
    inCircle: members.length > 0,
    rhythmDays: least(members.map(({ rhythmDays }) => rhythmDays)) ?? kept.rhythmDays ?? other.rhythmDays,
    addedToCircleAt: least(members.map(({ addedToCircleAt }) => addedToCircleAt)),
    contactId: kept.contactId ?? other.contactId,
    createdAt: kept.createdAt < other.createdAt ? kept.createdAt : other.createdAt,
  };
}
