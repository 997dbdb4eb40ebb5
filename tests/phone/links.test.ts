import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { sqlite } from './device';
import { capture, heading, meet } from './errands';
import { field, launch, openLink, press, type } from './harness';

const idOf = (name) =>
  [...sqlite.open][0].connection.exec('SELECT id FROM person WHERE name = ?', [name])[0].values[0][0];

test.each([
  ['Kai', () => `person?id=${idOf('Kai')}`],
  ['Circle', () => 'circle'],
  ['Settings', () => 'settings'],
])('a link shows %s over a page whose edit waits', async (title, path) => {
  await launch();
  await capture('Kai');
  await meet('Ana');
  await press('Edit');
  await type('Phone', '0123');
  await openLink(`friendshipnotebook://${path()}`);
  expect(heading(title)).toBeOnTheScreen();
  // From another tab, Back goes to People first.
  for (let step = title === 'Circle' ? 2 : 1; step > 0; step--) await act(async () => router.back());
  expect(field('Name')).toHaveDisplayValue('Ana');
  expect(field('Phone')).toHaveDisplayValue('0123');
});
