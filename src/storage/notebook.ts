import type { Draft } from '@/domain/model';
import * as capture from './capture';
import * as circle from './circle';
import type { Database, Sql } from './database';
import * as drafts from './drafts';
import * as filing from './filing';
import * as gatherings from './gatherings';
import * as jottings from './jottings';
import * as notes from './notes';
import * as people from './people';
import * as places from './places';
import * as preferences from './preferences';
import * as search from './search';
import * as whole from './wholeNotebook';

type Operation = (sql: Sql, ...args: never[]) => Promise<unknown>;
type Bound<Operations> = {
  [Name in keyof Operations]: Operations[Name] extends (sql: Sql, ...args: infer Args) => infer Result
    ? (...args: Args) => Result
    : never;
};

const READS = {
  listPeople: people.listPeople,
  getProfile: people.getProfile,
  listPhotoNames: people.listPhotoNames,
  findMetBefore: capture.findMetBefore,
  listSpeechHints: capture.listSpeechHints,
  listDrafts: drafts.listDrafts,
  listGatherings: gatherings.listGatherings,
  getGathering: gatherings.getGathering,
  getActiveGathering: gatherings.getActiveGathering,
  listGuests: gatherings.listGuests,
  listPlaces: places.listPlaces,
  getPlace: places.getPlace,
  getPlaceNamed: places.getPlaceNamed,
  listRegulars: places.listRegulars,
  listCircle: circle.listCircle,
  openNote: notes.openNote,
  findPeople: search.findPeople,
  search: search.search,
  getCard: preferences.getCard,
  getReminderHour: preferences.getReminderHour,
  getTimetable: preferences.getTimetable,
  requireEmpty: whole.requireEmpty,
  exportAll: whole.exportAll,
};

const WRITES = {
  saveCapture: capture.saveCapture,
  undoCapture: capture.undoCapture,
  startGathering: gatherings.startGathering,
  endGathering: gatherings.endGathering,
  renameGathering: gatherings.renameGathering,
  deleteGathering: gatherings.deleteGathering,
  addPlace: places.addPlace,
  findOrAddPlace: places.findOrAddPlace,
  editPlace: places.editPlace,
  deletePlace: places.deletePlace,
  addToGathering: filing.addToGathering,
  removeFromGathering: filing.removeFromGathering,
  addToPlace: filing.addToPlace,
  removeFromPlace: filing.removeFromPlace,
  editPerson: people.editPerson,
  setTags: people.setTags,
  setPhoto: people.setPhoto,
  setContactId: people.setContactId,
  deletePerson: people.deletePerson,
  addJotting: jottings.addJotting,
  editJotting: jottings.editJotting,
  deleteJotting: jottings.deleteJotting,
  setGiftDone: jottings.setGiftDone,
  saveNote: notes.saveNote,
  deleteNote: notes.deleteNote,
  setInCircle: circle.setInCircle,
  logConnect: circle.logConnect,
  deleteConnect: circle.deleteConnect,
  saveCard: preferences.saveCard,
  setReminderHour: preferences.setReminderHour,
  restoreAll: whole.restoreAll,
  eraseAll: whole.eraseAll,
};

/** Writes that no screen watches, so nothing is read again after them. */
const QUIET_WRITES = {
  keepTimetable: preferences.keepTimetable,
};

export type Reads = Bound<typeof READS>;

/** The repository. Each write is one user action and one transaction. */
export type Notebook = Reads &
  Bound<typeof WRITES & typeof QUIET_WRITES> & {
    keepDraft(draft: Draft): Promise<void>;
    scrub(): Promise<void>;
    /** Calls the listener after each committed write, until the returned function is called. */
    subscribe(listener: () => void): () => void;
  };

function bind<Operations extends Record<string, Operation>>(
  operations: Operations,
  run: Database['read'],
): Bound<Operations> {
  const entries = Object.entries(operations).map(([name, operation]) => [
    name,
    (...args: never[]) => run((sql) => operation(sql, ...args)),
  ]);
  return Object.fromEntries(entries) as Bound<Operations>;
}

export function createNotebook(database: Database): Notebook {
  const listeners = new Set<() => void>();
  const writeAndTell: Database['write'] = async (task) => {
    const result = await database.write(task);
    listeners.forEach((listener) => listener());
    return result;
  };
  return {
    ...bind(READS, database.read),
    ...bind(WRITES, writeAndTell),
    ...bind(QUIET_WRITES, database.write),
    keepDraft: drafts.createDraftKeeper(database),
    scrub: database.scrub,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
