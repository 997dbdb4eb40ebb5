import { act, fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { isAndroid, sqlite, system } from './device';
import { heading, isCaptureOpen, meet } from './errands';
import {
  field,
  launch,
  openLink,
  openTab,
  pass,
  press,
  pressBack,
  pressShortcut,
  screen,
  tapReminder,
  type,
} from './harness';

const isShown = (name) => screen.queryByRole('button', { name }) !== null;
const androidTest = isAndroid ? test : test.skip;

androidTest('Back closes the place picker, then capture, and stays in the app', async () => {
  await launch();
  await press('Add person');
  await type('Name', 'Ravi');
  await press('Choose place');
  expect(isCaptureOpen()).toBe(false);
  await pressBack();
  expect(screen.queryByLabelText('Find or add a place')).toBeNull();
  expect(field('Name')).toHaveDisplayValue('Ravi');
  await pressBack();
  expect(isShown('Add person')).toBe(true);
  expect(system.hasLeftApp).toBe(false);
});

androidTest('Back asks before it loses an edit, and closes only the question', async () => {
  await launch();
  await meet('Ana');
  await press('Edit');
  await type('Phone', '0123');
  await pressBack();
  expect(isShown('Keep editing')).toBe(true);
  await pressBack();
  expect(field('Phone')).toHaveDisplayValue('0123');
});

test('a screen reader has only the top layer, and Discard leaves nothing over the page', async () => {
  await launch();
  await meet('Ana');
  await press('Edit');
  await type('Phone', '0123');
  await press('Close');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Discard your changes?',
  ]);
  await press('Discard');
  expect(screen.queryByTestId('scrim', { includeHiddenElements: true })).toBeNull();
  expect(isShown('Edit')).toBe(true);
});

test('an error, "Listening…" and a toast are spoken, the toast only once', async () => {
  await launch();
  const spoken = [];
  jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockImplementation((line) => spoken.push(line));
  await press('Add person');
  await press('Save');
  expect(spoken).toEqual([expect.stringMatching(/name/i)]);
  await press('Dictate');
  expect(spoken).toContain('Listening…');
  await type('Name', 'Ravi');
  await press('Save');
  await press(/^Ravi/);
  await press('Edit');
  expect(isShown('Undo')).toBe(true);
  expect(spoken.filter((line) => line.startsWith('Saved Ravi'))).toHaveLength(1);
});

test('a link shows capture over an open sheet, whose edits wait', async () => {
  await launch();
  await openTab('Gatherings');
  await press('Start gathering');
  await type('Gathering name', 'Wedding');
  await openLink('friendshipnotebook://capture?name=Mei');
  expect(screen.queryByLabelText('Gathering name')).toBeNull();
  expect(field('Name')).toHaveDisplayValue('Mei');
  await press('Save');
  expect(field('Gathering name')).toHaveDisplayValue('Wedding');
});

test('the icon shortcut and a reminder show over an open sheet, whose edits wait', async () => {
  await launch();
  await meet('Ana');
  await press('Edit');
  await type('Phone', '0123');
  await pressShortcut();
  expect(screen.queryByLabelText('Phone')).toBeNull();
  await type('Name', 'Mei');
  await press('Save');
  expect(field('Name')).toHaveDisplayValue('Ana');
  expect(field('Phone')).toHaveDisplayValue('0123');

  const [[personId]] = [...sqlite.open][0].connection.exec("SELECT id FROM person WHERE name = 'Mei'")[0]
    .values;
  await tapReminder({ identifier: 'birthday', trigger: null, content: { data: { personId } } });
  expect(heading('Mei')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Phone')).toBeNull();
  await press('Back');
  expect(field('Phone')).toHaveDisplayValue('0123');
});

test('the keyboard leaves a covered field, and returns to it', async () => {
  await launch();
  await press('Add person');
  let focused = null;
  const detail = { focus: () => void (focused = detail), blur: () => void (focused = null) };
  const state = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockImplementation(() => focused);
  detail.focus();
  await press('Choose place');
  await pass(200);
  expect(focused).toBeNull();
  await press('Close');
  expect(focused).toBe(detail);
  state.mockRestore();
});

test('a field in a sheet is never drawn with the text from before a key', async () => {
  await launch();
  await press('Add person');
  await press('Choose place');
  const values = [];
  const { render } = TextInput.prototype;
  const spy = jest.spyOn(TextInput.prototype, 'render').mockImplementation(function () {
    if (this.props['aria-label'] === 'Find or add a place') values.push(this.props.value);
    return render.call(this);
  });
  await act(async () => fireEvent.changeText(field('Find or add a place'), 'G'));
  spy.mockRestore();
  expect(new Set(values)).toEqual(new Set(['G']));
});

test('a second touch on one spot is a bounce, and a press with no place never is', async () => {
  await launch();
  await meet('Ana');
  async function touch(name, timeStamp) {
    fireEvent.press(screen.getByRole('button', { name }), {
      timeStamp,
      nativeEvent: { pageX: 90, pageY: 300 },
    });
    await pass();
  }
  await touch('Add to circle', 1_000);
  await touch('Remove from circle', 1_300);
  await press('Remove from circle');
  await press('Add to circle');
  await touch('Remove from circle', 1_400);
  expect(isShown('Add to circle')).toBe(true);
});
