import { phone } from '../support/phoneServices';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { redirectSystemPath } from '@/app/+native-intent';
import { recoverPhoto } from '@/services/photoPicker';
import { field, openOnPhone, pass, press, type } from '../support/phoneApp';

const DETAIL = 'Works in R&D, 100% C++ #1 %41';
const LINK = `friendshipnotebook://capture?text=${encodeURIComponent(`Ravi, ${DETAIL}`)}`;

// The test renderer has no system links, so this is the router's own way from a link to a path.
const PATH = `/${extractExpoPathFromURL([], redirectSystemPath({ path: LINK }))}`;

test('the assistant’s link fills the sheet from a cold start, and closing lands on People', async () => {
  await openOnPhone(PATH);
  await pass();
  expect(field('Name')).toHaveDisplayValue('Ravi');
  expect(field('One detail')).toHaveDisplayValue(DETAIL);
  await press('Close');
  expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
});

test('a link that arrives over a half-typed name sets that name aside', async () => {
  await openOnPhone();
  await press('Add person');
  await type('Name', 'Mei');
  act(() => router.navigate(PATH));
  await pass();
  expect(field('One detail')).toHaveDisplayValue(DETAIL);
  await press('Save');
  await press('Add person');
  expect(field('Name')).toHaveDisplayValue('Mei');
});

test('the icon shortcut opens the sheet, from a cold start too', async () => {
  phone.isLaunchedByShortcut = true;
  await openOnPhone();
  await press('Close');
  act(() => phone.useShortcut());
  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('a photo taken before Android shut the app down is offered', async () => {
  const { id } = (await phone.kit.capture('Ravi')).person;
  recoverPhoto.mockResolvedValueOnce({ personId: id, uri: 'file:///taken.jpg' });
  await openOnPhone();
  await press('Use photo');
  expect((await phone.kit.notebook.getProfile(id)).photoUri).toMatch(/\.jpg$/);
});

test('every page and sheet draws on the phone’s own components', async () => {
  const { notebook, capture, startGathering } = phone.kit;
  await startGathering('Wedding', await notebook.addPlace('Barn', 'other'));
  await capture('Mei');
  const { id } = (await capture('Ravi', 'Keeps bees')).person;
  await notebook.saveCard({ name: 'Lee', phone: '', email: '' });
  await notebook.saveNote(id, 'note', 'Long talk');
  await openOnPhone(`/person?id=${id}`);
  const tour = ['Edit', 'Close', 'Log connect', 'Save', /^Long talk/, 'Back', /^Barn/, 'Back', /^Wedding/];
  for (const button of [
    ...tour,
    'Practise names',
    'Search',
    'Back',
    'Back',
    'Back',
    'Back',
    'Settings',
    /^My card/,
  ]) {
    await press(button);
  }
  expect(screen.getByLabelText('QR code of the card for Lee')).toBeOnTheScreen();
  expect((await notebook.getProfile(id)).connects).toMatchObject([{ type: 'visit' }]);
});
