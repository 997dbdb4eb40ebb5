import { z } from 'zod';
import { birthdayProblem } from './birthdays';
import { rhythmDays } from './circle';
import { optionalPhone, personName, problemWith, tagLabel } from './limits';
import type { BirthdayFields, CalendarDate } from './model';

/** Edit person as it is typed: numbers are still text. */
const typedFields = z.object({
  name: personName,
  phone: optionalPhone,
  birthdayDay: z.string(),
  birthdayMonth: z.string(),
  birthdayYear: z.string(),
  tags: z.array(tagLabel),
  places: z.array(z.object({ id: z.string(), name: z.string() })),
  inCircle: z.boolean(),
  rhythmDays: z.string(),
});
export type PersonForm = z.infer<typeof typedFields>;

const ZERO_DIGITS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

/** Arabic, Persian, Indic, Thai and full-width keypads type their own digits. */
export function westernDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => {
    const code = digit.charCodeAt(0);
    const zero = ZERO_DIGITS.find((first) => code >= first && code < first + 10);
    return zero === undefined ? digit : String(code - zero);
  });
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

export function personForm(today: CalendarDate): z.ZodType<PersonForm, PersonForm> {
  return typedFields.superRefine((form, context) => {
    const problems = {
      birthdayDay: birthdayProblem(typedBirthday(form), today),
      rhythmDays: form.inCircle ? problemWith(rhythmDays, typedNumber(form.rhythmDays)) : undefined,
    };
    for (const [field, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
