import * as capture from './capture';
import * as captureDrafts from './captureDrafts';
import * as circle from './circle';
import * as contactLink from './contactLink';
import type { Database, Sql } from './database';
import { createDraftKeeper, getDraft, type KeepDraft } from './drafts';
import * as entries from './entries';
import { namesIn } from './footprint';
import * as friends from './friends';
import * as gatherings from './gatherings';
import * as jottings from './jottings';
import * as meetings from './meetings';
import * as merge from './merge';
import * as metBefore from './metBefore';
import * as notes from './notes';
import * as people from './people';
import * as peopleList from './peopleList';
import * as places from './places';
import * as preferences from './preferences';
import * as profile from './profile';
import * as search from './search';
import * as tags from './tags';
import * as whole from './wholeNotebook';

type Operation = (sql: Sql, ...args: never[]) => Promise<unknown>;
type Bound<Operations> = {
  [Name in keyof Operations]: Operations[Name] extends (sql: Sql, ...args: infer Args) => infer Result
    ? (...args: Args) => Result
    : never;
};

const READS = {
  listPeople: peopleList.listPeople,
  getPerson: people.getPerson,
  getProfile: profile.getProfile,
  getEditable: profile.getEditable,
  listEntries: entries.listEntries,
  listTags: tags.listTags,
  listKnownTags: tags.listKnownTags,
  listPhotoNames: people.listPhotoNames,
  getContactLink: contactLink.getContactLink,
  findMetBefore: metBefore.findMetBefore,
  canUndoCapture: capture.canUndoCapture,
  listDrafts: captureDrafts.listDrafts,
  getDraft,
  getPreset: captureDrafts.getPreset,
  getKnownPerson: captureDrafts.getKnownPerson,
  getVocabulary: captureDrafts.getVocabulary,
  describeCandidates: meetings.describeCandidates,
  canRestoreMeetings: meetings.canRestoreMeetings,
  listGuestDays: gatherings.listGuestDays,
  listEarlyArrivals: gatherings.listEarlyArrivals,
  canReopenGathering: gatherings.canReopenGathering,
  listGatherings: gatherings.listGatherings,
  getGathering: gatherings.getGathering,
  getActiveGathering: gatherings.getActiveGathering,
  listGuests: gatherings.listGuests,
  listPlaces: places.listPlaces,
  listLikelyPlaces: places.listLikelyPlaces,
  getPlace: places.getPlace,
  getPlaceNamed: places.getPlaceNamed,
  listRegulars: places.listRegulars,
  listCircle: friends.listCircle,
  openNote: notes.openNote,
  findPeople: search.findPeople,
  search: search.search,
  getCard: preferences.getCard,
  getReminderSettings: preferences.getReminderSettings,
  getTimetable: preferences.getTimetable,
  getLastExport: preferences.getLastExport,
  isExportDue: preferences.isExportDue,
  isEmpty: whole.isEmpty,
  isSound: whole.isSound,
  exportAll: whole.exportAll,
};

const WRITES = {
  saveCapture: capture.saveCapture,
  undoCapture: capture.undoCapture,
  startGathering: gatherings.startGathering,
  endGathering: gatherings.endGathering,
  reopenGathering: gatherings.reopenGathering,
  editGathering: gatherings.editGathering,
  deleteGathering: gatherings.deleteGathering,
  addPlace: places.addPlace,
  editPlace: places.editPlace,
  deletePlace: places.deletePlace,
  meetAt: meetings.meetAt,
  takeOut: meetings.takeOut,
  restoreMeetings: meetings.restoreMeetings,
  mergeInto: merge.mergeInto,
  editPerson: people.editPerson,
  setTags: tags.setTags,
  saveTag: tags.saveTag,
  deleteTag: tags.deleteTag,
  restoreTag: tags.restoreTag,
  setPhoto: people.setPhoto,
  linkContact: contactLink.linkContact,
  takeFromContact: contactLink.takeFromContact,
  deletePerson: people.deletePerson,
  addJotting: jottings.addJotting,
  editJotting: jottings.editJotting,
  deleteJotting: jottings.deleteJotting,
  restoreJotting: jottings.restoreJotting,
  setGiftDone: jottings.setGiftDone,
  saveNote: notes.saveNote,
  deleteNote: notes.deleteNote,
  setInCircle: circle.setInCircle,
  logConnect: circle.logConnect,
  editConnect: circle.editConnect,
  deleteConnect: circle.deleteConnect,
  restoreConnect: circle.restoreConnect,
  saveCard: preferences.saveCard,
  setReminderSettings: preferences.setReminderSettings,
  keepTimetable: preferences.keepTimetable,
  noteExport: preferences.noteExport,
  putOffExport: preferences.putOffExport,
  restoreAll: whole.restoreAll,
  eraseAll: whole.eraseAll,
};

export type Reads = Bound<typeof READS>;

/** Whether a write can have changed what that read has been answering. */
export type MayHaveChanged = (read: keyof Reads) => boolean;

/** The repository. Each write is one user action and one transaction. */
export type Notebook = Reads &
  Bound<typeof WRITES> & {
    keepDraft: KeepDraft;
    scrub(): Promise<void>;
    emptyLog(): Promise<void>;
    /** Calls the listener after each write, drafts aside, until the returned function is called. */
    subscribe(listener: (mayHaveChanged: MayHaveChanged) => void): () => void;
  };

function bind<Operations extends Record<string, Operation>>(
  operations: Operations,
  run: (task: (sql: Sql) => Promise<unknown>, name: string) => Promise<unknown>,
): Bound<Operations> {
  const bound = Object.entries(operations).map(([name, operation]) => [
    name,
    (...args: never[]) => run((sql) => operation(sql, ...args), name),
  ]);
  return Object.fromEntries(bound) as Bound<Operations>;
}

export function createNotebook(database: Database): Notebook {
  /** For each read, the names in every statement that it has run. */
  const sources = new Map<string, Set<string>>();

  const readAndTrace = (task: (sql: Sql) => Promise<unknown>, name: string): Promise<unknown> =>
    database.read((sql) =>
      task(sql).finally(() => {
        const names = sources.get(name) ?? new Set();
        for (const statement of sql.statements) for (const word of namesIn(statement)) names.add(word);
        sources.set(name, names);
      }),
    );

  return {
    ...bind(READS, readAndTrace),
    ...bind(WRITES, database.write),
    keepDraft: createDraftKeeper(database),
    scrub: database.scrub,
    emptyLog: database.emptyLog,
    subscribe: (listener) =>
      database.onCommit((changed) => {
        if (changed.size === 1 && changed.has('draft')) return;
        listener((read) => [...changed].some((table) => sources.get(read)?.has(table)));
      }),
  };
}
