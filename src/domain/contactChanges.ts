import { birthdayProblem, showBirthday } from './birthdays';
import { shareNumber, type ContactBirthday, type DeviceContact, type Written } from './contacts';
import { optionalPhone, problemWith } from './limits';
import type { BirthdayFields, CalendarDate, Person } from './model';
import { phoneProblem, readNumbers } from './phones';

/** What the address book gives only for one contact at a time. */
export interface ContactParticulars {
  givenName: string | null;
  birthday: ContactBirthday | null;
}
export type HeldContact = DeviceContact & ContactParticulars;

/** With a null `from` it is an addition, and otherwise a correction. */
export type ContactChange =
  | { field: 'name'; from: string; to: string }
  | { field: 'number'; from: string | null; to: string }
  | { field: 'birthday'; from: ContactBirthday | null; to: ContactBirthday };

/** What a contact has and the person lacks. */
export interface ContactOffer {
  phone: string | null;
  birthday: BirthdayFields | null;
}

type Shared = Pick<Person, 'name' | 'phone'> & BirthdayFields;

const toFields = ({ month, day, year }: ContactBirthday): BirthdayFields => ({
  birthdayMonth: month,
  birthdayDay: day,
  birthdayYear: year ?? null,
});

function birthdayOf({
  birthdayMonth: month,
  birthdayDay: day,
  birthdayYear: year,
}: Shared): ContactBirthday | null {
  return month === null || day === null ? null : { month, day, ...(year !== null && { year }) };
}

const isSameBirthday = (one: ContactBirthday, other: ContactBirthday | undefined): boolean =>
  one.month === other?.month && one.day === other.day && one.year === other.year;

export const numbersOf = (field: string | null, region: string | null): string[] =>
  readNumbers(field ?? '', region).map(({ shown }) => shown);

/** Adds what the contact lacks, and corrects only what the app wrote there and no one has changed since. */
export function planChanges(
  person: Shared,
  held: HeldContact,
  written: Written,
  region: string | null,
): ContactChange[] {
  const changes: ContactChange[] = [];
  // The app writes a whole name as the given name. One that was split into parts since is the user's.
  if (held.name === written.name && held.givenName === written.name && held.name !== person.name) {
    changes.push({ field: 'name', from: held.name, to: person.name });
  }

  const wanted = numbersOf(person.phone, region);
  const outdated = held.phones.filter(
    (phone) => shareNumber([phone], written.phones, region) && !shareNumber([phone], wanted, region),
  );
  for (const to of wanted.filter((number) => !shareNumber([number], held.phones, region))) {
    changes.push({ field: 'number', from: outdated.shift() ?? null, to });
  }

  const [from, to] = [held.birthday, birthdayOf(person)];
  if (to && (!from || (isSameBirthday(from, written.birthday) && !isSameBirthday(from, to)))) {
    changes.push({ field: 'birthday', from, to });
  }
  return changes;
}

export function withChange(written: Written, change: ContactChange, region: string | null): Written {
  if (change.field !== 'number') return { ...written, [change.field]: change.to };
  const others = written.phones.filter((phone) => !shareNumber([phone], [change.from ?? ''], region));
  return { ...written, phones: [...others, change.to] };
}

/** "corrected the name and number, and added the birthday". */
function describeChanges(changes: ContactChange[]): string {
  const clause = (verb: string, some: ContactChange[]): string[] => {
    const isPlural = some.filter(({ field }) => field === 'number').length > 1;
    const fields = [
      ...new Set(some.map(({ field }) => (field === 'number' && isPlural ? 'numbers' : field))),
    ];
    return some.length === 0 ? [] : [`${verb} the ${fields.join(', ').replace(/, (\w+)$/, ' and $1')}`];
  };
  return [
    ...clause(
      'corrected',
      changes.filter(({ from }) => from !== null),
    ),
    ...clause(
      'added',
      changes.filter(({ from }) => from === null),
    ),
  ].join(', and ');
}

/** What saving did, and what it left. `held` is the contact as it was, or null for a new one. */
export function describeSave(
  person: Shared,
  held: HeldContact | null,
  changes: ContactChange[],
  region: string | null,
): string {
  const isChanged = (field: ContactChange['field']): boolean =>
    changes.some((change) => change.field === field);
  const lines: string[] = [];
  if (!held) lines.push(`Added ${person.name} to your contacts`);
  else if (changes.length > 0)
    lines.push(`Updated ${person.name} in your contacts: ${describeChanges(changes)}`);
  else lines.push(`${person.name} is already in your contacts, and nothing was changed`);

  if (held?.name && held.name !== person.name && !isChanged('name'))
    lines.push(`The contact keeps its name, ${held.name}`);
  const [theirs, ours] = [held?.birthday, birthdayOf(person)];
  if (theirs && ours && !isChanged('birthday') && !isSameBirthday(theirs, { ...theirs, ...ours })) {
    lines.push(`The contact keeps its birthday, ${showBirthday(toFields(theirs))}`);
  }
  if (phoneProblem(person.phone ?? '', region))
    lines.push('The phone was left out, as no number can be read in it');
  return lines.join('. ');
}

export function findOffer(
  person: Shared,
  held: HeldContact,
  region: string | null,
  today: CalendarDate,
): ContactOffer | null {
  const numbers = person.phone === null ? numbersOf(held.phones.join('; '), region) : [];
  const phone = numbers.reduce<string | null>((field, number) => {
    const longer = field === null ? number : `${field}, ${number}`;
    return problemWith(optionalPhone, longer) ? field : longer;
  }, null);
  const whole = person.birthdayMonth === null && held.birthday ? toFields(held.birthday) : null;
  // Address books fill an unknown year with one such as 1604.
  const birthday =
    whole && [whole, { ...whole, birthdayYear: null }].find((fields) => !birthdayProblem(fields, today));
  return phone || birthday ? { phone, birthday: birthday ?? null } : null;
}

/** "the number 555 0132 and the birthday 14 May". */
export function describeOffer({ phone, birthday }: ContactOffer): string {
  const numbers = phone && `the ${phone.includes(',') ? 'numbers' : 'number'} ${phone}`;
  return [numbers, birthday && `the birthday ${showBirthday(birthday)}`].filter(Boolean).join(' and ');
}
