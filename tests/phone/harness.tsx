import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { links, sendLink } from './fakes/linking';
import { lifeCycle } from './fakes/nativeModule';
import { tapNotification } from './fakes/notifications';
import { launchByShortcut, sendShortcut } from './fakes/quickActions';
import { playSpeech } from './fakes/speech';
import { sendAppState, sendBack } from './fakes/system';

export { screen };

/** Every test starts at this time, and its clock moves only when it is told to. */
export const START = new Date('2027-03-10T14:20:00');

beforeEach(() => void jest.useFakeTimers({ now: START }));
afterEach(async () => {
  await quit();
  jest.useRealTimers();
});

const keptLibraries = new Set();

/** Our own modules are evaluated afresh, as in a new process. Libraries that hold no launch state stay loaded, for speed. */
function forgetModules() {
  for (const path of Object.keys(require.cache)) {
    if (keptLibraries.has(path) || !/node_modules[\\/](?!expo-quick-actions)/.test(path)) continue;
    keptLibraries.add(path);
    const library = module.require(path);
    jest.doMock(path, () => library);
  }
  jest.resetModules();
}

/** The system kills the app, which gets no chance to save. */
export async function quit() {
  lifeCycle.kills.forEach((kill) => kill());
  await cleanupAsync();
  // Clearing the timers also turns the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

export const pass = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Does something as the system would, and lets the app answer. */
async function happen(event) {
  await act(async () => void event());
  await pass();
}

/** A cold launch: from the icon, or by a `link`, the icon's `shortcut` or a tapped `reminder`. Kills a running app first. */
export async function launch({ link = null, shortcut = false, reminder = null } = {}) {
  await quit();
  forgetModules();
  links.launchUrl = link;
  if (shortcut) launchByShortcut();
  if (reminder) tapNotification(reminder);
  render(<ExpoRoot context={getMockContext('src/app')} />);
  await screen.findAllByRole('button');
  await pass();
}

export const relaunch = launch;

/** The last match is the one in the top layer. */
const find = async (role, name) => (await screen.findAllByRole(role, { name })).at(-1);

/** Has no place on the screen unless given `pageX` and `pageY`. */
export async function press(name, { role = 'button', ...touch } = {}) {
  const target = await find(role, name);
  await happen(() => fireEvent.press(target, { nativeEvent: touch }));
}

export const choose = (name) => press(name, { role: 'radio' });
export const openTab = (name) => press(name, { role: 'tab' });
export const field = (label) => screen.getAllByLabelText(label).findLast(({ type }) => type === 'TextInput');

export async function focus(label) {
  await screen.findAllByLabelText(label);
  await happen(() => fireEvent(field(label), 'focus'));
}

export async function type(label, text) {
  await focus(label);
  await happen(() => fireEvent.changeText(field(label), text));
}

export const pressBack = () => happen(sendBack);
export const openLink = (url) => happen(() => sendLink(url));
export const pressShortcut = () => happen(sendShortcut);
export const tapReminder = (request) => happen(() => tapNotification(request));
export const hear = (...events) => happen(() => playSpeech(events));
export const leaveApp = () => happen(() => sendAppState('background'));
export const returnToApp = () => happen(() => sendAppState('active'));
