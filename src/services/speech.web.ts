import type { Speech } from './speech.types';

const nothing = (): void => undefined;

/** Browsers recognise speech on a server, so the browser build has no dictation. */
export const speech: Speech = {
  findObstacle: () => Promise.resolve('browser'),
  askForMicrophone: () => Promise.resolve(false),
  start: nothing,
  stop: nothing,
  abort: nothing,
  listen: () => nothing,
};
