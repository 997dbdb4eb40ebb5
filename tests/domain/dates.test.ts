/** @jest-environment ./tests/support/ZoneEnvironment.js */
import { birthdayProblem, showBirthday, showNextBirthday } from '@/domain/birthdays';
import { dayOf, shiftDay } from '@/domain/calendar';
import { circleStatus, dueOn, lastReset, rankCircle } from '@/domain/circle';
import { planReminders } from '@/domain/reminders';

const born = (birthdayDay, birthdayMonth, birthdayYear = null) => ({
  birthdayDay,
  birthdayMonth,
  birthdayYear,
});
const member = (name, fields) => ({
  id: name,
  name,
  rhythmDays: 7,
  addedToCircleAt: '2027-01-01',
  lastConnectAt: null,
  ...born(null, null),
  ...fields,
});
const plan = (members, now, choices?, previous?) =>
  planReminders(
    members,
    new Date(now),
    { hour: 9, wantsDue: true, wantsBirthdays: true, ...choices },
    previous,
  );
const birthdayDays = ({ reminders }) =>
  reminders.filter(({ personId }) => personId).map(({ at }) => dayOf(at));

describe.each([
  ['America/Los_Angeles', 480, '2027-03-14'],
  ['Pacific/Auckland', -780, '2027-04-04'],
])('in %s', (zone, januaryOffset, clockChange) => {
  beforeAll(() => setTimeZone(zone));

  test('the zone is in force', () => {
    expect(new Date(2027, 0, 1).getTimezoneOffset()).toBe(januaryOffset);
  });

  test('a weekly rhythm is coming up on day 6 and due on day 7, across the clock change', () => {
    const lastConnectAt = shiftDay(clockChange, -3);
    const statuses = [5, 6, 7].map((day) =>
      circleStatus(member('Ana', { lastConnectAt }), shiftDay(lastConnectAt, day)),
    );
    expect(statuses).toEqual(['recent', 'coming up', 'due']);
  });

  test('reminders keep their hour, one a day, across the clock change', () => {
    const { reminders } = plan([member('Ana')], `${shiftDay(clockChange, -2)}T08:00`);
    expect(new Set(reminders.map(({ at }) => new Date(at).getHours()))).toEqual(new Set([9]));
    expect(new Set(reminders.map(({ at }) => dayOf(at))).size).toBe(60);
  });

  test('a birthday stays on its day, and today is today', () => {
    expect(showBirthday(born(10, 6, 1990))).toBe('10 June 1990');
    expect(showNextBirthday(born(10, 6), dayOf(new Date('2027-06-09T23:59')))).toBe('Birthday 10 June');
    expect(showNextBirthday(born(10, 6), dayOf(new Date('2027-06-10T00:01')))).toBe('Birthday today');
  });

  test('29 February is noticed on the 21st and 28th in 2027, and the 22nd and 29th in 2028', () => {
    const leapling = [member('Ana', born(29, 2))];
    expect(birthdayDays(plan(leapling, '2027-01-06T12:00'))).toEqual(['2027-02-21', '2027-02-28']);
    expect(birthdayDays(plan(leapling, '2027-02-28T12:00'))).toEqual(['2028-02-22', '2028-02-29']);
  });
});

test.each([
  ['call 12', '12'],
  ['visit 03, video 05, other 09', '05'],
  ['other 01, other 02, message 03', null],
  ['message 01, message 09', null],
  ['message 08, message 01', '08'],
  ['message 04, message 04', '04'],
  ['message 01, message 02, message 20', '02'],
])('the history "%s" resets the rhythm on day %s', (history, day) => {
  const connects = history
    .split(', ')
    .map((entry) => ({ type: entry.slice(0, -3), occurredOn: `2027-01-${entry.slice(-2)}` }));
  expect(lastReset(connects)).toBe(day && `2027-01-${day}`);
});

test('a 14-day rhythm with a call on day 12 is next due on day 26', () => {
  expect(dueOn(member('Ana', { rhythmDays: 14, lastConnectAt: '2027-01-12' }))).toBe('2027-01-26');
});

test('the circle lists due, then coming up, then recent', () => {
  const members = [
    member('Recent', { lastConnectAt: '2027-11-30' }),
    member('Coming', { rhythmDays: 365 }),
    member('Due', { lastConnectAt: '2027-11-01' }),
  ];
  expect(rankCircle(members, '2027-12-01').map(({ name }) => name)).toEqual(['Due', 'Coming', 'Recent']);
});

test.each([
  [born(31, 4), 'April has days 1 to 30.'],
  [born(29, 2, 2023), 'February 2023 has days 1 to 28.'],
  [born(14, null), 'A birthday needs both a day and a month.'],
  [born(14, 5, 90), 'Enter a four-digit year from 1900, or leave it empty.'],
  [born(14, 5, 2027), 'That birthday is in the future.'],
  [born(29, 2), undefined],
])('the birthday %j: %s', (fields, problem) => {
  expect(birthdayProblem(fields, '2027-01-06')).toBe(problem);
});

describe('the reminder plan', () => {
  test('starts on the day someone is due, and names only those due', () => {
    const { reminders } = plan([member('Ana'), member('Kai', { rhythmDays: 8 })], '2027-01-06T12:00');
    expect(reminders.slice(0, 2)).toMatchObject([
      { id: 'due-2027-01-08', body: 'A few friends you might reach out to: Ana.' },
      { id: 'due-2027-01-09', body: 'A few friends you might reach out to: Ana, Kai.' },
    ]);
    expect(plan([], '2027-01-06T12:00').reminders).toEqual([]);
  });

  test('names three a day, and everyone in turn', () => {
    const { reminders } = plan(
      [...'ABCDEFG'].map((name) => member(name)),
      '2027-02-01T08:00',
    );
    const named = reminders.slice(0, 3).map(({ body }) => body.split(': ')[1].match(/\w/g));
    expect(named.map((names) => names.length)).toEqual([3, 3, 3]);
    expect(new Set(named.flat()).size).toBe(7);
  });

  test('keeps to 60, with the nearest birthdays and due reminders for over a year', () => {
    const members = Array.from({ length: 48 }, (_, index) =>
      member(`M${index}`, born(10 + (index % 4), 1 + (index >> 2))),
    );
    const planned = plan(members, '2027-01-08T08:00');
    expect(planned.reminders).toHaveLength(60);
    expect(birthdayDays(planned)).toHaveLength(45);
    expect(dayOf(planned.reminders.at(-1).at)).toBe('2028-02-02');
    expect(birthdayDays(planned).slice(0, 4)).toEqual([
      '2027-01-10',
      '2027-01-11',
      '2027-01-12',
      '2027-01-13',
    ]);
  });

  test.each([
    [{ wantsDue: false }, ['Birthday']],
    [{ wantsBirthdays: false }, ['Your circle']],
    [{ wantsDue: false, wantsBirthdays: false }, []],
  ])('with %j holds only %j', (choices, titles) => {
    const { reminders } = plan([member('Ana', born(3, 2))], '2027-02-01T08:00', choices);
    expect([...new Set(reminders.map(({ title }) => title))]).toEqual(titles);
  });

  test('leaves today’s under way after its hour, while it is still wanted', () => {
    const members = [member('Ana', born(1, 2))];
    const { timetable } = plan(members, '2027-02-01T08:00');
    const underWay = (choices?) => plan(members, '2027-02-01T09:05', choices, timetable).underWay;
    expect(underWay()).toEqual(['due-2027-02-01', 'birthday-Ana-2027-02-01']);
    expect(underWay({ wantsDue: false })).toEqual(['birthday-Ana-2027-02-01']);
  });

  test('does not send today’s again when the hour moves later', () => {
    const members = [member('Ana')];
    let { timetable } = plan(members, '2027-02-01T08:00');
    for (const hour of [18, 19]) {
      const later = plan(members, '2027-02-01T12:00', { hour }, timetable);
      expect(later.reminders[0].id).toBe('due-2027-02-02');
      timetable = later.timetable;
    }
  });
});
