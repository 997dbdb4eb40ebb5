import { choose, launch, openTab, pass, press, screen, START, type } from './harness';

const DAY_MS = 24 * 60 * 60_000;

export const row = (name) => new RegExp(`^${name}`);
export const heading = (name) => screen.getByRole('heading', { name });
export const isCaptureOpen = () => screen.queryByRole('button', { name: 'Save and add another' }) !== null;
export const daysFromStart = (days) => new Date(START.getTime() + days * DAY_MS);

export async function capture(name, detail = '', place?) {
  await press('Add person');
  await type('Name', name);
  if (detail) await type('One detail', detail);
  if (place) {
    await press('Choose place');
    await press(place);
  }
  await press('Save');
}

/** From People: captures someone and opens their page. */
export async function meet(name, detail?) {
  await capture(name, detail);
  await press(row(name));
}

export async function startGathering(name) {
  await openTab('Gatherings');
  await press('Start gathering');
  await type('Gathering name', name);
  await press('Start');
}

export async function edit(change) {
  await press('Edit');
  await change();
  await press('Save');
}

export async function logConnect(kind) {
  await press('Log connect');
  await choose(kind);
  await press('Save');
}

/** Long enough for the reminders to be planned after a write. */
export const letRemindersSettle = () => pass(1_000);

/** Launches with a circle member on a weekly rhythm, last visited eight days ago. */
export async function launchWithOverdueFriend(name) {
  jest.setSystemTime(daysFromStart(-8));
  await launch();
  await meet(name);
  await press('Add to circle');
  await edit(() => choose('Weekly'));
  await logConnect('Visit');
  await letRemindersSettle();
  jest.setSystemTime(START);
  await launch();
}
