import { showDays, showOccasion } from '@/domain/occasion';

const TODAY = '2027-06-10';

test.each([
  ['Spring wedding', ['The Old Barn'], '2027-03-06', 'Spring wedding · The Old Barn · 6 March'],
  [null, ['Gym', 'Leeds'], '2026-12-31', 'Gym · Leeds · 31 December 2026'],
  [null, ['Gym'], null, 'Gym'],
  [null, [], TODAY, '10 June'],
])('an occasion names what is known: %s %j %s', (gathering, places, day, shown) => {
  expect(showOccasion({ gathering, places, day }, TODAY)).toBe(shown);
});

test.each([
  ['2027-03-06', '2027-03-06', '6 March'],
  ['2027-03-06', '2027-03-08', '6 to 8 March'],
  ['2026-02-27', '2026-03-01', '27 February to 1 March 2026'],
  ['2026-12-31', '2027-01-01', '31 December 2026 to 1 January'],
  ['2027-06-08', null, 'Since 8 June'],
  [TODAY, null, 'Since today'],
])('the days from %s to %s read "%s"', (firstDay, lastDay, shown) => {
  expect(showDays({ firstDay, lastDay }, TODAY)).toBe(shown);
});
