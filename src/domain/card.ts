import type { z } from 'zod';
import { cardForm, EMAIL_PROBLEM } from './limits';
import type { MyCard } from './model';
import { phoneProblem } from './phones';

const EMAIL = /^[^\s@",;:<>().]+(?:\.[^\s@",;:<>().]+)*@(?:[\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

export const BLANK_CARD: MyCard = { name: '', phone: '', email: '' };

export type CardRules = z.ZodObject<Record<keyof MyCard, z.ZodString>>;

/** What may go into the code. Stricter than `cardForm`, which has to open whatever was once stored. */
export function cardRules(region: string | null): CardRules {
  return cardForm.extend({
    phone: cardForm.shape.phone.superRefine((text, context) => {
      const message = phoneProblem(text, region);
      if (message) context.addIssue({ code: 'custom', message });
    }),
    email: cardForm.shape.email.refine((text) => text === '' || EMAIL.test(text), EMAIL_PROBLEM),
  });
}

/** The typed card, with each invalid field taken from `otherwise`. */
export function validFields(
  rules: CardRules,
  typed: Partial<Record<keyof MyCard, string | undefined>>,
  otherwise: MyCard,
): MyCard {
  const valid = (field: keyof MyCard): string =>
    rules.shape[field].safeParse(typed[field]).data ?? otherwise[field];
  return { name: valid('name'), phone: valid('phone'), email: valid('email') };
}
