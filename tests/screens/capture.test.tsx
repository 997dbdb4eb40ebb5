import '../support/phoneServices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { feel } from '@/services/haptics';
import { controls } from '@/services/speech.standin';
import { field, openOnPhone, pass, press, type } from '../support/phoneApp';
import { END, error, NEWS, REFUSALS, SPEECH_SCRIPTS } from '../support/speechScripts';

async function dictateDetail() {
  await openOnPhone('/capture');
  fireEvent(field('One detail'), 'focus');
  await press('Dictate');
}

test('a person is captured on the phone’s own components, with a haptic', async () => {
  await openOnPhone();
  await press('Add person');
  await type('Name', 'Ravi');
  expect(field('Name').props).toMatchObject({ autoFocus: true, autoCorrect: false });
  await type('One detail', 'Keeps bees');
  await press('Save');
  expect(await screen.findByText('Keeps bees')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(feel).toHaveBeenCalledWith('success');
});

test.each(SPEECH_SCRIPTS)('dictation: $title', async ({ heard, onStop, detail, news }) => {
  controls.answers.stop = onStop;
  await dictateDetail();
  act(() => controls.play(heard));
  if (onStop) await press('Dictate');
  await pass(2_500);
  expect(field('One detail')).toHaveDisplayValue(detail);
  expect(screen.getByRole('button', { name: 'Dictate' })).not.toBeSelected();
  expect(screen.queryByText(NEWS)?.props.children).toBe(news);
});

test.each(REFUSALS)('dictation: %s hides the mic', async (code) => {
  await dictateDetail();
  act(() => controls.play([error(code), END]));
  await pass();
  expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull();
});
