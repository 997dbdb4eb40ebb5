import { capture, meet, row } from './errands';
import { field, launch, leaveApp, openLink, press, relaunch, returnToApp, screen, type } from './harness';

const LINK = 'friendshipnotebook://capture';

test('the same link works twice, also after its words were saved or changed', async () => {
  await launch({ link: `${LINK}?text=Ravi%20keeps%20bees` });
  await press('Save and add another');
  await openLink(`${LINK}?text=Ravi%20keeps%20bees`);
  expect(field('One detail')).toHaveDisplayValue('Keeps bees');
  await type('Name', 'Mei');
  await openLink(`${LINK}?text=Ravi%20keeps%20bees`);
  expect(field('Name')).toHaveDisplayValue('Ravi');
  expect(screen.getByRole('button', { name: 'Draft: Mei' })).toBeOnTheScreen();
});

test('a plain link leaves the typing, although an older draft waits', async () => {
  await launch({ link: `${LINK}?name=Old` });
  await openLink(`${LINK}?name=Ravi`);
  await type('One detail', 'Keeps be');
  await openLink(LINK);
  expect(field('Name')).toHaveDisplayValue('Ravi');
  expect(field('One detail')).toHaveDisplayValue('Keeps be');
});

test('someone met again is still chosen after the app is killed', async () => {
  await launch();
  await capture('Priya');
  await press('Add person');
  await type('Name', 'Pri');
  await press(/^Met again: Priya/);
  await relaunch({ link: LINK });
  await press('Save');
  expect(screen.getByText('Met Priya again')).toBeOnTheScreen();
});

test('a link reaches a capture that another page has covered, and makes no second one', async () => {
  await launch({ link: `${LINK}?name=Ravi` });
  await openLink('friendshipnotebook://settings');
  await openLink(LINK);
  await press('Save');
  expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
});

test('typing that a phone call interrupts is there on return, and after a kill', async () => {
  await launch({ link: LINK });
  await type('Name', 'Tanaka');
  await type('One detail', 'Keeps be');
  await leaveApp();
  await returnToApp();
  expect(field('One detail')).toHaveDisplayValue('Keeps be');
  await leaveApp();
  await relaunch({ link: LINK });
  expect(field('Name')).toHaveDisplayValue('Tanaka');
  expect(field('One detail')).toHaveDisplayValue('Keeps be');
});

test('a half-written "What stuck" comes back after a kill', async () => {
  await launch();
  await meet('Ana');
  await press('Log connect');
  await type('What stuck', 'Moving to Lee');
  await relaunch();
  await press(row('Ana'));
  await press('Log connect');
  expect(field('What stuck')).toHaveDisplayValue('Moving to Lee');
});
