import { showOccasion } from '@/domain/occasion';

const TODAY = '2027-06-10';

test.each([
  ['Spring wedding', ['The Old Barn'], '2027-03-06', 'Spring wedding · The Old Barn · 6 March'],
  [null, ['Gym', 'Leeds'], '2026-12-31', 'Gym · Leeds · 31 December 2026'],
  [null, ['Gym'], null, 'Gym'],
  [null, [], TODAY, '10 June'],
])('an occasion names what is known: %s %j %s', (gathering, places, day, shown) => {
  expect(showOccasion({ gathering, places, day }, TODAY)).toBe(shown);
});
