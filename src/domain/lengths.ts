/** In Unicode code points. Apart from the rules in `limits.ts`, so that launch does not evaluate zod. */
export const LIMITS = {
  name: 100,
  detail: 500,
  note: 20_000,
  tag: 40,
  gift: 200,
  stuck: 1_000,
  gathering: 80,
  place: 80,
  phone: 40,
  email: 254,
  search: 200,
  link: 10_000,
} as const;
