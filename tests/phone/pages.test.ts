import { camera, DOCUMENTS, filesIn, isAndroid, system } from './device';
import { heading, meet } from './errands';
import { launch, press, pressBack, relaunch, screen } from './harness';

const onAndroid = isAndroid ? test : test.skip;

test('backing out of the photo library changes nothing', async () => {
  camera.nextPhoto = null;
  await launch();
  await meet('Ravi');
  await press('Edit');
  await press('Choose photo');
  await press('Save');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(filesIn(`${DOCUMENTS}/photos`)).toEqual([]);
});

onAndroid('a photo taken before Android shut the app down is offered', async () => {
  camera.killsApp = true;
  await launch();
  await meet('Ravi');
  await press('Edit');
  await press('Take photo');
  await relaunch();
  await press('Use photo');
  expect(filesIn(`${DOCUMENTS}/photos`)).toHaveLength(1);
});

onAndroid('Back leaves a page, and then the app', async () => {
  await launch();
  await press('Settings');
  await pressBack();
  expect(heading('People')).toBeOnTheScreen();
  expect(system.hasLeftApp).toBe(false);
  await pressBack();
  expect(system.hasLeftApp).toBe(true);
});
