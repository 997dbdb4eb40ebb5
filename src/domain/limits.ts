import { z } from 'zod';
import { LIMITS } from './lengths';
import { Refusal } from './refusal';
import { countCodePoints, figure, hasVisibleText, tidyBody, tidyLine } from './text';

export type TextRule = z.ZodType<string, string>;

function limited(subject: string, limit: number, tidy: (text: string) => string = tidyLine): z.ZodString {
  return z
    .string()
    .overwrite(tidy)
    .refine((text) => countCodePoints(text) <= limit, {
      error: ({ input }) =>
        `${subject} can have up to ${figure(limit)} characters. This has ${figure(countCodePoints(String(input)))}.`,
    });
}

export const personName = limited('A name', LIMITS.name).refine(hasVisibleText, 'Enter a name.');
const optionalDetail = limited('A detail', LIMITS.detail);
export const detailText = optionalDetail.refine(hasVisibleText, 'Enter a detail.');
export const noteBody = limited('A note', LIMITS.note, tidyBody);
export const optionalTag = limited('A tag', LIMITS.tag);
export const tagLabel = optionalTag.refine(hasVisibleText, 'Enter something you share.');
export const giftText = limited('A gift idea', LIMITS.gift).refine(hasVisibleText, 'Enter a gift idea.');
export const stuckText = limited('What stuck', LIMITS.stuck, (text) => tidyBody(text).trim());
export const gatheringName = limited('A gathering name', LIMITS.gathering).refine(
  hasVisibleText,
  'Enter a name for the gathering.',
);
export const placeName = limited('A place name', LIMITS.place).refine(
  hasVisibleText,
  'Enter a name for the place.',
);
export const searchText = limited('A search', LIMITS.search);
export const optionalPhone = limited('A phone number', LIMITS.phone).refine(
  (text) => text === '' || /\p{Nd}/u.test(text),
  'A phone number needs digits.',
);
export const EMAIL_PROBLEM = 'Enter an address like name@example.com.';
const optionalEmail = limited('An email address', LIMITS.email).refine(
  (text) => text === '' || z.regexes.unicodeEmail.test(text),
  EMAIL_PROBLEM,
);

export const captureForm = z.object({ name: personName, detail: optionalDetail });
export const cardForm = z.object({
  name: limited('A name', LIMITS.name),
  phone: optionalPhone,
  email: optionalEmail,
});

/** The message for the first rule that the value breaks. */
export function problemWith(rule: z.ZodType, value: unknown): string | undefined {
  return rule.safeParse(value).error?.issues[0]?.message;
}

/** The tidied value. Throws the message that the form would have shown. */
export function accept<Output>(rule: z.ZodType<Output>, value: unknown): Output {
  const result = rule.safeParse(value);
  if (!result.success) throw new Refusal(result.error.issues[0]?.message);
  return result.data;
}
