import { END, error, final, interim, NEWS, REFUSALS, SPEECH_SCRIPTS } from '../support/speechScripts';
import { appIcon, isAndroid, lockScreen, motor, recogniser } from './device';
import { capture, heading, isCaptureOpen, row, startGathering } from './errands';
import {
  field,
  focus,
  hear,
  launch,
  openLink,
  openTab,
  pass,
  press,
  pressShortcut,
  relaunch,
  screen,
  type,
} from './harness';

test('a cold launch shows People, and a typed person is there after a relaunch', async () => {
  await launch();
  expect(heading('People')).toBeOnTheScreen();
  expect(isCaptureOpen()).toBe(false);
  await capture('Ravi', 'Keeps bees');
  expect(motor.felt).toEqual(['success']);
  await relaunch();
  expect(screen.getByRole('button', { name: /^Ravi/ })).toHaveTextContent(/Keeps bees/);
});

describe('dictation', () => {
  async function dictate(label) {
    await launch({ link: 'friendshipnotebook://capture' });
    await focus(label);
    await press('Dictate');
  }

  test('a spoken person is there after a relaunch, and the music comes back', async () => {
    await dictate('Name');
    expect(recogniser.starts).toMatchObject([{ requiresOnDeviceRecognition: true, lang: 'en-US' }]);
    expect(recogniser.isMusicPlaying).toBe(isAndroid);
    await hear(interim('Ravi'), final('Ravi, keeps bees'));
    await press('Dictate');
    expect(recogniser.isMusicPlaying).toBe(true);
    await press('Save');
    await relaunch();
    expect(screen.getByRole('button', { name: /^Ravi/ })).toHaveTextContent(/keeps bees/i);
  });

  test('closing the sheet while it listens gives the music back too', async () => {
    await dictate('Name');
    await press('Close');
    await pass(500);
    expect(recogniser.isMusicPlaying).toBe(true);
  });

  test.each(SPEECH_SCRIPTS)('$title', async ({ heard, onStop, detail, news }) => {
    if (onStop) recogniser.onStop = onStop;
    await dictate('One detail');
    await hear(...heard);
    if (onStop) await press('Dictate');
    await pass(2_500);
    await pass(1_500);
    expect(field('One detail')).toHaveDisplayValue(detail);
    expect(screen.getByRole('button', { name: 'Dictate' })).not.toBeSelected();
    expect(screen.queryByText(NEWS)?.props.children).toBe(news);
    expect(recogniser.isMusicPlaying).toBe(true);
  });

  test.each(REFUSALS)('%s hides the mic', async (code) => {
    await dictate('One detail');
    await hear(error(code), END);
    expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull();
  });
});

describe('ways in', () => {
  const DETAIL = 'She works in R&D, 100% C++ #1 %41';
  const SPOKEN_LINK = `friendshipnotebook://capture?text=${encodeURIComponent(`I met Ravi. ${DETAIL}`)}`;

  test('the assistant’s link fills the sheet from a cold start, and closing lands on People', async () => {
    await launch({ link: SPOKEN_LINK });
    expect(field('Name')).toHaveDisplayValue('Ravi');
    expect(field('One detail')).toHaveDisplayValue(DETAIL);
    await press('Close');
    expect(heading('People')).toBeOnTheScreen();
  });

  test('a link that arrives over a half-typed name sets that name aside', async () => {
    await launch();
    await press('Add person');
    await type('Name', 'Mei');
    await openLink(SPOKEN_LINK);
    expect(field('One detail')).toHaveDisplayValue(DETAIL);
    await press('Save');
    await press('Add person');
    expect(field('Name')).toHaveDisplayValue('Mei');
  });

  test('the icon shortcut opens the sheet, cold and warm, and the next launch does not', async () => {
    await launch({ shortcut: true });
    expect(isCaptureOpen()).toBe(true);
    expect(appIcon.shortcuts).toMatchObject(isAndroid ? [{ title: 'Add person' }] : []);
    await press('Close');
    await pressShortcut();
    expect(isCaptureOpen()).toBe(true);
    await relaunch();
    expect(isCaptureOpen()).toBe(false);
  });

  test('the lock-screen widget or the tile opens the sheet, cold and warm', async () => {
    await launch();
    const link = isAndroid
      ? 'friendshipnotebook://capture'
      : lockScreen.widgets.AddPerson.timeline[0].props.url;
    await relaunch({ link });
    expect(isCaptureOpen()).toBe(true);
    await press('Close');
    expect(isCaptureOpen()).toBe(false);
    await openLink(link);
    expect(isCaptureOpen()).toBe(true);
  });

  test('an App Action’s name and description fill both fields', async () => {
    await launch({ link: 'friendshipnotebook://capture?text=Ravi%20Patel&detail=Keeps%20bees' });
    expect(field('Name')).toHaveDisplayValue('Ravi Patel');
    expect(field('One detail')).toHaveDisplayValue('Keeps bees');
  });

  test('a search finds someone by their detail, and offers to add a name that it lacks', async () => {
    await launch();
    await capture('Ravi', 'A beekeeper');
    await type('Search everything', 'beekeeper');
    await pass(500);
    expect(screen.getByRole('button', { name: row('Ravi') })).toBeOnTheScreen();
    await type('Search everything', 'Noor');
    await pass(500);
    expect(screen.queryByRole('button', { name: row('Ravi') })).toBeNull();
    await press('Add Noor');
    expect(field('Name')).toHaveDisplayValue('Noor');
  });

  test('"New person" on a place’s or an ended gathering’s page files them there', async () => {
    await launch();
    await capture('Ana');
    await startGathering('Wedding');
    await press(row('Wedding'));
    await press('End gathering');
    await press('Back');
    await openTab('Places');
    await press('Add place');
    await type('Place name', 'Gym');
    await press('Save');
    for (const [tab, venue, name] of [
      ['Places', 'Gym', 'Kai'],
      ['Gatherings', 'Wedding', 'Mei'],
    ]) {
      await openTab(tab);
      await press(row(venue));
      await press('New person');
      await type('Name', name);
      await press('Save');
      expect(heading(venue)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /^(Ana|Kai|Mei)/ })).toHaveTextContent(new RegExp(name));
      await press('Back');
    }
  });
});
