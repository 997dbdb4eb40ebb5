import { z } from 'zod';
import { birthdayProblem } from './birthdays';
import { DEFAULT_RHYTHM_DAYS, rhythmDays } from './circle';
import { optionalPhone, optionalTag, personName, problemWith, tagLabel } from './limits';
import type { BirthdayFields, CalendarDate, Named, Person } from './model';
import { westernDigits } from './text';

/** Edit person as it is typed: numbers are still text. */
const typedFields = z.object({
  name: personName,
  phone: optionalPhone,
  birthdayDay: z.string(),
  birthdayMonth: z.string(),
  birthdayYear: z.string(),
  tags: z.array(tagLabel),
  /** Typed and not yet added; saving adds it. */
  newTag: optionalTag,
  places: z.array(z.object({ id: z.string().nullable(), name: z.string() })),
  inCircle: z.boolean(),
  rhythmDays: z.string(),
});
export type PersonForm = z.infer<typeof typedFields>;

export function toPersonForm(person: Person & { tags: string[]; places: Named[] }): PersonForm {
  const { name, tags, places, inCircle } = person;
  return {
    name,
    tags,
    places,
    inCircle,
    newTag: '',
    phone: person.phone ?? '',
    birthdayDay: String(person.birthdayDay ?? ''),
    birthdayMonth: String(person.birthdayMonth ?? ''),
    birthdayYear: String(person.birthdayYear ?? ''),
    rhythmDays: String(person.rhythmDays ?? DEFAULT_RHYTHM_DAYS),
  };
}

export function typedNumber(text: string): number | null {
  const digits = westernDigits(text).trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function typedBirthday(form: PersonForm): BirthdayFields {
  return {
    birthdayDay: typedNumber(form.birthdayDay),
    birthdayMonth: typedNumber(form.birthdayMonth),
    birthdayYear: typedNumber(form.birthdayYear),
  };
}

export function personForm(
  today: CalendarDate,
  phoneProblem?: (phone: string) => string | undefined,
): z.ZodType<PersonForm, PersonForm> {
  return typedFields.superRefine((form, context) => {
    const birthday = typedBirthday(form);
    const dayProblem = birthdayProblem({ ...birthday, birthdayYear: null });
    const problems = {
      phone: phoneProblem?.(form.phone),
      birthdayDay: dayProblem,
      birthdayYear: dayProblem ? undefined : birthdayProblem(birthday, today),
      rhythmDays: form.inCircle ? problemWith(rhythmDays, typedNumber(form.rhythmDays)) : undefined,
    };
    for (const [field, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
