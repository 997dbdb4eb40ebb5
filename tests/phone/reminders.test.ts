import { deliverNotifications, isAndroid, links, notificationCentre, sqlite } from './device';
import {
  edit,
  heading,
  isCaptureOpen,
  launchWithOverdueFriend,
  letRemindersSettle,
  logConnect,
  meet,
  row,
} from './errands';
import { choose, launch, openTab, press, relaunch, screen, type } from './harness';

const TOMORROW = 'due-2027-03-11';
const pending = () => [...notificationCentre.pending.keys()];

test('a reminder that the system is late with survives planning, unless the friend is no longer due', async () => {
  await launchWithOverdueFriend('Ana');
  jest.setSystemTime(new Date('2027-03-11T09:05:00'));
  await relaunch();
  await relaunch();
  expect(pending()).toContain(TOMORROW);
  await press(row('Ana'));
  await logConnect('Call');
  await letRemindersSettle();
  expect(pending()).not.toContain(TOMORROW);
});

test('an app left unopened still reminds a year later', async () => {
  await launchWithOverdueFriend('Ana');
  jest.setSystemTime(new Date('2028-03-10T14:20:00'));
  deliverNotifications();
  expect([...notificationCentre.pending.values()][0].content.body).toMatch(/Ana/);
});

test('the switch in Settings stops due reminders, and stays off after a relaunch', async () => {
  await launchWithOverdueFriend('Ana');
  await press('Settings');
  await press(row('Due reminders'), { role: 'switch' });
  await letRemindersSettle();
  expect(pending()).toEqual([]);
  await relaunch({ link: 'friendshipnotebook://settings' });
  expect(screen.getByRole('switch', { name: row('Due reminders') })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: row('Birthday notices') })).toBeChecked();
});

test('reminders come back when switched on again after planning failed partway', async () => {
  await launchWithOverdueFriend('Ana');
  await press('Settings');
  sqlite.failure = (sql) => /SET timetable/.test(sql) && 'disk I/O error';
  for (const isOn of [false, true]) {
    await press(row('Due reminders'), { role: 'switch' });
    await letRemindersSettle();
    expect(pending().includes(TOMORROW)).toBe(isOn);
    sqlite.failure = () => null;
  }
});

async function launchWithBirthday() {
  await launch();
  await meet('Ana');
  await press('Add to circle');
  await edit(async () => {
    await type('Day', '14');
    await press(/^Birthday/);
    await choose('May');
  });
  await letRemindersSettle();
}

test('the other switch stops birthday notices alone', async () => {
  const kinds = () => [...new Set(pending().map((id) => id.split('-')[0]))].sort();
  await launchWithBirthday();
  expect(kinds()).toEqual(['birthday', 'due']);
  await relaunch({ link: 'friendshipnotebook://settings' });
  await press(row('Birthday notices'), { role: 'switch' });
  await letRemindersSettle();
  expect(kinds()).toEqual(['due']);
});

test('a birthday notice that launches the app opens that person, and only once', async () => {
  await launchWithBirthday();
  const reminder = [...notificationCentre.pending.values()].find(
    ({ content }) => content.title === 'Birthday',
  );
  await relaunch({ reminder });
  expect(heading('Ana')).toBeOnTheScreen();
  expect(isCaptureOpen()).toBe(false);
  await relaunch();
  expect(heading('People')).toBeOnTheScreen();
});

test('with notifications off, nothing is pending and Circle leads to the system’s settings', async () => {
  if (isAndroid) notificationCentre.isSwitchedOff = true;
  else notificationCentre.permission.answer = 'denied';
  await launchWithOverdueFriend('Ana');
  expect(pending()).toEqual([]);
  await openTab('Circle');
  expect(screen.getByText(/no reminders will come/)).toBeOnTheScreen();
  await press('Settings');
  await press(row('Notifications'));
  expect(links.opened).toEqual(['settings']);
});
